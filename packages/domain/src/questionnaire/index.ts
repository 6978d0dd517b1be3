import { z } from 'zod';
import { languageTagSchema } from '../languages';
import { idSchema, instantSchema } from '../primitives';
import {
  BANDS,
  MAX_CHILD_AGE_MONTHS,
  MIN_CHILD_AGE_MONTHS,
  QUESTIONNAIRE_ITEM_COUNT,
} from './scoring';

export * from './next-steps';
export * from './scoring';

const childAgeMonthsSchema = z
  .number()
  .int()
  .refine(value => value >= MIN_CHILD_AGE_MONTHS && value <= MAX_CHILD_AGE_MONTHS, {
    error: issue =>
      `must be from ${MIN_CHILD_AGE_MONTHS} to ${MAX_CHILD_AGE_MONTHS} months; received ${String(issue.input)}. At other ages, ask the child's doctor`,
  });

const questionnaireItemSchema = z.object({
  id: z.string(),
  text: z.string(),
  example: z.string(),
  /** The answer that counts toward the score. */
  concernAnswer: z.boolean(),
});
export type QuestionnaireItem = z.infer<typeof questionnaireItemSchema>;

export const questionnaireSchema = z.object({ items: z.array(questionnaireItemSchema) });
export type Questionnaire = z.infer<typeof questionnaireSchema>;

export const questionnaireLanguageSchema = z.object({ language: languageTagSchema.optional() });
export const questionnaireQuerySchema = questionnaireLanguageSchema.extend({
  ageMonths: z.coerce.number().pipe(childAgeMonthsSchema),
});

export const createResultRequestSchema = z.object({
  id: idSchema.optional(),
  childAgeMonths: childAgeMonthsSchema,
  /** In the order of the items for `childAgeMonths`. */
  answers: z.array(z.boolean()).length(QUESTIONNAIRE_ITEM_COUNT),
});
export type CreateResultRequest = z.infer<typeof createResultRequestSchema>;

export const questionnaireResultSchema = z.object({
  id: idSchema,
  userId: idSchema,
  childAgeMonths: z.number(),
  /** The items that were answered, parallel to `answers`. */
  items: z.array(questionnaireItemSchema),
  answers: z.array(z.boolean()),
  score: z.number(),
  band: z.enum(BANDS),
  hasSkillLoss: z.boolean(),
  createdAt: instantSchema,
});
export type QuestionnaireResult = z.infer<typeof questionnaireResultSchema>;
