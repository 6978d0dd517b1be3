import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { createJobLogger } from '../jobs';
import type { Logger } from '../logger';

const MIGRATION_LOCK_ID = 7_310_001;

/** Holds an advisory lock throughout, so that several processes can start at once. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const manifestPath = createRequire(import.meta.url).resolve('@steadykin/server/package.json');
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle({ client }), {
      migrationsFolder: join(dirname(manifestPath), 'drizzle'),
    });
    await runMigrations({ pgPool: pool, logger: createJobLogger(logger) });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
