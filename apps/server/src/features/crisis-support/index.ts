import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createCrisisSupportRoutes } from './routes';
import { seedCrisisNumbers } from './seed';

export function createCrisisSupportFeature(context: ServerContext): ServerFeature {
  return { routes: createCrisisSupportRoutes(context), seedContent: seedCrisisNumbers };
}
