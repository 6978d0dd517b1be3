import type { Database } from './connection';
import { seededRecords } from './tables';

/**
 * Marks `items` as seeded and returns those that had never been. A key is seeded once, so a
 * restart undoes no staff edit or deletion. Insert the result in the same transaction.
 */
export async function claimUnseededItems<Item extends { key: string }>(
  transaction: Database,
  recordType: string,
  items: Item[]
): Promise<Item[]> {
  const claimedRows = await transaction
    .insert(seededRecords)
    .values(items.map(({ key }) => ({ recordType, key })))
    .onConflictDoNothing()
    .returning({ key: seededRecords.key });
  const claimedKeys = new Set(claimedRows.map(row => row.key));
  return items.filter(item => claimedKeys.has(item.key));
}
