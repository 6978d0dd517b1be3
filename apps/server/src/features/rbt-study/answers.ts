import type { AnswerRequest } from '@steadykin/domain/rbt-study';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { gradeAttempt, lockAttempt, updateAttempt, type AttemptRow } from './attempt-state';

const MAX_LATENCY_MS = 60_000;

interface Answer extends AnswerRequest {
  attemptId: string;
  questionIndex: number;
}

/** A practice answer is final because its key shows at once. In a mock the latest answer wins. */
function isSuperseded(attempt: AttemptRow, questionIndex: number, answeredAtMs: number): boolean {
  const storedTime = attempt.answerTimes[questionIndex];
  return Boolean(
    storedTime && (attempt.mode === 'practice' || Date.parse(storedTime) > answeredAtMs)
  );
}

/**
 * `answeredAtMs` can be wrong when the phone's clock was changed offline. `nowMs - ageMs` cannot,
 * but it is late by the request's latency, so it overrides `answeredAtMs` only beyond that.
 */
function isLateSyncAllowed(
  { finishedAt, keysShownAt }: AttemptRow,
  { answeredAtMs, ageMs, nowMs }: { answeredAtMs: number; ageMs?: number; nowMs: number }
): boolean {
  if (keysShownAt !== null || finishedAt === null) return false;
  const finishedAtMs = Date.parse(finishedAt);
  if (ageMs === undefined) return answeredAtMs < finishedAtMs;
  const toleranceMs = answeredAtMs < finishedAtMs ? MAX_LATENCY_MS : 0;
  return nowMs - ageMs < finishedAtMs + toleranceMs;
}

/** Idempotent: a replayed answer changes nothing and succeeds, also after the attempt has ended. */
export function saveAnswer(
  { db, getNow }: ServerContext,
  userId: string,
  { attemptId, questionIndex, optionIndex, answeredAt, ageMs }: Answer
): Promise<AttemptRow> {
  const now = getNow();
  return db.transaction(async transaction => {
    const attempt = await lockAttempt(transaction, userId, attemptId, now);
    if (questionIndex >= attempt.answers.length) {
      throw new ApiError(
        400,
        'invalid_request',
        `questionIndex must be less than ${attempt.answers.length}; received ${questionIndex}`
      );
    }
    const claimedMs = answeredAt ? Date.parse(answeredAt) : now.getTime();
    const answeredAtMs = Math.max(
      Date.parse(attempt.startedAt),
      Math.min(claimedMs, now.getTime())
    );
    if (isSuperseded(attempt, questionIndex, answeredAtMs)) return attempt;

    const isFinished = attempt.state !== 'in_progress';
    const isUnchanged = attempt.answers[questionIndex] === optionIndex;
    if (isFinished && isUnchanged) return attempt;
    if (isFinished && !isLateSyncAllowed(attempt, { answeredAtMs, ageMs, nowMs: now.getTime() })) {
      throw new ApiError(
        409,
        'exam_closed',
        `ExamAttempt ${attemptId} is ${attempt.state} and accepts no further answers`
      );
    }

    const changes = {
      answers: attempt.answers.with(questionIndex, optionIndex),
      answerTimes: attempt.answerTimes.with(questionIndex, new Date(answeredAtMs).toISOString()),
    };
    // A running mock is not graded, because its history rows would disclose the keys.
    const grade =
      isFinished || attempt.mode === 'practice'
        ? await gradeAttempt(transaction, { ...attempt, ...changes })
        : undefined;
    return updateAttempt(
      transaction,
      attemptId,
      isFinished ? { ...changes, ...grade, lateAnswerCount: attempt.lateAnswerCount + 1 } : changes
    );
  });
}
