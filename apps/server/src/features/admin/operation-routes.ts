import { createPageSchema, idParamsSchema, selectLocalized } from '@steadykin/domain';
import {
  accountQuerySchema,
  adminAccountSchema,
  adminFeedbackSchema,
  announcementRequestSchema,
  auditEntrySchema,
  feedbackQuerySchema,
  listQuerySchema,
  orderQuerySchema,
  overviewSchema,
} from '@steadykin/domain/admin';
import { orderSchema, shipOrderRequestSchema } from '@steadykin/domain/commerce';
import {
  reportQueueItemSchema,
  reportResolutionSchema,
  suspensionStatusSchema,
} from '@steadykin/domain/moderation';
import { premiumGrantRequestSchema, premiumStatusSchema } from '@steadykin/domain/subscriptions';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { REPORT_TARGETS } from '../../report-targets';
import { cancelOrder, shipOrder } from '../commerce/order-lifecycle';
import { feedback } from '../help-center/tables';
import { listReportQueue, resolveReports } from '../moderation/queue';
import { setUserSuspended } from '../moderation/suspensions';
import { raiseBulkNotification } from '../notifications/raise-notification';
import { grantPremium } from '../subscriptions/premium-access';
import { listAuditEntries, runAsStaff } from './audit';
import { listAccounts, listFeedback, listOrders } from './operation-lists';
import { getOverview } from './overview';
import { matchReportSearch } from './report-search';

export function createOperationRoutes(context: ServerContext): Route[] {
  return [
    defineRoute({
      method: 'get',
      path: '/admin/overview',
      summary: 'Get open work, daily activity and live services',
      access: 'staff',
      response: overviewSchema,
      handle: ({ user }) => getOverview(context, user.timeZone),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/audit',
      summary: 'List staff actions',
      access: 'staff',
      query: listQuerySchema,
      response: createPageSchema(auditEntrySchema),
      handle: ({ query }) => listAuditEntries(context.db, query),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/reports',
      summary: 'List reported content, by default the longest waiting first',
      access: 'staff',
      query: listQuerySchema.extend({ sort: z.enum(['newest', 'oldest']).default('oldest') }),
      response: createPageSchema(reportQueueItemSchema),
      handle: ({ query: { q, ...query } }) =>
        listReportQueue(context, REPORT_TARGETS, { ...query, targetFilter: matchReportSearch(q) }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/reports/resolution',
      summary: 'Remove reported content or dismiss its reports',
      access: 'staff',
      body: reportResolutionSchema,
      handle: ({ user, body }) =>
        runAsStaff(context, user, async staff => {
          await resolveReports(staff, REPORT_TARGETS, body);
          const action = body.decision === 'remove' ? 'remove_reported' : 'dismiss_reports';
          await staff.writeAuditEntry({
            action,
            targetType: body.targetType,
            targetId: body.targetId,
          });
        }),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/feedback',
      summary: 'List feedback and contact messages',
      access: 'staff',
      query: feedbackQuerySchema,
      response: createPageSchema(adminFeedbackSchema),
      handle: ({ query }) => listFeedback(context.db, query),
    }),
    defineRoute({
      method: 'patch',
      path: '/admin/feedback/{id}',
      summary: 'Mark feedback handled or open',
      access: 'staff',
      params: idParamsSchema,
      body: z.object({ isHandled: z.boolean() }),
      handle: ({ user, params: { id }, body: { isHandled } }) =>
        runAsStaff(context, user, async staff => {
          const handledAt = isHandled ? context.getNow().toISOString() : null;
          const { rowCount } = await staff.db
            .update(feedback)
            .set({ handledAt })
            .where(eq(feedback.id, id));
          if (!rowCount) throw createNotFoundError('Feedback', id);
          await staff.writeAuditEntry({
            action: isHandled ? 'handle_feedback' : 'reopen_feedback',
            targetType: 'feedback',
            targetId: id,
          });
        }),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/orders',
      summary: 'List orders',
      access: 'staff',
      query: orderQuerySchema,
      response: createPageSchema(orderSchema),
      handle: ({ query }) => listOrders(context.db, query),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/orders/{id}/ship',
      summary: 'Mark an order shipped and notify the buyer',
      access: 'staff',
      params: idParamsSchema,
      body: shipOrderRequestSchema,
      response: orderSchema,
      handle: ({ user, params: { id }, body }) =>
        runAsStaff(context, user, async staff => {
          const order = await shipOrder(staff, id, body.trackingNumber);
          await staff.writeAuditEntry({
            action: 'ship_order',
            targetType: 'order',
            targetId: id,
            title: `#${order.orderNumber}`,
          });
          return order;
        }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/orders/{id}/cancel',
      summary: 'Cancel and refund an order, and notify the buyer',
      access: 'staff',
      params: idParamsSchema,
      response: orderSchema,
      handle: ({ user, params: { id } }) =>
        runAsStaff(context, user, async staff => {
          const order = await cancelOrder(staff, id);
          await staff.writeAuditEntry({
            action: 'cancel_order',
            targetType: 'order',
            targetId: id,
            title: `#${order.orderNumber}`,
          });
          return order;
        }),
    }),
    defineRoute({
      method: 'get',
      path: '/admin/accounts',
      summary: 'Find an account by address, or list suspended or granted accounts',
      access: 'staff',
      query: accountQuerySchema,
      response: createPageSchema(adminAccountSchema),
      handle: ({ query }) => listAccounts(context, query),
    }),
    defineRoute({
      method: 'put',
      path: '/admin/accounts/{id}/suspension',
      summary: 'Suspend an account from the community, or reinstate it',
      access: 'staff',
      params: idParamsSchema,
      body: suspensionStatusSchema,
      handle: ({ user, params: { id }, body: { isSuspended } }) =>
        runAsStaff(context, user, async staff => {
          await setUserSuspended(staff, id, isSuspended);
          await staff.writeAuditEntry({
            action: isSuspended ? 'suspend' : 'reinstate',
            targetType: 'account',
            targetId: id,
          });
        }),
    }),
    defineRoute({
      method: 'put',
      path: '/admin/accounts/{id}/premium',
      summary: 'Grant premium until a time, or withdraw the grant',
      access: 'staff',
      params: idParamsSchema,
      body: premiumGrantRequestSchema,
      response: premiumStatusSchema,
      handle: ({ user, params: { id }, body: { expiresAt } }) =>
        runAsStaff(context, user, async staff => {
          if (expiresAt && new Date(expiresAt) <= context.getNow())
            throw new ApiError(
              400,
              'grant_in_past',
              `expiresAt must be in the future; received ${expiresAt}`
            );
          const status = await grantPremium(staff, id, expiresAt);
          await staff.writeAuditEntry({
            action: expiresAt ? 'grant_premium' : 'withdraw_premium',
            targetType: 'account',
            targetId: id,
          });
          return status;
        }),
    }),
    defineRoute({
      method: 'post',
      path: '/admin/announcements',
      summary: 'Notify every member who has one of the roles',
      access: 'staff',
      body: announcementRequestSchema,
      response: z.object({ recipientCount: z.number() }),
      handle: ({ user, body: { id = crypto.randomUUID(), roles, title, body } }) =>
        runAsStaff(context, user, async staff => {
          const recipientCount = await raiseBulkNotification(staff, staff.db, {
            kind: 'system',
            dedupeKey: `announcement:${id}`,
            roles,
            getText: language => ({
              title: selectLocalized(title, language),
              body: selectLocalized(body, language),
            }),
          });
          if (recipientCount > 0)
            await staff.writeAuditEntry({
              action: 'announce',
              targetType: 'announcement',
              targetId: id,
              title: title.en,
            });
          return { recipientCount };
        }),
    }),
  ];
}
