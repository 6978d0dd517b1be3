import { idSchema, instantSchema, type Page, type PageQuery } from '@steadykin/domain';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { createPage, decodeCursor } from '../../platform/pagination';

/** An indexed ordering by `key` and then by `id`. */
export interface ListOrder {
  key: SQLWrapper;
  keySchema: z.ZodType;
  id: PgColumn;
  isDescending?: boolean;
}

export function orderByCreation(
  table: { id: PgColumn; createdAt: PgColumn },
  sort: string
): ListOrder {
  return {
    key: table.createdAt,
    keySchema: instantSchema,
    id: table.id,
    isDescending: sort === 'newest',
  };
}

export function matchSearch(text: SQLWrapper, query: string | undefined): SQL | undefined {
  return query ? sql`(${text}) ilike ${`%${query.replace(/[\\%_]/g, '\\$&')}%`}` : undefined;
}

interface PageableQuery<Row> {
  where(condition: SQL | undefined): {
    orderBy(...terms: SQL[]): { limit(rowCount: number): PromiseLike<Row[]> };
  };
}

/** Pages by keyset. `query` must select the value of `order.key` as `sortKey`. */
export async function selectPage<Row extends { id: unknown; sortKey: unknown }>(
  query: PageableQuery<Row>,
  condition: SQL | undefined,
  { key, keySchema, id, isDescending }: ListOrder,
  { cursor, limit }: PageQuery
): Promise<Page<Row>> {
  const last = decodeCursor(z.tuple([keySchema, idSchema]), cursor);
  const comparison = isDescending ? sql`<` : sql`>`;
  const direction = isDescending ? desc : asc;
  const rows = await query
    .where(and(condition, last && sql`(${key}, ${id}) ${comparison} (${last[0]}, ${last[1]})`))
    .orderBy(direction(key), direction(id))
    .limit(limit + 1);
  return createPage(rows, limit, row => [row.sortKey, row.id]);
}
