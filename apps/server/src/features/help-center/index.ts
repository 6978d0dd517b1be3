import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createHelpCenterFeature(_context: ServerContext): ServerFeature {
  return {};
}
