import { z } from 'zod';
import { createLocalizedSchema, languageTagSchema } from '../languages';
import {
  createSingleLineSchema,
  createTextSchema,
  httpUrlSchema,
  idSchema,
  professionalReviewSchema,
} from '../primitives';

export const GUIDE_TOPICS = [
  'behavior',
  'sensory',
  'daily_living',
  'health',
  'safety',
  'communication',
  'social',
  'school',
  'diagnosis',
  'treatment',
  'family',
  'growing_up',
  'professional',
  'rbt',
] as const;
export type GuideTopic = (typeof GUIDE_TOPICS)[number];

const slugSchema = z
  .string()
  .trim()
  .max(60)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'must be lower-case words joined by hyphens');
const guideStepSchema = z.object({
  title: createSingleLineSchema(1, 120),
  text: createTextSchema(1, 800),
});
export type GuideStep = z.infer<typeof guideStepSchema>;

const guideSourceSchema = z.object({
  title: createSingleLineSchema(1, 200),
  url: httpUrlSchema,
});
export type GuideSource = z.infer<typeof guideSourceSchema>;

const guideBodySchema = z.object({
  title: createSingleLineSchema(1, 120),
  overview: createTextSchema(1, 1500),
  steps: z.array(guideStepSchema).min(1).max(10),
  alternativeSteps: z.array(guideStepSchema).max(10).default([]),
  atSchool: createTextSchema(0, 1000).default(''),
  whenToGetHelp: createTextSchema(1, 1000),
  followUps: z
    .array(z.object({ question: createSingleLineSchema(1, 120), guideSlug: slugSchema }))
    .max(3)
    .default([]),
});

const guideTextSchema = guideBodySchema.extend({
  /** Messages that this guide answers; they train the classifier. */
  examples: z.array(createSingleLineSchema(1, 500)).max(300).default([]),
});
export type GuideText = z.infer<typeof guideTextSchema>;

export const guideInputSchema = z.object({
  slug: slugSchema,
  topic: z.enum(GUIDE_TOPICS),
  /** The guide, and each reply drawn from it, links to crisis support. */
  isSafetyCritical: z.boolean(),
  isModelWritten: z.boolean().default(false),
  scheduleTemplateId: slugSchema.nullable().default(null),
  sources: z.array(guideSourceSchema).max(10).default([]),
  content: createLocalizedSchema(guideTextSchema),
});
export type GuideRecord = z.infer<typeof guideInputSchema> & { id: string };

export const guideSchema = guideInputSchema.omit({ content: true }).extend({
  ...guideBodySchema.shape,
  id: idSchema,
  language: z.string(),
  review: professionalReviewSchema.nullable(),
});
export type Guide = z.infer<typeof guideSchema>;

export const guideQuerySchema = z.object({ language: languageTagSchema.optional() });
