import type { Page, PageQuery } from '@steadykin/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, instantCursorSchema } from '../../platform/pagination';
import type { OrderRow } from './order-lifecycle';
import { orders } from './tables';

export async function listOrders(
  db: Database,
  userId: string,
  { cursor, limit }: PageQuery
): Promise<Page<OrderRow>> {
  const sortKey = decodeCursor(instantCursorSchema, cursor);
  const rows = await db
    .select()
    .from(orders)
    .where(
      and(
        eq(orders.userId, userId),
        sortKey && sql`(${orders.createdAt}, ${orders.id}) < (${sortKey[0]}, ${sortKey[1]})`
      )
    )
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit + 1);
  return createPage(rows, limit, row => [row.createdAt, row.id]);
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
