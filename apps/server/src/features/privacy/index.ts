import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { deleteOrphanedMedia } from './orphaned-media';
import { createPrivacyRoutes } from './routes';

export function createPrivacyFeature(context: ServerContext): ServerFeature {
  return {
    routes: createPrivacyRoutes(context),
    jobs: [
      {
        name: 'delete_orphaned_media',
        schedule: '23 3 * * *',
        run: () => deleteOrphanedMedia(context),
      },
    ],
  };
}
