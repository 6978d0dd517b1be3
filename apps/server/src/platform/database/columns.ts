import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** A timestamp that is read and written as the ISO 8601 string that the API uses. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});

export function createIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

/** A non-null instant that defaults to the time of the insert. */
export function createTimestampColumn() {
  return instant()
    .notNull()
    .default(sql`now()`);
}
