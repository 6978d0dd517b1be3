import { getLocalDate, MOST_ADVANCED_TIME_ZONE } from '@steadykin/domain';
import {
  getAgeMonths,
  MAX_CHILD_PROFILE_COUNT,
  type ChildProfile,
  type ChildProfileInput,
} from '@steadykin/domain/child-profiles';
import { and, eq, ne } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { acquireLock } from '../../platform/database/locks';
import { childProfiles } from './tables';

export function listChildProfiles(db: Database, userId: string): Promise<ChildProfile[]> {
  return db
    .select()
    .from(childProfiles)
    .where(eq(childProfiles.userId, userId))
    .orderBy(childProfiles.createdAt, childProfiles.id);
}

export async function findChildProfile(
  db: Database,
  userId: string,
  id: string
): Promise<ChildProfile | undefined> {
  const [profile] = await db
    .select()
    .from(childProfiles)
    .where(and(eq(childProfiles.id, id), eq(childProfiles.userId, userId)));
  return profile;
}

export async function assertChildOwner(db: Database, userId: string, id: string): Promise<void> {
  if (!(await findChildProfile(db, userId, id))) throw createNotFoundError('ChildProfile', id);
}

function assertPastBirthMonth(birthMonth: string | null, now: Date): void {
  if (birthMonth && getAgeMonths(birthMonth, getLocalDate(now, MOST_ADVANCED_TIME_ZONE)) < 0) {
    const problem = 'must not be in the future';
    throw new ApiError(400, 'birth_month_in_future', `birthMonth ${problem}`, {
      birthMonth: problem,
    });
  }
}

/** Creates the profile with this id, or replaces it. */
export async function saveChildProfile(
  context: ServerContext,
  userId: string,
  id: string,
  input: ChildProfileInput
): Promise<ChildProfile> {
  assertPastBirthMonth(input.birthMonth, context.getNow());
  return context.db.transaction(async transaction => {
    // Serializes the count check among one user's requests.
    await acquireLock(transaction, `child-profiles:${userId}`);
    const isOwned = eq(childProfiles.userId, userId);
    const otherCount = await transaction.$count(
      childProfiles,
      and(isOwned, ne(childProfiles.id, id))
    );
    if (otherCount >= MAX_CHILD_PROFILE_COUNT) {
      throw new ApiError(
        409,
        'child_profile_limit',
        `An account can have at most ${MAX_CHILD_PROFILE_COUNT} child profiles`
      );
    }
    const [profile] = await transaction
      .insert(childProfiles)
      .values({ ...input, id, userId })
      .onConflictDoUpdate({ target: childProfiles.id, set: input, setWhere: isOwned })
      .returning();
    if (!profile) throw createNotFoundError('ChildProfile', id);
    return profile;
  });
}

export async function deleteChildProfile(db: Database, userId: string, id: string): Promise<void> {
  const deletedRows = await db
    .delete(childProfiles)
    .where(and(eq(childProfiles.id, id), eq(childProfiles.userId, userId)))
    .returning({ id: childProfiles.id });
  if (deletedRows.length === 0) throw createNotFoundError('ChildProfile', id);
}
