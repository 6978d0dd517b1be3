import { z } from 'zod';

/** What happens to the account's posts and comments. */
export const postDispositionSchema = z.enum(['anonymize', 'delete']);
export type PostDisposition = z.infer<typeof postDispositionSchema>;

export const deleteAccountQuerySchema = z.object({
  posts: postDispositionSchema.default('anonymize'),
});

export const accountStatusSchema = z.object({ isDeleted: z.boolean() });
export type AccountStatus = z.infer<typeof accountStatusSchema>;
