import { idSchema, type Page } from '@steadykin/domain';
import type {
  AccountQuery,
  AdminAccount,
  AdminFeedback,
  FeedbackQuery,
  OrderQuery,
} from '@steadykin/domain/admin';
import type { Order } from '@steadykin/domain/commerce';
import { and, eq, getTableColumns, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import {
  createPage,
  createSinglePage,
  decodeCursor,
  orderByCreation,
  selectPage,
} from '../../platform/pagination';
import { users } from '../account/tables';
import { orders } from '../commerce/tables';
import { feedback, FEEDBACK_SEARCH_TEXT } from '../help-center/tables';
import { suspensions } from '../moderation/tables';
import { premiumGrants } from '../subscriptions/tables';
import { matchSearch } from './match-search';

const FEEDBACK_CONDITIONS = {
  open: isNull(feedback.handledAt),
  handled: isNotNull(feedback.handledAt),
};

export function listFeedback(db: Database, query: FeedbackQuery): Promise<Page<AdminFeedback>> {
  return selectPage(
    db
      .select({
        ...getTableColumns(feedback),
        authorName: users.displayName,
        sortKey: feedback.createdAt,
      })
      .from(feedback)
      .innerJoin(users, eq(users.id, feedback.userId)),
    and(
      query.state && FEEDBACK_CONDITIONS[query.state],
      matchSearch(FEEDBACK_SEARCH_TEXT, query.q)
    ),
    orderByCreation(feedback, query.sort),
    query
  );
}

export async function listOrders(db: Database, query: OrderQuery): Promise<Page<Order>> {
  const orderNumber = /^#?(\d{1,9})$/.exec(query.q ?? '')?.[1];
  if (query.q && !orderNumber) return createSinglePage([]);
  return selectPage(
    db.select({ ...getTableColumns(orders), sortKey: orders.createdAt }).from(orders),
    orderNumber
      ? eq(orders.orderNumber, Number(orderNumber))
      : query.state && eq(orders.state, query.state),
    orderByCreation(orders, query.sort),
    query
  );
}

function normalizeAddress(address: string): string {
  return address.includes('@') ? address.toLowerCase() : `+${address.replace(/\D/g, '')}`;
}

export async function listAccounts(
  { db, getNow }: ServerContext,
  { address, state, cursor, limit }: AccountQuery
): Promise<Page<AdminAccount>> {
  const query = db
    .select({
      id: users.id,
      displayName: users.displayName,
      authId: users.authId,
      role: users.role,
      isSuspended: sql<boolean>`${suspensions.userId} is not null`,
      grantedUntil: premiumGrants.expiresAt,
    })
    .from(users)
    .leftJoin(suspensions, eq(suspensions.userId, users.id))
    .leftJoin(
      premiumGrants,
      and(eq(premiumGrants.userId, users.id), gt(premiumGrants.expiresAt, getNow().toISOString()))
    );
  if (address)
    return createSinglePage(await query.where(eq(users.authId, normalizeAddress(address))));

  const { userId } = state === 'suspended' ? suspensions : premiumGrants;
  const [lastId] = decodeCursor(z.tuple([idSchema]), cursor) ?? [];
  const rows = await query
    .where(lastId ? and(gt(userId, lastId), gt(users.id, lastId)) : isNotNull(userId))
    .orderBy(userId)
    .limit(limit + 1);
  return createPage(rows, limit, row => [row.id]);
}
