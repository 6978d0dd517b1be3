import type { RestrictedUser } from '@steadykin/domain/moderation';
import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { ApiError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { users } from '../account/tables';
import { assertUserExists } from '../account/users';
import { blocks } from './tables';

/** True unless the author or the viewer has blocked the other. The subquery runs once per statement. */
export function matchUnblockedAuthor(authorId: SQLWrapper, viewerId: string | SQLWrapper): SQL {
  return sql`(${authorId} = any(array(
    select ${blocks.blockedUserId} from ${blocks} where ${blocks.userId} = ${viewerId}
    union all
    select ${blocks.userId} from ${blocks} where ${blocks.blockedUserId} = ${viewerId}
  ))) is not true`;
}

export async function blockUser(
  db: Database,
  userId: string,
  blockedUserId: string
): Promise<void> {
  if (blockedUserId === userId)
    throw new ApiError(400, 'invalid_request', `id must be another user's; received ${userId}`);
  await assertUserExists(db, blockedUserId);
  await db.insert(blocks).values({ userId, blockedUserId }).onConflictDoNothing();
}

export async function unblockUser(
  db: Database,
  userId: string,
  blockedUserId: string
): Promise<void> {
  await db
    .delete(blocks)
    .where(and(eq(blocks.userId, userId), eq(blocks.blockedUserId, blockedUserId)));
}

export function listBlockedUsers(db: Database, userId: string): Promise<RestrictedUser[]> {
  return db
    .select({ id: users.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedUserId))
    .where(eq(blocks.userId, userId))
    .orderBy(desc(blocks.createdAt));
}
