import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  videoDetailSchema,
  videoListQuerySchema,
  videoProgressRequestSchema,
  videoProgressSchema,
  videoSchema,
} from '@steadykin/domain/videos';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createVideoLister } from './list-videos';
import { getVideoDetail, saveVideoProgress } from './playback';

export function createVideoRoutes(context: ServerContext): Route[] {
  const listVideos = createVideoLister(context);
  return [
    defineRoute({
      method: 'get',
      path: '/videos',
      summary: 'List videos, newest first; a locked video has no url',
      access: 'member',
      query: videoListQuerySchema,
      response: createPageSchema(videoSchema),
      handle: ({ user, query }) => listVideos(user, query),
    }),
    defineRoute({
      method: 'get',
      path: '/videos/{id}',
      summary: 'Get a video with its captions; a locked video answers 402',
      access: 'member',
      params: idParamsSchema,
      response: videoDetailSchema,
      handle: ({ user, params }) => getVideoDetail(context, user, params.id),
    }),
    defineRoute({
      method: 'put',
      path: '/videos/{id}/progress',
      summary: 'Save the playback position',
      access: 'member',
      params: idParamsSchema,
      body: videoProgressRequestSchema,
      response: videoProgressSchema,
      handle: ({ user, params, body }) => saveVideoProgress(context, user, params.id, body),
    }),
  ];
}
