import { scoreExamAttempt, type ExamAttempt } from '@steadykin/domain/rbt-study';
import { and, eq, lte } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { recordGradedAnswers, type GradedAnswer } from './history';
import { loadSnapshots, type QuestionSnapshot } from './snapshots';
import { examAttempts } from './tables';

export type AttemptRow = typeof examAttempts.$inferSelect;

export const IS_OPEN_MOCK = and(
  eq(examAttempts.mode, 'mock'),
  eq(examAttempts.state, 'in_progress')
);

export async function updateAttempt(
  db: Database,
  id: string,
  changes: Partial<AttemptRow>
): Promise<AttemptRow> {
  return getSingleRow(
    await db.update(examAttempts).set(changes).where(eq(examAttempts.id, id)).returning()
  );
}

/** Scores the answers so far and records them in the user's question history. */
export async function gradeAttempt(
  db: Database,
  attempt: AttemptRow
): Promise<Pick<AttemptRow, 'score' | 'domainScores'>> {
  const snapshots = await loadSnapshots(db, attempt.snapshotHashes);
  const gradedAnswers = snapshots.flatMap(({ id, correctIndex }, index): GradedAnswer[] => {
    const answeredAt = attempt.answerTimes[index];
    return answeredAt
      ? [{ questionId: id, isCorrect: attempt.answers[index] === correctIndex, answeredAt }]
      : [];
  });
  await recordGradedAnswers(db, attempt, gradedAnswers);
  return scoreExamAttempt(snapshots, attempt.answers);
}

/** Locks the attempt for the transaction, and first expires it if its deadline has passed. */
export async function lockAttempt(
  transaction: Database,
  userId: string,
  id: string,
  now: Date
): Promise<AttemptRow> {
  const [attempt] = await transaction
    .select()
    .from(examAttempts)
    .where(and(eq(examAttempts.id, id), eq(examAttempts.userId, userId)))
    .for('update');
  if (!attempt) throw createNotFoundError('ExamAttempt', id);
  const isOverdue =
    attempt.state === 'in_progress' &&
    attempt.endsAt !== null &&
    Date.parse(attempt.endsAt) <= now.getTime();
  if (!isOverdue) return attempt;
  return updateAttempt(transaction, id, {
    ...(await gradeAttempt(transaction, attempt)),
    state: 'expired',
    finishedAt: attempt.endsAt,
  });
}

/** Expires the overdue mocks of one user, or of all users when `userId` is omitted. */
export async function expireOverdueAttempts(
  { db, getNow }: ServerContext,
  userId?: string
): Promise<void> {
  const now = getNow();
  const overdueAttempts = await db
    .select({ id: examAttempts.id, userId: examAttempts.userId })
    .from(examAttempts)
    .where(
      and(
        IS_OPEN_MOCK,
        lte(examAttempts.endsAt, now.toISOString()),
        userId ? eq(examAttempts.userId, userId) : undefined
      )
    );
  for (const attempt of overdueAttempts) {
    await db.transaction(transaction => lockAttempt(transaction, attempt.userId, attempt.id, now));
  }
}

/** The only function that turns snapshots into a response, so it holds both disclosure rules. */
export function toExamAttempt(
  attempt: AttemptRow,
  snapshots: QuestionSnapshot[],
  { isPremium, includesKeys, now }: { isPremium: boolean; includesKeys: boolean; now: Date }
): ExamAttempt {
  const isLocked = !isPremium && snapshots.some(question => question.premium);
  const hasKeys = attempt.mode === 'practice' || (includesKeys && attempt.keysShownAt !== null);
  const questions = hasKeys
    ? snapshots
    : snapshots.map(({ correctIndex, explanation, optionExplanations, ...question }) => question);
  return {
    ...attempt,
    questionIds: snapshots.map(question => question.id),
    questions: isLocked ? [] : questions,
    isLocked,
    serverTime: now.toISOString(),
  };
}
