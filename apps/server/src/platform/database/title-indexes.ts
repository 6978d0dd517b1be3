import { sql, type SQL } from 'drizzle-orm';
import { index, type IndexBuilder } from 'drizzle-orm/pg-core';

/** Truncated, because a B-tree entry has a size limit and the key travels in a cursor. */
export function createTitleSortKey(title: SQL): SQL<string> {
  return sql`lower(left(${title}, 60))`;
}

/** Serves `text ilike '%…%'`. */
export function createSearchIndex(tableName: string, text: SQL): IndexBuilder {
  return index(`${tableName}_search_index`).using('gin', sql`(${text}) gin_trgm_ops`);
}

/** Lets staff sort and search a table by the expression `title`. */
export function createTitleIndexes(tableName: string, title: SQL): IndexBuilder[] {
  return [
    index(`${tableName}_title_index`).on(createTitleSortKey(title), sql`id`),
    createSearchIndex(tableName, title),
  ];
}
