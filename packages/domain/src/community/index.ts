import { z } from 'zod';
import { INTERESTS, roleSchema } from '../account';
import { languageSchema, languageTagSchema } from '../languages';
import { createTextSchema, idSchema, instantSchema, pageQuerySchema } from '../primitives';

export const MAX_POST_LENGTH = 5000;
const MAX_COMMENT_LENGTH = 2000;
const MAX_SEARCH_LENGTH = 120;

export const TOPICS = ['general', 'wins', 'self_care', ...INTERESTS] as const;
const topicSchema = z.enum(TOPICS);
export type Topic = z.infer<typeof topicSchema>;

export const POST_SORTS = ['newest', 'most_liked'] as const;
export type PostSort = (typeof POST_SORTS)[number];

/** `hidden` is pending review, and only the author sees it. */
const contentStatusSchema = z.enum(['visible', 'hidden', 'deleted']);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

const VISIBLE_CHARACTER = /[^\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff]/;

function createBodySchema(maxLength: number): z.ZodString {
  return createTextSchema(0, maxLength).refine(text => VISIBLE_CHARACTER.test(text), {
    message: 'must contain a visible character',
    params: { code: 'blank_text' },
  });
}

/** The fields that a post and a comment share. The author fields are null after account deletion. */
const contributionSchema = z.object({
  id: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  /** The author's role at the time of writing. */
  authorRole: roleSchema.nullable(),
  body: z.string(),
  language: z.string(),
  status: contentStatusSchema,
  createdAt: instantSchema,
});
export type Contribution = z.infer<typeof contributionSchema>;

export const likeStateSchema = z.object({ likeCount: z.number(), isLiked: z.boolean() });
export type LikeState = z.infer<typeof likeStateSchema>;

export const postSchema = contributionSchema.extend({
  ...likeStateSchema.shape,
  topic: topicSchema,
  imageUrl: z.string().nullable(),
  commentCount: z.number(),
});
export type Post = z.infer<typeof postSchema>;

export const commentSchema = contributionSchema.extend({ postId: idSchema });
export type Comment = z.infer<typeof commentSchema>;

export const commentCountSchema = z.object({ postCommentCount: z.number() });
export type CommentCount = z.infer<typeof commentCountSchema>;

export const createdCommentSchema = commentSchema.extend(commentCountSchema.shape);
export type CreatedComment = z.infer<typeof createdCommentSchema>;

export const postFormSchema = z.object({
  topic: topicSchema,
  body: createBodySchema(MAX_POST_LENGTH),
});

export const createPostRequestSchema = postFormSchema.extend({
  id: idSchema.optional(),
  /** A JPEG, PNG or WebP image as a base64 data URI. */
  photo: z.string().nullish(),
});
export type CreatePostRequest = z.infer<typeof createPostRequestSchema>;

export const commentFormSchema = z.object({ body: createBodySchema(MAX_COMMENT_LENGTH) });

export const createCommentRequestSchema = commentFormSchema.extend({ id: idSchema.optional() });
export type CreateCommentRequest = z.infer<typeof createCommentRequestSchema>;

/** An empty query parameter, as in `?topic=&role=`, means that the filter is not set. */
function createFilterSchema<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(value => value || undefined, schema.optional());
}

const postFiltersSchema = z.object({
  q: createFilterSchema(createTextSchema(0, MAX_SEARCH_LENGTH)),
  topic: createFilterSchema(topicSchema),
  role: createFilterSchema(roleSchema),
  language: createFilterSchema(languageTagSchema),
  sort: createFilterSchema(z.enum(POST_SORTS)),
});
export type PostFilters = z.infer<typeof postFiltersSchema>;

export const listPostsQuerySchema = pageQuerySchema.extend(postFiltersSchema.shape);
export type ListPostsQuery = z.infer<typeof listPostsQuerySchema>;

export const translationRequestSchema = z.object({ language: languageSchema });

export const translationSchema = z.object({ language: languageSchema, text: z.string() });
export type Translation = z.infer<typeof translationSchema>;
