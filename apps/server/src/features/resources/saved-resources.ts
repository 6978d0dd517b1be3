import { MAX_SAVED_RESOURCE_COUNT, type Resource } from '@steadykin/domain/resources';
import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../platform/api-error';
import type { Database } from '../../platform/database/connection';
import { acquireLock } from '../../platform/database/locks';
import { resources, savedResources } from './tables';

export async function getResource(db: Database, id: string): Promise<Resource> {
  const [resource] = await db.select().from(resources).where(eq(resources.id, id));
  if (!resource) throw createNotFoundError('Resource', id);
  return resource;
}

export function listSavedResources(db: Database, userId: string): Promise<Resource[]> {
  return db
    .select(getTableColumns(resources))
    .from(savedResources)
    .innerJoin(resources, eq(resources.id, savedResources.resourceId))
    .where(eq(savedResources.userId, userId))
    .orderBy(desc(savedResources.createdAt), resources.id);
}

export async function saveResource(
  db: Database,
  userId: string,
  resourceId: string
): Promise<void> {
  await getResource(db, resourceId);
  await db.transaction(async transaction => {
    // Serializes the count check among one user's requests.
    await acquireLock(transaction, `saved-resources:${userId}`);
    const otherCount = await transaction.$count(
      savedResources,
      and(eq(savedResources.userId, userId), ne(savedResources.resourceId, resourceId))
    );
    if (otherCount >= MAX_SAVED_RESOURCE_COUNT) {
      throw new ApiError(
        409,
        'saved_resource_limit',
        `A user can save at most ${MAX_SAVED_RESOURCE_COUNT} resources`
      );
    }
    await transaction.insert(savedResources).values({ userId, resourceId }).onConflictDoNothing();
  });
}

export async function unsaveResource(
  db: Database,
  userId: string,
  resourceId: string
): Promise<void> {
  await db
    .delete(savedResources)
    .where(and(eq(savedResources.userId, userId), eq(savedResources.resourceId, resourceId)));
}
