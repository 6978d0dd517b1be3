import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { announceNewsItems } from './announce-news';
import { importDueNewsFeeds } from './import-feed';
import { createNewsRoutes } from './routes';

export function createNewsFeature(context: ServerContext): ServerFeature {
  return {
    routes: createNewsRoutes(context),
    jobs: [
      {
        name: 'refresh_news',
        schedule: '*/5 * * * *',
        async run() {
          await importDueNewsFeeds(context);
          await announceNewsItems(context);
        },
      },
    ],
  };
}
