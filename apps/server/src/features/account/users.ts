import type { UpdateUserRequest, User } from '@steadykin/domain/account';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { users } from './tables';

export type UserProfile = Omit<User, 'isPremium'>;

export const userProfileColumns = {
  ...getTableColumns(users),
  acceptedTerms: sql<boolean>`${users.termsAcceptedAt} is not null`,
};

export async function findOrCreateUser(
  db: Database,
  authId: string,
  language: string
): Promise<UserProfile> {
  // The no-op update makes `returning` yield the existing row.
  const rows = await db
    .insert(users)
    .values({ authId, language })
    .onConflictDoUpdate({ target: users.authId, set: { authId } })
    .returning(userProfileColumns);
  return getSingleRow(rows);
}

export async function updateUser(
  db: Database,
  userId: string,
  update: UpdateUserRequest
): Promise<UserProfile> {
  const { acceptedTerms, ...fields } = update;
  const termsAcceptedAt = acceptedTerms
    ? sql`coalesce(${users.termsAcceptedAt}, now())`
    : sql`${users.termsAcceptedAt}`;
  const rows = await db
    .update(users)
    .set({ ...fields, termsAcceptedAt })
    .where(eq(users.id, userId))
    .returning(userProfileColumns);
  return getSingleRow(rows);
}

export async function setStaffAccess(
  db: Database,
  authId: string,
  isStaff: boolean
): Promise<void> {
  const rows = await db
    .update(users)
    .set({ isStaff })
    .where(eq(users.authId, authId))
    .returning({ id: users.id });
  if (rows.length === 0)
    throw new Error(`No account has the address ${authId}; sign in with it first`);
}

export async function assertUserExists(db: Database, userId: string): Promise<void> {
  if ((await db.$count(users, eq(users.id, userId))) === 0)
    throw createNotFoundError('User', userId);
}
