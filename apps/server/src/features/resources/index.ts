import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createResourceRoutes } from './routes';
import { seedProgrammes } from './seed';

export function createResourcesFeature(context: ServerContext): ServerFeature {
  return { routes: createResourceRoutes(context), seedContent: seedProgrammes };
}
