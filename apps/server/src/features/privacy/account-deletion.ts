import { hash } from 'node:crypto';
import type { PostDisposition } from '@steadykin/domain/privacy';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { getUserRoom } from '../../platform/socket/events';
import { signInChallenges, users } from '../account/tables';
import { anonymizeOrders } from '../commerce/order-lifecycle';
import { removeUserContent } from '../community/account-removal';
import { listForeignKeys, listMediaColumns, listOwnedTables } from './schema-catalog';
import { deletedAccounts } from './tables';

function hashUserId(userId: string): string {
  return hash('sha256', userId, 'base64url');
}

async function listOwnedMediaKeys(db: Database, userId: string): Promise<string[]> {
  const ownedTables = listOwnedTables(await listForeignKeys(db), userId);
  const keyLists: string[][] = [];
  for (const { tableName, columnName } of await listMediaColumns(db)) {
    const table = ownedTables.find(candidate => candidate.tableName === tableName);
    if (!table) continue;
    const column = sql.identifier(columnName);
    const { rows } = await db.execute<{ key: string }>(
      sql`select ${column} as key from ${sql.identifier(tableName)} where ${table.condition} and ${column} is not null`
    );
    keyLists.push(rows.map(row => row.key));
  }
  return keyLists.flat();
}

/** Deleting the user row cascades to every private table. Shared records are anonymized first. */
export async function deleteAccount(
  { db, io, media, logger }: ServerContext,
  userId: string,
  postDisposition: PostDisposition
): Promise<void> {
  const mediaKeys = await db.transaction(async transaction => {
    const ownedKeys = await listOwnedMediaKeys(transaction, userId);
    await removeUserContent(transaction, userId, postDisposition);
    await anonymizeOrders(transaction, userId);
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (user)
      await transaction.delete(signInChallenges).where(eq(signInChallenges.address, user.authId));
    await transaction
      .insert(deletedAccounts)
      .values({ userIdHash: hashUserId(userId) })
      .onConflictDoNothing();
    return ownedKeys;
  });
  io.in(getUserRoom(userId)).disconnectSockets(true);
  for (const key of mediaKeys) {
    // The orphaned media job deletes any file that fails here.
    await media
      .deleteFile(key)
      .catch((error: unknown) => logger.warn({ error }, 'media deletion failed'));
  }
}

export async function isAccountDeleted(db: Database, userId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.userIdHash, hashUserId(userId)))) > 0;
}
