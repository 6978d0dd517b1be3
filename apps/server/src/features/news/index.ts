import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createNewsFeature(_context: ServerContext): ServerFeature {
  return {};
}
