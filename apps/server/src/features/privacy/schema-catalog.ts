import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';

/** A foreign key to `users` with one of these names marks the row's owner. */
export const OWNER_COLUMN_NAMES = ['user_id', 'author_id', 'reporter_id'];

export type ForeignKey = {
  tableName: string;
  columnName: string;
  parentTableName: string;
  parentColumnName: string;
  isCascading: boolean;
};

export type MediaColumn = { tableName: string; columnName: string };

export interface OwnedTable {
  tableName: string;
  /** Matches the rows of one user. */
  condition: SQL;
}

/** Read from PostgreSQL, so that a new table is covered without being registered anywhere. */
export async function listForeignKeys(db: Database): Promise<ForeignKey[]> {
  const { rows } = await db.execute<ForeignKey>(sql`
    select child.relname as "tableName", child_column.attname as "columnName",
      parent.relname as "parentTableName", parent_column.attname as "parentColumnName",
      confdeltype = 'c' as "isCascading"
    from pg_constraint
    join pg_class child on child.oid = conrelid
    join pg_class parent on parent.oid = confrelid
    join pg_attribute child_column on child_column.attrelid = conrelid and child_column.attnum = conkey[1]
    join pg_attribute parent_column on parent_column.attrelid = confrelid and parent_column.attnum = confkey[1]
    where contype = 'f' and connamespace = current_schema()::regnamespace
    order by 1, 2`);
  return rows;
}

export async function listMediaColumns(db: Database): Promise<MediaColumn[]> {
  const { rows } = await db.execute<MediaColumn>(sql`
    select table_name as "tableName", column_name as "columnName" from information_schema.columns
    where table_schema = current_schema() and data_type = 'text' and right(column_name, 4) = '_key'`);
  return rows;
}

/**
 * A table with an owner column belongs to that owner alone, so other people's comments on a user's
 * post are not that user's. A table without one belongs to the owner of its parent row.
 */
export function listOwnedTables(foreignKeys: ForeignKey[], userId: string): OwnedTable[] {
  const conditions = new Map<string, SQL>([['users', sql`id = ${userId}`]]);
  // A Map's iterator also visits the entries that the loop adds, which makes this breadth-first.
  for (const [parentName, parentCondition] of conditions) {
    for (const {
      tableName,
      columnName,
      parentTableName,
      parentColumnName,
      isCascading,
    } of foreignKeys) {
      if (parentTableName !== parentName || conditions.has(tableName)) continue;
      const column = sql.identifier(columnName);
      if (parentName === 'users') {
        if (OWNER_COLUMN_NAMES.includes(columnName))
          conditions.set(tableName, sql`${column} = ${userId}`);
      } else if (isCascading) {
        conditions.set(
          tableName,
          sql`${column} in (select ${sql.identifier(parentColumnName)} from ${sql.identifier(parentName)} where ${parentCondition})`
        );
      }
    }
  }
  return [...conditions].map(([tableName, condition]) => ({ tableName, condition }));
}
