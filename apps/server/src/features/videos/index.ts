import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createVideoRoutes } from './routes';
import { seedVideos } from './seed';

export function createVideosFeature(context: ServerContext): ServerFeature {
  return {
    routes: createVideoRoutes(context),
    seedContent: transaction => seedVideos(transaction, context.media),
  };
}
