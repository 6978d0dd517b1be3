import { createPageSchema, idParamsSchema } from '@steadykin/domain';
import {
  createReportRequestSchema,
  reportSchema,
  restrictedUserSchema,
  suspensionStatusSchema,
} from '@steadykin/domain/moderation';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { createSinglePage } from '../../platform/pagination';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';
import { createReport } from './reports';
import { isUserSuspended } from './suspensions';
import type { ReportTargets } from './targets';

export function createModerationRoutes(context: ServerContext, targets: ReportTargets): Route[] {
  const { db } = context;
  return [
    defineRoute({
      method: 'post',
      path: '/reports',
      summary: 'Report a post, comment, assistant reply or exam question',
      access: 'member',
      body: createReportRequestSchema,
      response: reportSchema,
      status: 201,
      rateLimit: { name: 'reports', maxCount: 30, windowSec: 60 },
      handle: ({ user, body }) => createReport(context, targets, user.id, body),
    }),
    defineRoute({
      method: 'get',
      path: '/blocks',
      summary: 'List blocked users',
      access: 'member',
      response: createPageSchema(restrictedUserSchema),
      handle: async ({ user }) => createSinglePage(await listBlockedUsers(db, user.id)),
    }),
    defineRoute({
      method: 'put',
      path: '/blocks/{id}',
      summary: 'Block a user',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => blockUser(db, user.id, params.id),
    }),
    defineRoute({
      method: 'delete',
      path: '/blocks/{id}',
      summary: 'Unblock a user',
      access: 'member',
      params: idParamsSchema,
      handle: ({ user, params }) => unblockUser(db, user.id, params.id),
    }),
    defineRoute({
      method: 'get',
      path: '/me/suspension',
      summary: 'Get whether the account is suspended from the community',
      access: 'member',
      response: suspensionStatusSchema,
      handle: async ({ user }) => ({ isSuspended: await isUserSuspended(db, user.id) }),
    }),
  ];
}
