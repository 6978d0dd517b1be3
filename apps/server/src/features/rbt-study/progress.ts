import { getLocalDate } from '@steadykin/domain';
import {
  calculateDailyGoal,
  countDaysUntil,
  type StudyPlan,
  type StudyProgress,
} from '@steadykin/domain/rbt-study';
import { and, desc, eq, gte, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Caller } from '../../platform/caller';
import type { ServerContext } from '../../platform/context';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { hasPremiumAccess } from '../subscriptions/premium-access';
import { expireOverdueAttempts, IS_OPEN_MOCK } from './attempt-state';
import { matchHistory, type Learner } from './draw';
import { listTaskResults } from './history';
import { examAttempts, questionHistory, questions, studyPlans } from './tables';

const CHARTED_MOCK_COUNT = 12;

function countWhere(...conditions: SQL[]): SQL<number> {
  return sql<number>`count(*) filter (where ${and(...conditions)})::int`;
}

async function countQuestions(db: Database, learner: Learner, startOfDay: string) {
  const isLocked = learner.isPremium ? sql`false` : eq(questions.premium, true);
  const isPractice = eq(questions.pool, 'practice');
  const isMock = eq(questions.pool, 'mock');
  const isAnsweredToday = gte(questionHistory.lastAnsweredAt, startOfDay);
  const rows = await db
    .select({
      missedCount: countWhere(isPractice, not(isLocked), eq(questionHistory.isLastCorrect, false)),
      answeredTodayCount: countWhere(isAnsweredToday),
      // Includes today's answers, so that the goal holds still through the day.
      remainingCount: countWhere(not(isLocked), sql`(${isAnsweredToday}) is not false`),
      unseenMockQuestionCount: countWhere(
        isMock,
        not(isLocked),
        isNull(questionHistory.lastDrawnAt)
      ),
      lockedPracticeCount: countWhere(isPractice, isLocked),
      lockedMockQuestionCount: countWhere(isMock, isLocked),
    })
    .from(questions)
    .leftJoin(questionHistory, matchHistory(learner.id));
  return getSingleRow(rows);
}

export async function getStudyProgress(
  context: ServerContext,
  user: Caller
): Promise<StudyProgress> {
  const { db } = context;
  const now = context.getNow();
  const [isPremium] = await Promise.all([
    hasPremiumAccess(context, user.id),
    expireOverdueAttempts(context, user.id),
  ]);
  const startOfDay = DateTime.fromJSDate(now, { zone: user.timeZone })
    .startOf('day')
    .toJSDate()
    .toISOString();
  const isOwnAttempt = eq(examAttempts.userId, user.id);
  const [tasks, { remainingCount, ...counts }, [plan], [openMock], mockScores] = await Promise.all([
    listTaskResults(db, user.id),
    countQuestions(db, { id: user.id, isPremium }, startOfDay),
    db.select().from(studyPlans).where(eq(studyPlans.userId, user.id)),
    db.select({ id: examAttempts.id }).from(examAttempts).where(and(isOwnAttempt, IS_OPEN_MOCK)),
    db
      .select({ score: sql<number>`${examAttempts.score}`, startedAt: examAttempts.startedAt })
      .from(examAttempts)
      .where(and(isOwnAttempt, eq(examAttempts.mode, 'mock'), isNotNull(examAttempts.score)))
      .orderBy(desc(examAttempts.startedAt))
      .limit(CHARTED_MOCK_COUNT),
  ]);
  const examDate = plan?.examDate ?? null;
  return {
    ...counts,
    tasks,
    examDate,
    dailyGoal: examDate
      ? calculateDailyGoal(
          remainingCount,
          countDaysUntil(getLocalDate(now, user.timeZone), examDate)
        )
      : null,
    openMockId: openMock?.id ?? null,
    mockScores: mockScores.reverse(),
  };
}

export async function saveStudyPlan(db: Database, userId: string, plan: StudyPlan): Promise<void> {
  await db
    .insert(studyPlans)
    .values({ userId, ...plan })
    .onConflictDoUpdate({ target: studyPlans.userId, set: plan });
}
