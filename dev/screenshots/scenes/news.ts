import type { Page } from '@steadykin/domain';
import type { NewsItem } from '@steadykin/domain/news';
import { importDueNewsFeeds } from '@steadykin/server/src/features/news/import-feed';
import type { Scene, SceneTools } from '../scene';

async function getArticlePath({ api, server }: SceneTools, slug: string): Promise<string> {
  await importDueNewsFeeds(server.context);
  const { data } = await api.get<Page<NewsItem>>('/news');
  return `news/${data.items.find(item => item.url.endsWith(slug))?.id}`;
}

export const scenes: Scene[] = [
  {
    name: 'news-hub',
    user: {},
    path: ({ server }) => importDueNewsFeeds(server.context).then(() => 'news'),
  },
  {
    name: 'news-reader',
    user: {},
    path: tools => getArticlePath(tools, 'sleep'),
    interact: ({ page }) => page.frameLocator('iframe').getByRole('heading').waitFor(),
  },
  {
    name: 'news-reader-summary',
    user: {},
    path: tools => getArticlePath(tools, 'missing-page'),
    interact: ({ page, getText }) => page.getByText(getText('news:pageUnavailable')).waitFor(),
  },
];
