import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createModerationRoutes } from './routes';
import type { ReportTargets } from './targets';

export function createModerationFeature(
  context: ServerContext,
  targets: ReportTargets
): ServerFeature {
  return { routes: createModerationRoutes(context, targets) };
}
