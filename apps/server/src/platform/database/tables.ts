import { bigint, integer, pgTable, primaryKey, text, varchar } from 'drizzle-orm/pg-core';

export const seededRecords = pgTable(
  'seeded_records',
  { recordType: text().notNull(), key: text().notNull() },
  table => [primaryKey({ columns: [table.recordType, table.key] })]
);

/** The layout that rate-limiter-flexible expects; it inserts by column position. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
