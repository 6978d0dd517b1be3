import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { seedProgrammes } from './programmes';
import { createResourceRoutes } from './routes';

export function createResourcesFeature(context: ServerContext): ServerFeature {
  return { routes: createResourceRoutes(context), seedContent: seedProgrammes };
}
