import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from '../logger';
import { getErrorCode } from './errors';

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

export async function connectPool(url: string, size: number, logger: Logger): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection emits `error` on the client, which ends the process unless it has a listener.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    await pool.end();
    const { host, port } = new pg.Client(url);
    const reason = (error instanceof Error && error.message) || getErrorCode(error);
    throw new Error(`Cannot connect to PostgreSQL at ${host}:${port}: ${reason}`, { cause: error });
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return drizzle({ client: pool, casing: 'snake_case' });
}

/** Returns the row of a statement that always yields exactly one, such as `insert … returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`rows must have length 1; received ${rows.length}`);
  }
  return row;
}
