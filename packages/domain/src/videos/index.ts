import { z } from 'zod';
import { createLocalizedSchema, languageSchema } from '../languages';
import {
  createSingleLineSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from '../primitives';
import { captionCueSchema, parseCaptions } from './captions';

export * from './captions';

const MAX_VIDEO_DURATION_SEC = 6 * 60 * 60;
const COMPLETION_FRACTION = 0.95;

export const VIDEO_CATEGORIES = ['communication', 'social', 'daily_living', 'emotional'] as const;
export const videoCategorySchema = z.enum(VIDEO_CATEGORIES);
export type VideoCategory = z.infer<typeof videoCategorySchema>;

const mediaKeySchema = z.string().regex(/^[\w-]{1,100}\.\w{1,8}$/, 'must be a media key');

const captionSourceSchema = createTextSchema(1, 100_000).refine(
  source => parseCaptions(source).length > 0,
  {
    message: 'must be WebVTT or SubRip with at least one cue',
    params: { code: 'invalid_captions' },
  }
);

export const videoInputSchema = z.object({
  title: createLocalizedSchema(createSingleLineSchema(1, 120)),
  summary: createLocalizedSchema(createTextSchema(1, 500)).nullable(),
  category: videoCategorySchema,
  durationSec: z.int().min(1).max(MAX_VIDEO_DURATION_SEC),
  videoKey: mediaKeySchema,
  posterKey: mediaKeySchema.nullable(),
  /** The text of a WebVTT or SubRip file. It is also the transcript. */
  captions: createLocalizedSchema(captionSourceSchema).nullable(),
  presenterName: createSingleLineSchema(2, 120).nullable(),
  presenterCredentials: createSingleLineSchema(1, 120).nullable(),
  /** Written by a language model and narrated by a synthetic voice. */
  isModelWritten: z.boolean(),
  premium: z.boolean(),
  /** Members do not see a video before this time. */
  publishedAt: instantSchema,
});
export type VideoInput = z.infer<typeof videoInputSchema>;

export const videoSchema = z.object({
  id: idSchema,
  title: z.string(),
  category: videoCategorySchema,
  durationSec: z.int(),
  /** Absent while `locked`. */
  url: z.string().optional(),
  posterUrl: z.string().nullable(),
  presenterName: z.string().nullable(),
  presenterCredentials: z.string().nullable(),
  isModelWritten: z.boolean(),
  premium: z.boolean(),
  locked: z.boolean(),
  positionSec: z.int(),
  completed: z.boolean(),
  publishedAt: instantSchema,
});
export type Video = z.infer<typeof videoSchema>;

export const videoDetailSchema = videoSchema.extend({
  url: z.string(),
  summary: z.string().nullable(),
  cues: z.array(captionCueSchema),
  captionLanguage: languageSchema,
});
export type VideoDetail = z.infer<typeof videoDetailSchema>;

export const videoListQuerySchema = pageQuerySchema.extend({
  category: videoCategorySchema.optional(),
});
export type VideoListQuery = z.infer<typeof videoListQuerySchema>;

export const videoProgressRequestSchema = z.object({
  positionSec: z.int().min(0).max(MAX_VIDEO_DURATION_SEC),
  /** How long the position waited on the device. An age, unlike a time, is immune to clock skew. */
  ageSec: z.int32().min(0).default(0),
});
export type VideoProgressRequest = z.infer<typeof videoProgressRequestSchema>;

export const videoProgressSchema = z.object({
  videoId: idSchema,
  positionSec: z.int(),
  completed: z.boolean(),
});
export type VideoProgress = z.infer<typeof videoProgressSchema>;

/** A position near the end completes the video, which then starts again from the beginning. */
export function getPlaybackProgress(
  positionSec: number,
  durationSec: number
): Omit<VideoProgress, 'videoId'> {
  const completed = positionSec >= Math.floor(durationSec * COMPLETION_FRACTION) && positionSec > 0;
  return { positionSec: completed ? 0 : positionSec, completed };
}
