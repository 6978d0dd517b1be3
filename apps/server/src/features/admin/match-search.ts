import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

export function matchSearch(text: SQLWrapper, query: string | undefined): SQL | undefined {
  return query ? sql`(${text}) ilike ${`%${query.replace(/[\\%_]/g, '\\$&')}%`}` : undefined;
}
