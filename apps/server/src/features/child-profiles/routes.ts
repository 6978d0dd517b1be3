import { randomUUID } from 'node:crypto';
import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  childProfileInputSchema,
  childProfileSchema,
  createChildProfileRequestSchema,
} from '@steadykin/domain/child-profiles';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import {
  deleteChildProfile,
  findChildProfile,
  listChildProfiles,
  saveChildProfile,
} from './child-profiles';

export function createChildProfileRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/child-profiles',
      summary: 'List child profiles, oldest first',
      access: 'member',
      response: createPageSchema(childProfileSchema),
      handle: async ({ user }) => createSinglePage(await listChildProfiles(context.db, user.id)),
    }),
    defineRoute({
      method: 'post',
      path: '/child-profiles',
      summary: 'Create a child profile',
      access: 'member',
      body: createChildProfileRequestSchema,
      response: childProfileSchema,
      status: 201,
      handle: async ({ user, body: { id = randomUUID(), ...input } }) =>
        (await findChildProfile(context.db, user.id, id)) ??
        saveChildProfile(context, user.id, id, input),
    }),
    defineRoute({
      method: 'put',
      path: '/child-profiles/{id}',
      summary: 'Create or replace a child profile',
      access: 'member',
      params: idParamsSchema,
      body: childProfileInputSchema,
      response: childProfileSchema,
      handle: ({ user, params, body }) => saveChildProfile(context, user.id, params.id, body),
    }),
    defineRoute({
      method: 'delete',
      path: '/child-profiles/{id}',
      summary: 'Delete a child profile with its journal and safety sheet',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => deleteChildProfile(context.db, user.id, params.id),
    }),
  ];
}
