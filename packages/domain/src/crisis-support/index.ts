import { z } from 'zod';
import { countrySchema, createSingleLineSchema, professionalReviewSchema } from '../primitives';

export const CRISIS_NUMBER_KINDS = [
  'emergency',
  'ambulance',
  'police',
  'crisis_line',
  'poison',
  'medical_advice',
  'child_protection',
  'parent_support',
] as const;
export type CrisisNumberKind = (typeof CRISIS_NUMBER_KINDS)[number];

export const crisisNumberInputSchema = z.object({
  country: countrySchema,
  kind: z.enum(CRISIS_NUMBER_KINDS),
  /** The operator's own name for the service. */
  name: createSingleLineSchema(1, 80).nullable().default(null),
  /** A string, because leading zeros matter. */
  number: z
    .string()
    .trim()
    .regex(/^\+?\d[\d -]{1,20}$/, 'must be a dialable number'),
  contactMethod: z.enum(['call', 'text', 'call_or_text']).default('call'),
  textKeyword: createSingleLineSchema(1, 20).nullable().default(null),
  hasLimitedHours: z.boolean().default(false),
});

export const crisisNumberSchema = crisisNumberInputSchema.extend({
  review: professionalReviewSchema.nullable().default(null),
});
export type CrisisNumber = z.infer<typeof crisisNumberSchema>;
