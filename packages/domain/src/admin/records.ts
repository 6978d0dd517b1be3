import { z } from 'zod';
import { productInputSchema } from '../commerce';
import { crisisNumberInputSchema } from '../crisis-support';
import { guideInputSchema } from '../guides';
import { FEED_ERROR_CODES, newsFeedInputSchema, newsItemInputSchema } from '../news';
import { idSchema, instantSchema, pageQuerySchema, professionalReviewSchema } from '../primitives';
import { pathStepInputSchema } from '../rbt-path';
import { flashcardInputSchema, questionInputSchema } from '../rbt-study';
import { programmeInputSchema, resourceInputSchema } from '../resources';
import { tipInputSchema } from '../tips';
import { videoInputSchema } from '../videos';

export const RECORD_TYPES = [
  'videos',
  'tips',
  'guides',
  'news',
  'feeds',
  'questions',
  'flashcards',
  'path-steps',
  'resources',
  'programmes',
  'crisis-numbers',
  'products',
] as const;
export const recordTypeSchema = z.enum(RECORD_TYPES);
export type RecordType = z.infer<typeof recordTypeSchema>;

/** The fields that staff edit. A review and a step's order have their own routes. */
export const RECORD_SCHEMAS = {
  videos: videoInputSchema,
  tips: tipInputSchema,
  guides: guideInputSchema,
  news: newsItemInputSchema,
  feeds: newsFeedInputSchema,
  questions: questionInputSchema.omit({ review: true }),
  flashcards: flashcardInputSchema,
  'path-steps': pathStepInputSchema.omit({ order: true }),
  resources: resourceInputSchema,
  programmes: programmeInputSchema,
  'crisis-numbers': crisisNumberInputSchema,
  products: productInputSchema,
} satisfies Record<RecordType, z.ZodObject>;
export type RecordInput<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;

export function isReviewable(type: RecordType): boolean {
  return type === 'guides' || type === 'questions' || type === 'crisis-numbers';
}

const recordValuesSchema = z.record(z.string(), z.unknown());
export type RecordValues = z.infer<typeof recordValuesSchema>;

const feedStatusSchema = z.object({
  lastFetchedAt: instantSchema.nullable(),
  lastErrorCode: z.enum(FEED_ERROR_CODES).nullable(),
});

export const adminRecordSchema = z.object({
  id: idSchema,
  /** Changes whenever staff change `values`. An update must name the version that it is based on. */
  version: z.string(),
  values: recordValuesSchema,
  review: professionalReviewSchema.nullable(),
  /** A signed URL for each media key in `values`. */
  mediaUrls: z.record(z.string(), z.string()),
  feedStatus: feedStatusSchema.optional(),
});
export type AdminRecord = z.infer<typeof adminRecordSchema>;

export const recordSummarySchema = z.object({
  id: idSchema,
  title: z.string(),
  /** The few columns that a list row shows. */
  details: recordValuesSchema,
  imageUrl: z.string().nullable(),
});
export type RecordSummary = z.infer<typeof recordSummarySchema>;

export const listQuerySchema = pageQuerySchema.extend({
  q: z.string().trim().max(120).optional(),
  sort: z.enum(['newest', 'oldest']).default('newest'),
});
export type ListQuery = z.infer<typeof listQuerySchema>;

/** `position` is the order of path steps; for other records it is the same as `oldest`. */
export const recordListQuerySchema = listQuerySchema.extend({
  sort: z.enum(['newest', 'oldest', 'title', 'position']).default('newest'),
});
export type RecordListQuery = z.infer<typeof recordListQuerySchema>;
export type RecordSort = RecordListQuery['sort'];

export const createRecordRequestSchema = z.object({
  id: idSchema.optional(),
  values: recordValuesSchema,
});
export type CreateRecordRequest = z.infer<typeof createRecordRequestSchema>;

/** `values` holds the changed fields only. */
export const updateRecordRequestSchema = z.object({
  version: z.string().max(100),
  values: recordValuesSchema,
});
export type UpdateRecordRequest = z.infer<typeof updateRecordRequestSchema>;

export const reviewRequestSchema = z.object({
  version: z.string().max(100),
  review: professionalReviewSchema.nullable(),
});
export type ReviewRequest = z.infer<typeof reviewRequestSchema>;

export const moveStepRequestSchema = z.object({ direction: z.enum(['up', 'down']) });
export type MoveStepRequest = z.infer<typeof moveStepRequestSchema>;
