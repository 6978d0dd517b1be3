import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createCommerceFeature(_context: ServerContext): ServerFeature {
  return {};
}
