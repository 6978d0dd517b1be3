import { pgTable, text } from 'drizzle-orm/pg-core';

/** Tells an account's other devices to wipe it. A missing user row would not: a restore loses rows too. */
export const deletedAccounts = pgTable('deleted_accounts', {
  userIdHash: text().primaryKey(),
});
