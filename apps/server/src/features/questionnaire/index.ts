import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';

export function createQuestionnaireFeature(_context: ServerContext): ServerFeature {
  return {};
}
