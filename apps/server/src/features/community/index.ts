import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createDeletePhotoJob, createPhotoPages } from './post-photos';
import { createCommunityRoutes } from './routes';

export function createCommunityFeature(context: ServerContext): ServerFeature {
  return {
    routes: createCommunityRoutes(context),
    pages: createPhotoPages(context),
    jobs: [createDeletePhotoJob(context)],
  };
}
