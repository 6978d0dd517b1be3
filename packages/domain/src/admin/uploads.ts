import { z } from 'zod';

export const MAX_UPLOAD_BYTES = { video: 2 * 1024 ** 3, sheet: 20 * 1024 ** 2 } as const;
export type DocumentKind = keyof typeof MAX_UPLOAD_BYTES;
export type UploadKind = DocumentKind | 'image';

export const imageUploadRequestSchema = z.object({ dataUri: z.string() });

export const uploadSchema = z.object({
  key: z.string(),
  url: z.string(),
  /** Set for a video. */
  durationSec: z.number().optional(),
});
export type Upload = z.infer<typeof uploadSchema>;
