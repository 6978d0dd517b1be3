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

/** With the limit as a parameter, PostgreSQL plans every execution, which takes longer than running it. */
export function toLiteralLimit(rowCount: number): number {
  // Drizzle inlines an SQL fragment as the limit, although its type declares only a number.
  return sql.raw(String(rowCount)) as unknown as number;
}

/** Prepares one statement for each page size in use. */
export function preparePageQuery<Row>(
  name: string,
  buildQuery: () => LimitableQuery<Row>
): PageQueryRunner<Row> {
  const queriesByLimit = new Map<number, PreparedQuery<Row>>();
  return (limit, values) => {
    const query =
      queriesByLimit.get(limit) ??
      buildQuery()
        .limit(toLiteralLimit(limit + 1))
        .prepare(`${name}_${limit}`);
    queriesByLimit.set(limit, query);
    return query.execute(values);
  };
}
