import { instantSchema, type Page, type PageQuery } from '@steadykin/domain';
import {
  MOCK_DURATION_MINUTES,
  type ExamAttempt,
  type ExamMode,
  type ExamSummary,
  type StartExamRequest,
} from '@steadykin/domain/rbt-study';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { selectPage } from '../../platform/pagination';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import {
  expireOverdueAttempts,
  gradeAttempt,
  IS_OPEN_MOCK,
  lockAttempt,
  toExamAttempt,
  updateAttempt,
  type AttemptRow,
} from './attempt-state';
import { drawMockQuestions, drawPracticeQuestions } from './draw';
import { recordDraw } from './history';
import { loadSnapshots } from './snapshots';
import { examAttempts } from './tables';

async function loadExamAttempt(
  context: ServerContext,
  attempt: AttemptRow,
  includesKeys: boolean
): Promise<ExamAttempt> {
  const [snapshots, isPremium] = await Promise.all([
    loadSnapshots(context.db, attempt.snapshotHashes),
    hasPremiumAccess(context, attempt.userId),
  ]);
  return toExamAttempt(attempt, snapshots, { isPremium, includesKeys, now: context.getNow() });
}

/** Finds the attempt that an earlier request with this id created, or the user's running mock. */
async function findExistingAttempt(
  context: ServerContext,
  userId: string,
  { id, mode }: StartExamRequest
): Promise<ExamAttempt | undefined> {
  const isMatch = or(
    id ? eq(examAttempts.id, id) : sql`false`,
    mode === 'mock' ? IS_OPEN_MOCK : undefined
  );
  const [row] = await context.db
    .select({ id: examAttempts.id })
    .from(examAttempts)
    .where(and(eq(examAttempts.userId, userId), isMatch));
  if (!row) return undefined;
  const attempt = await getAttempt(context, userId, row.id, false);
  return attempt.id === id || attempt.state === 'in_progress' ? attempt : undefined;
}

/** A user has at most one running mock; starting another returns it. */
export async function startAttempt(
  context: ServerContext,
  userId: string,
  request: StartExamRequest
): Promise<ExamAttempt> {
  const { db } = context;
  const [existingAttempt, isPremium] = await Promise.all([
    findExistingAttempt(context, userId, request),
    hasPremiumAccess(context, userId),
  ]);
  if (existingAttempt) return existingAttempt;

  const learner = { id: userId, isPremium };
  const isMock = request.mode === 'mock';
  const snapshotRows = await (isMock
    ? drawMockQuestions(db, learner)
    : drawPracticeQuestions(db, learner, request));
  const snapshots = snapshotRows.map(row => row.question);
  const now = context.getNow();
  const values = {
    id: request.id,
    userId,
    mode: request.mode,
    snapshotHashes: snapshotRows.map(row => row.hash),
    answers: snapshots.map(() => null),
    answerTimes: snapshots.map(() => null),
    startedAt: now.toISOString(),
    endsAt: isMock ? new Date(now.getTime() + MOCK_DURATION_MINUTES * 60_000).toISOString() : null,
  };
  const attempt = await db.transaction(async transaction => {
    const [row] = await transaction
      .insert(examAttempts)
      .values(values)
      .onConflictDoNothing()
      .returning();
    if (row)
      await recordDraw(
        transaction,
        userId,
        snapshots.map(question => question.id),
        row.startedAt
      );
    return row;
  });
  if (attempt) return toExamAttempt(attempt, snapshots, { isPremium, includesKeys: false, now });

  const concurrentAttempt = await findExistingAttempt(context, userId, request);
  if (!concurrentAttempt)
    throw new ApiError(409, 'invalid_request', `id ${request.id} is already in use`);
  return concurrentAttempt;
}

/** Reading a finished attempt with `includesKeys` closes it to answers that are still unsent. */
export async function getAttempt(
  context: ServerContext,
  userId: string,
  id: string,
  includesKeys: boolean
): Promise<ExamAttempt> {
  const now = context.getNow();
  const attempt = await context.db.transaction(async transaction => {
    const row = await lockAttempt(transaction, userId, id, now);
    const isFirstDisclosure =
      includesKeys && row.state !== 'in_progress' && row.keysShownAt === null;
    return isFirstDisclosure
      ? updateAttempt(transaction, id, { keysShownAt: now.toISOString() })
      : row;
  });
  return loadExamAttempt(context, attempt, includesKeys);
}

export async function submitAttempt(
  context: ServerContext,
  userId: string,
  id: string,
  includesKeys: boolean
): Promise<ExamAttempt> {
  const now = context.getNow();
  await context.db.transaction(async transaction => {
    const attempt = await lockAttempt(transaction, userId, id, now);
    if (attempt.state !== 'in_progress') return;
    await updateAttempt(transaction, id, {
      ...(await gradeAttempt(transaction, attempt)),
      state: 'submitted',
      finishedAt: now.toISOString(),
    });
  });
  return getAttempt(context, userId, id, includesKeys);
}

export async function listAttempts(
  context: ServerContext,
  userId: string,
  query: PageQuery & { mode?: ExamMode }
): Promise<Page<ExamSummary>> {
  await expireOverdueAttempts(context, userId);
  const { snapshotHashes, answerTimes, ...summaryColumns } = getTableColumns(examAttempts);
  const { id, startedAt } = examAttempts;
  return selectPage(
    context.db.select({ ...summaryColumns, sortKey: startedAt }).from(examAttempts),
    and(eq(examAttempts.userId, userId), query.mode && eq(examAttempts.mode, query.mode)),
    { key: startedAt, keySchema: instantSchema, id, isDescending: true },
    query
  );
}
