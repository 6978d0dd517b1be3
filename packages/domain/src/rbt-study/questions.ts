import { z } from 'zod';
import {
  createSingleLineSchema,
  createTextSchema,
  idSchema,
  professionalReviewSchema,
} from '../primitives';
import { examDomainSchema, taskCodeSchema } from './outline';

const OPTION_COUNT = 4;
export const optionIndexSchema = z
  .number()
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

const EXAM_MODES = ['practice', 'mock'] as const;
export const examModeSchema = z.enum(EXAM_MODES);
export type ExamMode = z.infer<typeof examModeSchema>;

const questionGraphSchema = z.object({
  xLabel: createSingleLineSchema(1, 60),
  yLabel: createSingleLineSchema(1, 60),
  values: z.array(z.number().min(0)).min(2).max(20),
  /** The top of the y axis. Defaults to just above the largest value. */
  maxValue: z.number().positive().optional(),
  /** The 1-based position of the last point before the phase change line. */
  phaseChangeAfter: z.number().int().min(1).optional(),
});
export type QuestionGraph = z.infer<typeof questionGraphSchema>;

export const questionInputSchema = z.object({
  taskCode: taskCodeSchema,
  /** The only mode that draws this question. */
  pool: examModeSchema,
  stem: createTextSchema(10, 1000),
  options: z.array(createSingleLineSchema(1, 300)).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
  optionExplanations: z.array(createTextSchema(1, 500)).length(OPTION_COUNT),
  graph: questionGraphSchema.nullable().default(null),
  premium: z.boolean(),
  review: professionalReviewSchema.nullable().default(null),
});

/** A question inside an attempt. The answer key is absent while the server withholds it. */
export const examQuestionSchema = z.object({
  id: idSchema,
  domain: examDomainSchema,
  taskCode: z.string(),
  stem: z.string(),
  options: z.array(z.string()),
  graph: questionGraphSchema.nullable(),
  premium: z.boolean(),
  review: professionalReviewSchema.nullable(),
  correctIndex: optionIndexSchema.optional(),
  explanation: z.string().optional(),
  optionExplanations: z.array(z.string()).optional(),
});
export type ExamQuestion = z.infer<typeof examQuestionSchema>;
