import { z } from 'zod';
import { createSingleLineSchema, createTextSchema, idSchema } from '../primitives';

export const MAX_CHILD_PROFILE_COUNT = 10;
const MAX_CHILD_DETAIL_LENGTH = 300;
export const MIN_BIRTH_YEAR = 1930;

/** The free-text fields, in display order. */
export const CHILD_DETAIL_FIELDS = [
  'communication',
  'sensitivities',
  'interests',
  'calmingStrategies',
] as const;

const detailSchema = createTextSchema(0, MAX_CHILD_DETAIL_LENGTH).default('');

export const childProfileInputSchema = z.object({
  nickname: createSingleLineSchema(1, 40),
  birthMonth: z
    .string()
    .regex(/^(19|20)\d{2}-(0[1-9]|1[0-2])$/, 'must have the format YYYY-MM')
    .nullable()
    .default(null),
  communication: detailSchema,
  sensitivities: detailSchema,
  interests: detailSchema,
  calmingStrategies: detailSchema,
  isSharedWithAssistant: z.boolean().default(true),
  sharesPatternsWithAssistant: z.boolean().default(false),
});
export type ChildProfileInput = z.infer<typeof childProfileInputSchema>;

/** What a form edits. It has no sharing flag, so a stale form cannot restore a withdrawn permission. */
export const childDetailsSchema = childProfileInputSchema.omit({
  isSharedWithAssistant: true,
  sharesPatternsWithAssistant: true,
});

export const createChildProfileRequestSchema = childProfileInputSchema.extend({
  id: idSchema.optional(),
});

export const childProfileSchema = childProfileInputSchema.extend({ id: idSchema });
export type ChildProfile = z.infer<typeof childProfileSchema>;

/** `birthMonth` is YYYY-MM and `localDate` is YYYY-MM-DD. Negative for a future birth month. */
export function getAgeMonths(birthMonth: string, localDate: string): number {
  const getMonthIndex = (date: string): number =>
    Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return getMonthIndex(localDate) - getMonthIndex(birthMonth);
}
