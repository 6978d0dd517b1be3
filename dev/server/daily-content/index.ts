import { createServer } from 'node:http';
import type { PushMessage } from '@steadykin/domain/notifications';
import { newsFeeds } from '@steadykin/server/src/features/news/tables';
import type { Database } from '@steadykin/server/src/platform/database/connection';
import { enqueueJob } from '@steadykin/server/src/platform/jobs';
import { Hono } from 'hono';
import type { DevModule } from '../dev-module';
import { listenOnLoopback } from '../ports';
import { createSampleFeed, renderSampleArticle } from './sample-feed';

const LOOPBACK_ADDRESS = '127.0.0.1';
const SAMPLE_FEED_ID = '00000000-0000-4000-8000-0000000000f1';

async function seedSampleFeed(transaction: Database, url: string): Promise<void> {
  await transaction
    .insert(newsFeeds)
    .values({ id: SAMPLE_FEED_ID, name: 'Sample feed', url })
    .onConflictDoUpdate({ target: newsFeeds.id, set: { url } });
  await enqueueJob(transaction, 'refresh_news');
}

/** A news feed on loopback, which the real job imports, and a push service that the app polls. */
export async function startDailyContentModule(): Promise<DevModule> {
  const messagesByToken = new Map<string, PushMessage[]>();
  const feedServer = createServer().unref();
  const feedUrl = `http://${LOOPBACK_ADDRESS}:${await listenOnLoopback(feedServer)}/feed.xml`;

  const pages = new Hono()
    .get('/dev/news/:slug', http => {
      const page = renderSampleArticle(http.req.param('slug'));
      return page ? http.html(page) : http.notFound();
    })
    .get('/dev/push/:token', http => {
      const token = http.req.param('token');
      const messages = messagesByToken.get(token) ?? [];
      messagesByToken.delete(token);
      return http.json(messages);
    });

  return {
    services: {
      feedFetchPolicy: { allowedIpAddresses: [LOOPBACK_ADDRESS] },
      pushSender: {
        async sendMessage(token, message) {
          messagesByToken.set(token, [...(messagesByToken.get(token) ?? []), message]);
          return 'sent';
        },
      },
    },
    createFeature({ config }) {
      feedServer.on('request', (_request, response) => {
        response.setHeader('Content-Type', 'application/rss+xml; charset=utf-8');
        response.end(createSampleFeed(config.STEADYKIN_PUBLIC_URL));
      });
      return { pages, seedContent: transaction => seedSampleFeed(transaction, feedUrl) };
    },
    close: async () => void feedServer.close(),
  };
}
