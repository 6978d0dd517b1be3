import { DateTime } from 'luxon';
import { z } from 'zod';
import {
  createSingleLineSchema,
  createTextSchema,
  httpUrlSchema,
  idSchema,
  instantSchema,
} from '../primitives';

export const pathStepInputSchema = z.object({
  order: z.number().int().min(1).max(1000),
  title: createSingleLineSchema(2, 120),
  body: createTextSchema(1, 3000),
  /** The official page that states the step's rules. */
  url: httpUrlSchema.nullable().default(null),
});

export const pathStepSchema = z.object({
  id: idSchema,
  order: z.number(),
  title: z.string(),
  body: z.string(),
  url: z.string().nullable(),
  doneAt: instantSchema.nullable(),
});
export type PathStep = z.infer<typeof pathStepSchema>;

export const pathProgressRequestSchema = z.object({ isDone: z.boolean() });

export const nextPathStepSchema = z.object({
  step: pathStepSchema,
  doneCount: z.number(),
  totalCount: z.number(),
});
export type NextPathStep = z.infer<typeof nextPathStepSchema>;

/** `steps` must be in path order. Returns undefined when every step is done. */
export function selectNextPathStep(steps: PathStep[]): NextPathStep | undefined {
  const step = steps.find(({ doneAt }) => doneAt === null);
  const doneCount = steps.filter(({ doneAt }) => doneAt !== null).length;
  return step && { step, doneCount, totalCount: steps.length };
}

const MONDAY = 1;

/** A step takes days or weeks, so its reminder is weekly. `date` is YYYY-MM-DD. */
export function isPathReminderDate(date: string): boolean {
  return DateTime.fromISO(date).weekday === MONDAY;
}
