import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { importNewsFeed } from '../import-feed';
import { importedNewsEntries, newsFeeds, newsItems } from '../tables';
import { createRss, startFeedServer } from './feed-server';

const server = useTestServer({
  services: { feedFetchPolicy: { allowedIpAddresses: ['127.0.0.1'] } },
});

const STORY = { title: 'Autism story', link: 'https://example.com/story' };
const ETAG = '"v1"';

beforeEach(async () => {
  for (const table of [newsFeeds, newsItems, importedNewsEntries]) await server.db.delete(table);
});

async function addFeed(body: string, fields: Partial<typeof newsFeeds.$inferInsert> = {}) {
  const { url, requestHeaders } = await startFeedServer((request, response) => {
    if (request.headers['if-none-match'] === ETAG) response.writeHead(304).end();
    else response.writeHead(200, { ETag: ETAG }).end(body);
  });
  const [feed] = await server.db
    .insert(newsFeeds)
    .values({ name: 'Source', url, ...fields })
    .returning();
  return { ...feed, requestHeaders };
}

const refreshNews = () => server.runJob('refresh_news');
const listNews = async () => (await (await server.createUser()).api.get('/news')).data.items;

describe('import', () => {
  test('an entry is listed with its source and link', async () => {
    await addFeed(createRss({ ...STORY, description: '<p>Summary</p>' }));
    await refreshNews();
    expect(await listNews()).toMatchObject([
      { title: STORY.title, summary: 'Summary', sourceName: 'Source', url: STORY.link },
    ]);
  });

  test('the keyword filter drops other entries', async () => {
    const body = createRss(STORY, { title: 'Weather', link: 'https://example.com/weather' });
    await addFeed(body, { keywords: ['autism'] });
    await refreshNews();
    expect(await listNews()).toMatchObject([{ title: STORY.title }]);
  });

  test('one article in two feeds is imported once', async () => {
    await addFeed(createRss(STORY));
    await addFeed(createRss({ ...STORY, link: `${STORY.link}?utm_source=rss` }));
    await Promise.all([refreshNews(), refreshNews()]);
    expect(await listNews()).toHaveLength(1);
  });

  test('an item that staff deleted is not imported again', async () => {
    await addFeed(createRss(STORY));
    await refreshNews();
    await server.db.delete(newsItems);
    await addFeed(createRss(STORY));
    await refreshNews();
    expect(await listNews()).toEqual([]);
  });

  test('the second fetch is conditional', async () => {
    const feed = await addFeed(createRss(STORY));
    await importNewsFeed(server.context, feed.id);
    await importNewsFeed(server.context, feed.id);
    expect(feed.requestHeaders.map(headers => headers['if-none-match'])).toEqual([undefined, ETAG]);
  });

  test('a change of keywords fetches the whole feed again', async () => {
    await addFeed(createRss(STORY), { keywords: ['weather'] });
    await refreshNews();
    await server.db.update(newsFeeds).set({ keywords: [] });
    await refreshNews();
    expect(await listNews()).toHaveLength(1);
  });

  test('a disabled feed is not fetched', async () => {
    const feed = await addFeed(createRss(STORY), { isEnabled: false });
    await refreshNews();
    expect(feed.requestHeaders).toEqual([]);
  });

  test('a malformed feed stores its error and does not stop the next feed', async () => {
    const { id } = await addFeed('not a feed');
    await addFeed(createRss(STORY));
    await refreshNews();
    const [feed] = await server.db.select().from(newsFeeds).where(eq(newsFeeds.id, id));
    expect(feed.lastErrorCode).toBe('malformed');
    expect(await listNews()).toHaveLength(1);
  });
});

describe('staff items', () => {
  const SLEEP_TITLE = 'What families said about sleep and the evening routine';

  const insertItem = (fields: Partial<typeof newsItems.$inferInsert> = {}) =>
    server.db.insert(newsItems).values({
      title: SLEEP_TITLE,
      summary: '',
      sourceName: 'Source',
      url: STORY.link,
      publishedAt: new Date(Date.now() - 1000).toISOString(),
      ...fields,
    });
  const countNotifications = async (user: TestUser) =>
    (await user.api.get('/notifications')).data.items.length;

  test('an item is not listed before its publication time', async () => {
    await insertItem({ publishedAt: '2099-01-01T00:00:00.000Z' });
    expect(await listNews()).toEqual([]);
  });

  test('pages repeat and skip nothing when timestamps are equal', async () => {
    await Promise.all([1, 2, 3].map(() => insertItem({ publishedAt: '2026-01-01T00:00:00.000Z' })));
    const { api } = await server.createUser();
    const { data: first } = await api.get('/news?limit=2');
    const { data: second } = await api.get(`/news?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toEqual(await listNews());
  });

  test('only users with a matching interest and language are notified', async () => {
    const users = await Promise.all([
      server.createUser({ interests: ['sleep'] }),
      server.createUser({ interests: ['school'] }),
      server.createUser({ interests: ['sleep'], language: 'zh' }),
    ]);
    await insertItem();
    await refreshNews();
    expect(await Promise.all(users.map(countNotifications))).toEqual([1, 0, 0]);
  });

  test('a user gets one news notification a day', async () => {
    const user = await server.createUser({ interests: ['sleep'] });
    await Promise.all([insertItem(), insertItem()]);
    await refreshNews();
    expect(await countNotifications(user)).toBe(1);
  });

  test('an old item raises no notification', async () => {
    const user = await server.createUser({ interests: ['sleep'] });
    await insertItem({ publishedAt: '2026-01-01T00:00:00.000Z' });
    await refreshNews();
    expect(await countNotifications(user)).toBe(0);
  });
});
