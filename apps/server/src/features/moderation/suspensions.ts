import { eq } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { assertUserExists } from '../account/users';
import { raiseModerationNotice } from './notices';
import { suspensions } from './tables';

export async function isUserSuspended(db: Database, userId: string): Promise<boolean> {
  return (await db.$count(suspensions, eq(suspensions.userId, userId))) > 0;
}

export async function assertNotSuspended(db: Database, userId: string): Promise<void> {
  if (await isUserSuspended(db, userId))
    throw new ApiError(403, 'suspended', `User ${userId} is suspended from the community`);
}

/** A suspended user can read and delete, and keeps every feature outside the community. */
export function setUserSuspended(
  context: ServerContext,
  userId: string,
  isSuspended: boolean
): Promise<void> {
  return context.db.transaction(async transaction => {
    await assertUserExists(transaction, userId);
    const [changedRow] = isSuspended
      ? await transaction.insert(suspensions).values({ userId }).onConflictDoNothing().returning()
      : await transaction.delete(suspensions).where(eq(suspensions.userId, userId)).returning();
    if (!changedRow) return;
    await raiseModerationNotice(context, transaction, {
      userId,
      subject: isSuspended ? 'suspended' : 'reinstated',
      dedupeKey: changedRow.createdAt,
    });
  });
}
