import { idSchema } from '@steadykin/domain';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { defineJob } from '../../platform/jobs';
import { announceNewsItems } from './announce-news';
import { importDueNewsFeeds, importNewsFeed } from './import-feed';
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
      defineJob({
        name: 'import_news_feed',
        payload: z.object({ feedId: idSchema }),
        run: ({ feedId }) => importNewsFeed(context, feedId),
      }),
    ],
  };
}
