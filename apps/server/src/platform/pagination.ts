import { idSchema, instantSchema, type Page, type PageQuery } from '@steadykin/domain';
import { and, asc, desc, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { ApiError } from './api-error';

/** The sort key of a list ordered by a timestamp and then by id. */
export const instantCursorSchema = z.tuple([instantSchema, idSchema]);

/** With an instant, it makes the sort key that precedes the first page of a descending list. */
export const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export function decodeCursor<Key>(
  schema: z.ZodType<Key>,
  cursor: string | undefined
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ApiError(400, 'invalid_request', 'cursor must be the nextCursor of an earlier page');
  }
}

/** `rows` must be selected with `limit + 1`; the extra row shows that another page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown[]
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastRow
    ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
    : null;
  return { items, nextCursor };
}

export function createSinglePage<Row>(items: Row[]): Page<Row> {
  return { items, nextCursor: null };
}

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
