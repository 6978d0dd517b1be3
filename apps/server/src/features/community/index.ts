import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createDeletePhotoJob, createPhotoPages } from './post-photos';
import { createCommunityRoutes } from './routes';
import { backfillSearchVectors } from './search-backfill';

export function createCommunityFeature(context: ServerContext): ServerFeature {
  return {
    routes: createCommunityRoutes(context),
    pages: createPhotoPages(context),
    jobs: [
      createDeletePhotoJob(context),
      {
        name: 'backfill_post_search',
        schedule: '* * * * *',
        run: () => backfillSearchVectors(context.db),
      },
    ],
  };
}
