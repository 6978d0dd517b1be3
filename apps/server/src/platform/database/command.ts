import { createLogger } from '../logger';
import { runEntryPoint } from '../process';
import { connectPool, createDatabase, type Database } from './connection';
import { migrateDatabase } from './migrations';

const COMMAND_POOL_SIZE = 4;

/** Runs a command-line entry point that needs only DATABASE_URL. */
export function runDatabaseCommand(main: (db: Database) => Promise<void>): Promise<void> {
  return runEntryPoint(async () => {
    if (!process.env.DATABASE_URL)
      throw new Error('Invalid configuration: DATABASE_URL is missing');
    const logger = createLogger('warn');
    const pool = await connectPool(process.env.DATABASE_URL, COMMAND_POOL_SIZE, logger);
    await migrateDatabase(pool, logger);
    await main(createDatabase(pool));
    await pool.end();
  });
}
