import type { Page, PageQuery } from '@steadykin/domain';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { orderByCreation, selectPage } from '../../platform/pagination';
import type { OrderRow } from './order-lifecycle';
import { orders } from './tables';

export function listOrders(
  db: Database,
  userId: string,
  query: PageQuery
): Promise<Page<OrderRow>> {
  return selectPage(
    db.select({ ...getTableColumns(orders), sortKey: orders.createdAt }).from(orders),
    eq(orders.userId, userId),
    orderByCreation(orders, 'newest'),
    query
  );
}

export async function getOwnOrder(
  db: Database,
  userId: string,
  orderId: string
): Promise<OrderRow> {
  const [order] = await db
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.userId, userId)));
  if (!order) throw createNotFoundError('Order', orderId);
  return order;
}
