import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  nearbyResourceSchema,
  programmeQuerySchema,
  programmeSchema,
  resourceSchema,
  resourceSearchSchema,
} from '@steadykin/domain/resources';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { listProgrammes } from './programmes';
import { getResource, listSavedResources, saveResource, unsaveResource } from './saved-resources';
import { createResourceSearch } from './search';

export function createResourceRoutes({ db }: ServerContext): Route[] {
  const searchResources = createResourceSearch(db);
  return [
    defineRoute({
      method: 'get',
      path: '/resources',
      summary: 'List the resources within a radius, nearest first',
      access: 'member',
      query: resourceSearchSchema,
      response: createPageSchema(nearbyResourceSchema),
      handle: ({ query }) => searchResources(query),
    }),
    defineRoute({
      method: 'get',
      path: '/resources/{id}',
      summary: 'Get a resource',
      access: 'member',
      params: idParamsSchema,
      response: resourceSchema,
      handle: ({ params }) => getResource(db, params.id),
    }),
    defineRoute({
      method: 'get',
      path: '/saved-resources',
      summary: 'List saved resources, newest first',
      access: 'member',
      response: createPageSchema(resourceSchema),
      handle: async ({ user }) => createSinglePage(await listSavedResources(db, user.id)),
    }),
    defineRoute({
      method: 'put',
      path: '/saved-resources/{id}',
      summary: 'Save a resource',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => saveResource(db, user.id, params.id),
    }),
    defineRoute({
      method: 'delete',
      path: '/saved-resources/{id}',
      summary: 'Remove a resource from the saved list',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => unsaveResource(db, user.id, params.id),
    }),
    defineRoute({
      method: 'get',
      path: '/programmes',
      summary: "List a country's government programmes and certification information",
      access: 'member',
      query: programmeQuerySchema,
      response: createPageSchema(programmeSchema),
      handle: async ({ user, query }) =>
        createSinglePage(
          await listProgrammes(db, query.country ?? user.country, query.language ?? user.language)
        ),
    }),
  ];
}
