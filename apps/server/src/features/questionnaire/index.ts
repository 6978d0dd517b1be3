import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createQuestionnaireRoutes } from './routes';

export function createQuestionnaireFeature(context: ServerContext): ServerFeature {
  return { routes: createQuestionnaireRoutes(context) };
}
