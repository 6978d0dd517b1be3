import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import { pathProgressRequestSchema, pathStepSchema } from '@steadykin/domain/rbt-path';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { listPathSteps, setPathStepDone } from './steps';

export function createPathRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/path-steps',
      summary: "List the certification steps with the user's progress",
      access: 'member',
      response: createPageSchema(pathStepSchema),
      handle: async ({ user }) => createSinglePage(await listPathSteps(context.db, user.id)),
    }),
    defineRoute({
      method: 'put',
      path: '/path-steps/{id}/progress',
      summary: 'Mark a step done or not done',
      access: 'member',
      params: idParamsSchema,
      body: pathProgressRequestSchema,
      handle: ({ user, params, body }) => setPathStepDone(context, user.id, params.id, body.isDone),
    }),
  ];
}
