import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createOperationRoutes } from './operation-routes';
import { createRecordRoutes } from './record-routes';
import { deleteUnusedUploads } from './uploads';

export function createAdminFeature(context: ServerContext): ServerFeature {
  return {
    routes: [...createRecordRoutes(context), ...createOperationRoutes(context)],
    jobs: [
      {
        name: 'delete_unused_uploads',
        schedule: '41 * * * *',
        run: () => deleteUnusedUploads(context),
      },
    ],
  };
}
