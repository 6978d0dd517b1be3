import { DateTime } from 'luxon';
import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';
import {
  EXAM_DOMAINS,
  getTaskDomain,
  MOCK_COUNT_BY_DOMAIN,
  MOCK_QUESTION_COUNT,
  TASK_CODES,
  type ExamDomain,
} from './outline';

const MIN_TASK_ANSWER_COUNT = 3;
export const MIN_DOMAIN_ANSWER_COUNT = 5;
const MIN_DAILY_GOAL = 10;

/** Counts first tries only. */
const taskResultSchema = z.object({
  taskCode: z.string(),
  answerCount: z.number(),
  correctCount: z.number(),
});
export type TaskResult = z.infer<typeof taskResultSchema>;

export const studyPlanSchema = z.object({
  examDate: z.iso
    .date()
    .refine(date => date >= '2000', 'must be in the year 2000 or later')
    .nullable(),
});
export type StudyPlan = z.infer<typeof studyPlanSchema>;

export const studyProgressSchema = studyPlanSchema.extend({
  tasks: z.array(taskResultSchema),
  missedCount: z.number(),
  answeredTodayCount: z.number(),
  /** Questions a day; null without an upcoming exam date. */
  dailyGoal: z.number().nullable(),
  unseenMockQuestionCount: z.number(),
  lockedPracticeCount: z.number(),
  lockedMockQuestionCount: z.number(),
  openMockId: idSchema.nullable(),
  /** The latest finished mocks, oldest first. */
  mockScores: z.array(z.object({ score: z.number(), startedAt: instantSchema })),
});
export type StudyProgress = z.infer<typeof studyProgressSchema>;

/** Each readiness is a percentage, or null while there are not enough answers. */
export interface DomainReadiness {
  domain: ExamDomain;
  readiness: number | null;
}

function calculateReadiness(results: TaskResult[], minAnswerCount: number): number | null {
  const answerCount = results.reduce((sum, result) => sum + result.answerCount, 0);
  const correctCount = results.reduce((sum, result) => sum + result.correctCount, 0);
  return answerCount < minAnswerCount ? null : Math.round((100 * correctCount) / answerCount);
}

export function getTaskReadiness(tasks: TaskResult[], taskCode: string): number | null {
  return calculateReadiness(
    tasks.filter(task => task.taskCode === taskCode),
    MIN_TASK_ANSWER_COUNT
  );
}

export function listDomainReadiness(tasks: TaskResult[]): DomainReadiness[] {
  return EXAM_DOMAINS.map(domain => ({
    domain,
    readiness: calculateReadiness(
      tasks.filter(task => getTaskDomain(task.taskCode) === domain),
      MIN_DOMAIN_ANSWER_COUNT
    ),
  }));
}

/** Weights the domains as the exam does, so drilling one domain cannot inflate it. */
export function getOverallReadiness(tasks: TaskResult[]): number | null {
  let weightedSum = 0;
  for (const { domain, readiness } of listDomainReadiness(tasks)) {
    if (readiness === null) return null;
    weightedSum += readiness * MOCK_COUNT_BY_DOMAIN[domain];
  }
  return Math.round(weightedSum / MOCK_QUESTION_COUNT);
}

/** Orders every task from weakest to strongest. Laplace smoothing ranks an untried task at 50%. */
export function rankTasksByWeakness(tasks: TaskResult[]): string[] {
  function estimateAccuracy(taskCode: string): number {
    const task = tasks.find(result => result.taskCode === taskCode);
    return ((task?.correctCount ?? 0) + 1) / ((task?.answerCount ?? 0) + 2);
  }
  return [...TASK_CODES].sort((left, right) => estimateAccuracy(left) - estimateAccuracy(right));
}

/** Both arguments are YYYY-MM-DD dates. The result is negative for a past `examDate`. */
export function countDaysUntil(today: string, examDate: string): number {
  const parseDate = (date: string): DateTime => DateTime.fromISO(date, { zone: 'utc' });
  return parseDate(examDate).diff(parseDate(today), 'days').days;
}

/** Spreads the remaining questions over the remaining days, up to one exam's length a day. */
export function calculateDailyGoal(
  remainingQuestionCount: number,
  dayCount: number
): number | null {
  if (dayCount < 1) return null;
  return Math.min(
    MOCK_QUESTION_COUNT,
    Math.max(MIN_DAILY_GOAL, Math.ceil(remainingQuestionCount / dayCount))
  );
}
