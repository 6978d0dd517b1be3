import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createRbtPathFeature(_context: ServerContext): ServerFeature {
  return {};
}
