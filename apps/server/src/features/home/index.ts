import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createHomeRoutes } from './routes';

export function createHomeFeature(context: ServerContext): ServerFeature {
  return { routes: createHomeRoutes(context) };
}
