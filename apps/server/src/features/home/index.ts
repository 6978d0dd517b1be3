import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createHomeFeature(_context: ServerContext): ServerFeature {
  return {};
}
