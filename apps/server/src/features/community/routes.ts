import { createPageSchema, idParamsSchema, pageQuerySchema } from '@steadykin/domain';
import {
  commentCountSchema,
  commentSchema,
  createCommentRequestSchema,
  createdCommentSchema,
  createPostRequestSchema,
  likeStateSchema,
  listPostsQuerySchema,
  postSchema,
  translationRequestSchema,
  translationSchema,
} from '@steadykin/domain/community';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { MAX_PHOTO_REQUEST_BYTES } from '../../platform/media/photos';
import { createComment, deleteComment, listComments } from './comments';
import { createFeedReader } from './feed';
import { getReadablePostRow, toPost } from './post-rows';
import { createPost, deletePost, setPostLiked } from './posts';
import { translateContribution } from './translation';

export function createCommunityRoutes(context: ServerContext): Route[] {
  const readFeed = createFeedReader(context);
  return [
    defineRoute({
      method: 'get',
      path: '/posts',
      summary: 'List or search posts',
      access: 'member',
      query: listPostsQuerySchema,
      response: createPageSchema(postSchema),
      handle: ({ user, query }) => readFeed(user.id, query),
    }),
    defineRoute({
      method: 'post',
      path: '/posts',
      summary: 'Publish a post',
      access: 'member',
      body: createPostRequestSchema,
      response: postSchema,
      status: 201,
      maxBodyBytes: MAX_PHOTO_REQUEST_BYTES,
      handle: ({ user, body }) => createPost(context, user, body),
    }),
    defineRoute({
      method: 'get',
      path: '/posts/{id}',
      summary: 'Get a post',
      access: 'member',
      params: idParamsSchema,
      response: postSchema,
      handle: async ({ user, params }) =>
        toPost(context, await getReadablePostRow(context.db, user.id, params.id)),
    }),
    defineRoute({
      method: 'delete',
      path: '/posts/{id}',
      summary: 'Delete an own post',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => deletePost(context, user.id, params.id),
    }),
    ...(['put', 'delete'] as const).map(method =>
      defineRoute({
        method,
        path: '/posts/{id}/like',
        summary: method === 'put' ? 'Like a post' : 'Remove a like',
        access: 'member',
        params: idParamsSchema,
        response: likeStateSchema,
        handle: ({ user, params }) => setPostLiked(context, user.id, params.id, method === 'put'),
      })
    ),
    defineRoute({
      method: 'get',
      path: '/posts/{id}/comments',
      summary: "List a post's comments, oldest first",
      access: 'member',
      params: idParamsSchema,
      query: pageQuerySchema,
      response: createPageSchema(commentSchema),
      handle: ({ user, params, query }) => listComments(context, user.id, params.id, query),
    }),
    defineRoute({
      method: 'post',
      path: '/posts/{id}/comments',
      summary: 'Comment on a post',
      access: 'member',
      params: idParamsSchema,
      body: createCommentRequestSchema,
      response: createdCommentSchema,
      status: 201,
      handle: ({ user, params, body }) => createComment(context, user, params.id, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/comments/{id}',
      summary: 'Delete an own comment',
      access: 'member',
      params: idParamsSchema,
      response: commentCountSchema,
      handle: ({ user, params }) => deleteComment(context, user, params.id),
    }),
    ...(['post', 'comment'] as const).map(sourceType =>
      defineRoute({
        method: 'post',
        path: `/${sourceType}s/{id}/translations`,
        summary: `Get a machine translation of a ${sourceType}`,
        access: 'member',
        params: idParamsSchema,
        body: translationRequestSchema,
        response: translationSchema,
        handle: ({ user, params, body }) =>
          translateContribution(context, user.id, { sourceType, sourceId: params.id, ...body }),
      })
    ),
  ];
}
