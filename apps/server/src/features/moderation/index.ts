import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createModerationFeature(_context: ServerContext): ServerFeature {
  return {};
}
