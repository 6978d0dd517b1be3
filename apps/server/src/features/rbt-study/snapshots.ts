import { getTaskDomain, type ExamQuestion } from '@steadykin/domain/rbt-study';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { questions, questionSnapshots } from './tables';

export type QuestionSnapshot = Required<ExamQuestion>;
export type SnapshotRow = typeof questionSnapshots.$inferSelect;

/** Covers the whole row, so any edit leads to a new snapshot. */
const QUESTION_HASH = sql<string>`encode(sha256(convert_to(${questions}::text, 'UTF8')), 'base64')`;

function toSnapshot({
  pool,
  createdAt,
  ...question
}: typeof questions.$inferSelect): QuestionSnapshot {
  return {
    ...question,
    domain: getTaskDomain(question.taskCode),
    explanation: question.optionExplanations[question.correctIndex] ?? '',
  };
}

async function createSnapshots(db: Database, questionIds: string[]): Promise<SnapshotRow[]> {
  // A fixed order prevents a deadlock between two attempts that start at once.
  const sources = await db
    .select({ hash: QUESTION_HASH, source: questions })
    .from(questions)
    .where(inArray(questions.id, questionIds))
    .orderBy(questions.id);
  const rows = sources.map(({ hash, source }) => ({ hash, question: toSnapshot(source) }));
  if (rows.length > 0) await db.insert(questionSnapshots).values(rows).onConflictDoNothing();
  return rows;
}

/** Returns, in random order, current snapshots of the questions whose ids `idQuery` selects. */
export async function takeSnapshots(db: Database, idQuery: SQL): Promise<SnapshotRow[]> {
  const rows = await db
    .select({ id: questions.id, snapshot: questionSnapshots })
    .from(questions)
    .leftJoin(questionSnapshots, eq(questionSnapshots.hash, QUESTION_HASH))
    .where(sql`${questions.id} = any(array(${idQuery}))`)
    .orderBy(sql`random()`);
  const missingIds = rows.filter(row => !row.snapshot).map(row => row.id);
  const newRows = missingIds.length > 0 ? await createSnapshots(db, missingIds) : [];
  return rows.flatMap(
    ({ id, snapshot }) => snapshot ?? newRows.filter(row => row.question.id === id)
  );
}

export async function loadSnapshots(db: Database, hashes: string[]): Promise<QuestionSnapshot[]> {
  const rows = await db
    .select()
    .from(questionSnapshots)
    .where(sql`${questionSnapshots.hash} = any(${sql.param(hashes)})`);
  return rows
    .sort((left, right) => hashes.indexOf(left.hash) - hashes.indexOf(right.hash))
    .map(row => row.question);
}
