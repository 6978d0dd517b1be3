import { idSchema, instantSchema, type Page } from '@steadykin/domain';
import { z } from 'zod';
import { ApiError } from './api-error';

/** The sort key of a list ordered by a timestamp and then by id. */
export const instantCursorSchema = z.tuple([instantSchema, idSchema]);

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
