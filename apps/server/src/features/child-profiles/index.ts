import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createChildProfileRoutes } from './routes';

export function createChildProfilesFeature(context: ServerContext): ServerFeature {
  return { routes: createChildProfileRoutes(context) };
}
