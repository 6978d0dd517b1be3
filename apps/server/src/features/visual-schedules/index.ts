import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createVisualScheduleRoutes } from './routes';

export function createVisualSchedulesFeature(context: ServerContext): ServerFeature {
  return { routes: createVisualScheduleRoutes(context) };
}
