import { idParamsSchema } from '@steadykin/domain';
import { accountStatusSchema, deleteAccountQuerySchema } from '@steadykin/domain/privacy';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { deleteAccount, isAccountDeleted } from './account-deletion';
import { exportUserData } from './data-export';

export function createPrivacyRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/me/export',
      summary: "Download all of the account's data, as one array of records per table",
      access: 'member',
      response: z.looseObject({ exportedAt: z.string() }),
      rateLimit: { name: 'exports', maxCount: 6, windowSec: 3600 },
      handle: async ({ user, http }) =>
        http.body(await exportUserData(context, user.id), 200, {
          'Content-Type': 'application/json; charset=utf-8',
          'Content-Disposition': 'attachment; filename="steadykin-data.json"',
        }),
    }),
    defineRoute({
      method: 'delete',
      path: '/me',
      summary: 'Delete the account and its data',
      access: 'member',
      query: deleteAccountQuerySchema,
      handle: ({ user, query }) => deleteAccount(context, user.id, query.posts),
    }),
    defineRoute({
      method: 'get',
      path: '/accounts/{id}/status',
      summary: 'Tell a device without a valid token whether to wipe an account',
      access: 'public',
      params: idParamsSchema,
      response: accountStatusSchema,
      handle: async ({ params }) => ({ isDeleted: await isAccountDeleted(context.db, params.id) }),
    }),
  ];
}
