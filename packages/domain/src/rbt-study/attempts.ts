import { z } from 'zod';
import { idSchema, instantSchema } from '../primitives';
import { EXAM_DOMAINS, examDomainSchema, getTaskDomain, taskCodeSchema } from './outline';
import { examModeSchema, examQuestionSchema, optionIndexSchema } from './questions';

export const PRACTICE_QUESTION_COUNT = 10;
export const DOWNLOAD_QUESTION_COUNT = 50;

const examStateSchema = z.enum(['in_progress', 'submitted', 'expired']);
export type ExamState = z.infer<typeof examStateSchema>;

/** The fields after `mode` apply to practice only. */
export const startExamRequestSchema = z.object({
  id: idSchema.optional(),
  mode: examModeSchema,
  focus: z.enum(['mixed', 'weakest', 'missed']).optional(),
  domain: examDomainSchema.optional(),
  taskCode: taskCodeSchema.optional(),
  questionCount: z.number().int().min(1).max(DOWNLOAD_QUESTION_COUNT).optional(),
});
export type StartExamRequest = z.infer<typeof startExamRequestSchema>;

export const answerRequestSchema = z.object({
  optionIndex: optionIndexSchema,
  /** When the answer was given, on the server's clock. Defaults to the time of arrival. */
  answeredAt: instantSchema.optional(),
  /** The time since the answer, sent only when it was measured without the phone's clock. */
  ageMs: z.number().min(0).optional(),
});
export type AnswerRequest = z.infer<typeof answerRequestSchema>;

const domainScoreSchema = z.object({
  domain: examDomainSchema,
  correctCount: z.number(),
  questionCount: z.number(),
});
export type DomainScore = z.infer<typeof domainScoreSchema>;

export const examSummarySchema = z.object({
  id: idSchema,
  mode: examModeSchema,
  state: examStateSchema,
  answers: z.array(optionIndexSchema.nullable()),
  score: z.number().nullable(),
  domainScores: z.array(domainScoreSchema).nullable(),
  startedAt: instantSchema,
  endsAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  /** The number of in-time answers that arrived after the deadline. */
  lateAnswerCount: z.number(),
});
export type ExamSummary = z.infer<typeof examSummarySchema>;

export const examAttemptSchema = examSummarySchema.extend({
  userId: idSchema,
  questionIds: z.array(idSchema),
  answerTimes: z.array(instantSchema.nullable()),
  /** Empty when `isLocked`. */
  questions: z.array(examQuestionSchema),
  /** True when the attempt has premium questions and the subscription has ended. */
  isLocked: z.boolean(),
  serverTime: instantSchema,
});
export type ExamAttempt = z.infer<typeof examAttemptSchema>;

export interface ExamScore {
  score: number;
  domainScores: DomainScore[];
}

/** An unanswered question counts as wrong. */
export function scoreExamAttempt(
  questions: { taskCode: string; correctIndex?: number }[],
  answers: (number | null)[]
): ExamScore {
  const results = questions.map((question, index) => ({
    domain: getTaskDomain(question.taskCode),
    isCorrect: question.correctIndex !== undefined && answers[index] === question.correctIndex,
  }));
  const countCorrect = (items: typeof results): number =>
    items.filter(item => item.isCorrect).length;
  const domainScores = EXAM_DOMAINS.map(domain => {
    const items = results.filter(result => result.domain === domain);
    return { domain, correctCount: countCorrect(items), questionCount: items.length };
  });
  return {
    score: Math.round((100 * countCorrect(results)) / Math.max(1, results.length)),
    domainScores: domainScores.filter(({ questionCount }) => questionCount > 0),
  };
}

export function countAnswered(answers: (number | null)[]): number {
  return answers.filter(answer => answer !== null).length;
}
