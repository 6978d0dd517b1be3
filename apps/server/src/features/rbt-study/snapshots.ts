import { createHash } from 'node:crypto';
import { getTaskDomain, type ExamQuestion } from '@steadykin/domain/rbt-study';
import { sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { questionSnapshots, type questions } from './tables';

export type QuestionSnapshot = Required<ExamQuestion>;

export function toSnapshot({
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

/** Stores the snapshots that are not stored yet, and returns the hashes of all, in order. */
export async function saveSnapshots(
  db: Database,
  snapshots: QuestionSnapshot[]
): Promise<string[]> {
  const rows = snapshots.map(question => ({
    hash: createHash('sha256').update(JSON.stringify(question)).digest('base64url'),
    question,
  }));
  const hashes = rows.map(row => row.hash);
  const storedRows = await db
    .select({ hash: questionSnapshots.hash })
    .from(questionSnapshots)
    .where(sql`${questionSnapshots.hash} = any(${sql.param(hashes)})`);
  const storedHashes = new Set(storedRows.map(row => row.hash));
  // A fixed order prevents a deadlock between two attempts that start at once.
  const newRows = rows
    .filter(row => !storedHashes.has(row.hash))
    .sort((left, right) => left.hash.localeCompare(right.hash));
  if (newRows.length > 0) await db.insert(questionSnapshots).values(newRows).onConflictDoNothing();
  return hashes;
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
