import type { PathStep } from '@steadykin/domain/rbt-path';
import { and, eq, sql } from 'drizzle-orm';
import { createNotFoundError } from '../../platform/api-error';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { cacheStatement } from '../../platform/database/statements';
import { pathProgress, pathSteps } from './tables';

const getStepListStatement = cacheStatement(db => {
  const { id, order, title, body, url } = pathSteps;
  return db
    .select({ id, order, title, body, url, doneAt: pathProgress.doneAt })
    .from(pathSteps)
    .leftJoin(
      pathProgress,
      and(eq(pathProgress.stepId, id), eq(pathProgress.userId, sql.placeholder('userId')))
    )
    .orderBy(order, id)
    .prepare('list_path_steps');
});

export function listPathSteps(db: Database, userId: string): Promise<PathStep[]> {
  return getStepListStatement(db).execute({ userId });
}

export async function setPathStepDone(
  { db, getNow }: ServerContext,
  userId: string,
  stepId: string,
  isDone: boolean
): Promise<void> {
  if ((await db.$count(pathSteps, eq(pathSteps.id, stepId))) === 0)
    throw createNotFoundError('PathStep', stepId);
  if (isDone) {
    await db
      .insert(pathProgress)
      .values({ userId, stepId, doneAt: getNow().toISOString() })
      .onConflictDoNothing();
  } else {
    await db
      .delete(pathProgress)
      .where(and(eq(pathProgress.userId, userId), eq(pathProgress.stepId, stepId)));
  }
}
