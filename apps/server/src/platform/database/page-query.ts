import { sql } from 'drizzle-orm';

interface LimitableQuery<Row> {
  limit(rowCount: number): { prepare(name: string): PreparedQuery<Row> };
}

interface PreparedQuery<Row> {
  execute(values: Record<string, unknown>): Promise<Row[]>;
}

/** Selects `limit + 1` rows, as `createPage` requires. */
export type PageQueryRunner<Row> = (
  limit: number,
  values: Record<string, unknown>
) => Promise<Row[]>;

/**
 * Prepares one statement for each page size in use. With the limit as a parameter, PostgreSQL
 * plans the query again on every execution, which takes longer than running it.
 */
export function preparePageQuery<Row>(
  name: string,
  buildQuery: () => LimitableQuery<Row>
): PageQueryRunner<Row> {
  const queriesByLimit = new Map<number, PreparedQuery<Row>>();
  return (limit, values) => {
    // Drizzle inlines an SQL fragment as the limit, although its type declares only a number.
    const rowCount = sql.raw(String(limit + 1)) as unknown as number;
    const query =
      queriesByLimit.get(limit) ?? buildQuery().limit(rowCount).prepare(`${name}_${limit}`);
    queriesByLimit.set(limit, query);
    return query.execute(values);
  };
}
