import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createCommerceJobs } from './jobs';
import { createCommerceRoutes } from './routes';

export function createCommerceFeature(context: ServerContext): ServerFeature {
  return { routes: createCommerceRoutes(context), jobs: createCommerceJobs(context) };
}
