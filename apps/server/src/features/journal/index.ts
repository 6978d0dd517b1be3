import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createJournalRoutes } from './routes';

export function createJournalFeature(context: ServerContext): ServerFeature {
  return { routes: createJournalRoutes(context) };
}
