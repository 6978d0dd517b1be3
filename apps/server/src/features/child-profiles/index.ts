import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createChildProfilesFeature(_context: ServerContext): ServerFeature {
  return {};
}
