import { z } from 'zod';
import { createSingleLineSchema, idSchema } from '../primitives';

export const MAX_SCHEDULE_COUNT = 30;
export const MAX_SCHEDULE_STEP_COUNT = 15;
const FIRST_THEN_STEP_COUNT = 2;
const MAX_STEP_DURATION_MIN = 120;
export const STEP_PHOTO_EDGE_PX = 512;
export const MAX_STEP_PHOTO_LENGTH = 600_000;

export const SCHEDULE_TEMPLATE_IDS = [
  'morning',
  'bedtime',
  'toilet',
  'haircut',
  'dentist',
  'doctor',
  'bath',
  'toothbrushing',
  'getting-dressed',
  'shopping',
  'first-then',
] as const;
export type ScheduleTemplateId = (typeof SCHEDULE_TEMPLATE_IDS)[number];

const SCHEDULE_KINDS = ['sequence', 'first_then'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

const scheduleStepSchema = z.object({
  id: idSchema,
  label: createSingleLineSchema(1, 60),
  /** Not an enum, so that an app release can add symbols without a server release. */
  symbol: z.string().regex(/^[a-zA-Z]{1,40}$/),
  /** A key of the schedule's `photos`. The photo is shown in place of the symbol. */
  photoId: idSchema.nullable().default(null),
  durationMin: z.number().int().min(1).max(MAX_STEP_DURATION_MIN).nullable().default(null),
});
export type ScheduleStep = z.infer<typeof scheduleStepSchema>;

/** Data URIs by photo id. */
export const schedulePhotosSchema = z.record(idSchema, z.string().max(MAX_STEP_PHOTO_LENGTH));
export type SchedulePhotos = z.infer<typeof schedulePhotosSchema>;

const scheduleFields = {
  title: createSingleLineSchema(1, 60),
  kind: z.enum(SCHEDULE_KINDS),
  steps: z.array(scheduleStepSchema).min(1).max(MAX_SCHEDULE_STEP_COUNT),
};

export const visualScheduleInputSchema = z
  .object({ ...scheduleFields, photos: schedulePhotosSchema.default({}) })
  .refine(({ kind, steps }) => kind !== 'first_then' || steps.length === FIRST_THEN_STEP_COUNT, {
    path: ['steps'],
    message: `must have length ${FIRST_THEN_STEP_COUNT} when kind is first_then`,
  });
export type VisualScheduleInput = z.infer<typeof visualScheduleInputSchema>;

export const visualScheduleSchema = z.object({ id: idSchema, ...scheduleFields });
export type VisualSchedule = z.infer<typeof visualScheduleSchema>;

export function listPhotoIds(steps: Pick<ScheduleStep, 'photoId'>[]): string[] {
  return steps.flatMap(step => step.photoId ?? []);
}

/** Returns the photos that `steps` refer to. */
export function selectUsedPhotos(
  steps: Pick<ScheduleStep, 'photoId'>[],
  photos: SchedulePhotos
): SchedulePhotos {
  const photoIds = listPhotoIds(steps);
  return Object.fromEntries(Object.entries(photos).filter(([id]) => photoIds.includes(id)));
}
