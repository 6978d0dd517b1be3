import { selectNextPathStep, type NextPathStep } from '@steadykin/domain/rbt-path';
import type { ServerContext } from '../../platform/context';
import { listPathSteps } from './steps';

/** Resolves to undefined when the user has done every step. */
export async function findNextPathStep(
  context: ServerContext,
  user: { id: string }
): Promise<NextPathStep | undefined> {
  return selectNextPathStep(await listPathSteps(context.db, user.id));
}
