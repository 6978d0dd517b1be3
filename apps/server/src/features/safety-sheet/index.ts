import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createSafetySheetRoutes } from './routes';

export function createSafetySheetFeature(context: ServerContext): ServerFeature {
  return { routes: createSafetySheetRoutes(context) };
}
