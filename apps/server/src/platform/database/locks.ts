import { sql } from 'drizzle-orm';
import type { Database } from './connection';

/** Waits for the advisory lock `name`, and holds it until `transaction` ends. */
export async function acquireLock(transaction: Database, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}
