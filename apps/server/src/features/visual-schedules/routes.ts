import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  MAX_SCHEDULE_STEP_COUNT,
  MAX_STEP_PHOTO_LENGTH,
  schedulePhotosSchema,
  visualScheduleInputSchema,
  visualScheduleSchema,
} from '@steadykin/domain/visual-schedules';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import {
  deleteSchedule,
  findSchedulePhotos,
  listSchedules,
  saveSchedule,
} from './visual-schedules';

export function createVisualScheduleRoutes({ db }: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/visual-schedules',
      summary: 'List visual schedules without their photos, oldest first',
      access: 'member',
      response: createPageSchema(visualScheduleSchema),
      handle: async ({ user }) => createSinglePage(await listSchedules(db, user.id)),
    }),
    defineRoute({
      method: 'get',
      path: '/visual-schedules/{id}/photos',
      summary: "Get a schedule's photos as data URIs by photo id",
      access: 'member',
      params: idParamsSchema,
      response: schedulePhotosSchema,
      async handle({ user, params }) {
        const photos = await findSchedulePhotos(db, user.id, params.id);
        if (!photos) throw createNotFoundError('VisualSchedule', params.id);
        return photos;
      },
    }),
    defineRoute({
      method: 'put',
      path: '/visual-schedules/{id}',
      summary: 'Create or replace a visual schedule',
      access: 'member',
      params: idParamsSchema,
      body: visualScheduleInputSchema,
      response: visualScheduleSchema,
      maxBodyBytes: (MAX_SCHEDULE_STEP_COUNT + 1) * MAX_STEP_PHOTO_LENGTH,
      rateLimit: { name: 'schedule writes', maxCount: 300, windowSec: 3600 },
      handle: ({ user, params, body }) => saveSchedule(db, user.id, params.id, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/visual-schedules/{id}',
      summary: 'Delete a visual schedule and its photos',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => deleteSchedule(db, user.id, params.id),
    }),
  ];
}
