import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { ReportQueueItem } from '@steadykin/domain/moderation';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { conversations, messages } from '../../chat/tables';
import { orders } from '../../commerce/tables';
import { createRecord, PRODUCT, QUESTION } from './fixtures';

const server = useTestServer({
  services: { feedFetchPolicy: { allowedIpAddresses: ['127.0.0.1'] } },
});
let staff: TestUser;
beforeAll(async () => {
  staff = await server.createUser({ isStaff: true });
});

async function listNotifications(user: TestUser): Promise<{ kind: string; title: string }[]> {
  return (await user.api.get('/notifications')).data.items;
}

async function createHiddenPost() {
  const author = await server.createUser();
  const { data: post } = await author.api.post('/posts', {
    topic: 'general',
    body: 'A reported post',
  });
  const target = { targetType: 'post', targetId: post.id };
  for (let index = 0; index < 3; index++)
    await (await server.createUser()).api.post('/reports', { ...target, reason: 'spam' });
  return { author, target };
}

async function createPaidOrder() {
  const buyer = await server.createUser();
  const product = await createRecord(staff, 'products', PRODUCT);
  const items = [{ productId: product.id, name: 'Sand timer', qty: 1, priceMinor: 1250 }];
  const [order] = await server.db
    .insert(orders)
    .values({
      userId: buyer.id,
      items,
      shippingFeeMinor: 0,
      totalMinor: 1250,
      currency: 'USD',
      state: 'paid',
      shippingCountry: 'US',
      reservedUntil: new Date().toISOString(),
    })
    .returning();
  return { buyer, product, order: order! };
}

test('a member sees the articles of a feed that staff added', async () => {
  const feedServer = createServer((_request, response) =>
    response.end(
      `<rss version="2.0"><channel><title>Feed</title><item><title>Fetched headline</title><link>https://example.com/1</link><pubDate>${new Date(Date.now() - 60_000).toUTCString()}</pubDate></item></channel></rss>`
    )
  );
  await new Promise<void>(resolve => feedServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void feedServer.close());
  const url = `http://127.0.0.1:${(feedServer.address() as AddressInfo).port}/`;
  const { id } = await createRecord(staff, 'feeds', {
    name: 'Local feed',
    url,
    keywords: [],
    isEnabled: true,
  });
  await staff.api.post(`/admin/feeds/${id}/fetch`);
  expect((await (await server.createUser()).api.get('/news')).data.items).toMatchObject([
    { title: 'Fetched headline', sourceName: 'Local feed' },
  ]);
});

test('dismissing reports restores a hidden post', async () => {
  const { target } = await createHiddenPost();
  await staff.api.post('/admin/reports/resolution', { ...target, decision: 'dismiss' });
  expect((await (await server.createUser()).api.get(`/posts/${target.targetId}`)).status).toBe(200);
});

test('removing a post notifies its author', async () => {
  const { author, target } = await createHiddenPost();
  const countBefore = (await listNotifications(author)).length;
  await staff.api.post('/admin/reports/resolution', { ...target, decision: 'remove' });
  expect(await listNotifications(author)).toHaveLength(countBefore + 1);
});

test('the queue shows a reported reply and nothing else of its conversation', async () => {
  const user = await server.createUser();
  const [conversation] = await server.db
    .insert(conversations)
    .values({ userId: user.id, title: 'Private title' })
    .returning();
  const fields = { conversationId: conversation!.id, status: 'complete' } as const;
  const [, reply] = await server.db
    .insert(messages)
    .values([
      { ...fields, sender: 'user', text: 'Private question' },
      { ...fields, sender: 'assistant', text: 'Reported reply' },
    ])
    .returning();
  await user.api.post('/reports', {
    targetType: 'message',
    targetId: reply!.id,
    reason: 'incorrect',
  });
  const queueText = JSON.stringify((await staff.api.get('/admin/reports')).data);
  expect(queueText).toContain('Reported reply');
  expect(queueText).not.toContain('Private');
});

async function reportNewPost({
  body = 'Hello',
  displayName = 'Jamie',
  note = '',
} = {}): Promise<string> {
  const author = await server.createUser({ displayName });
  const { data: post } = await author.api.post('/posts', { topic: 'general', body });
  const reporter = await server.createUser();
  await reporter.api.post('/reports', {
    targetType: 'post',
    targetId: post.id,
    reason: 'spam',
    note,
  });
  return post.id;
}

async function listReportedIds(params: object): Promise<string[]> {
  const { data } = await staff.api.get('/admin/reports', { params });
  return data.items.map((item: ReportQueueItem) => item.targetId);
}

test.each([
  ['text', { body: 'Buy my Trampoline' }, 'trampol'],
  ["author's name", { displayName: 'Quillon' }, 'quillon'],
  ["reporter's note", { note: 'Posted 100% twice' }, '100%'],
])('the queue finds a post by its %s', async (_field, fields, q) => {
  await reportNewPost();
  const postId = await reportNewPost(fields);
  expect(await listReportedIds({ q })).toEqual([postId]);
});

test('the queue finds a question by its stem', async () => {
  const { id } = await createRecord(staff, 'questions', { ...QUESTION, stem: 'Is it a zeppelin?' });
  await staff.api.post('/reports', { targetType: 'question', targetId: id, reason: 'unclear' });
  expect(await listReportedIds({ q: 'zeppelin' })).toEqual([id]);
});

test('the queue lists the longest waiting first by default', async () => {
  const postIds = [await reportNewPost({ body: 'Kayak' }), await reportNewPost({ body: 'Kayak' })];
  expect(await listReportedIds({ q: 'kayak' })).toEqual(postIds);
});

test('the second page of the queue sorted by newest holds the older report', async () => {
  const olderPostId = await reportNewPost({ body: 'Canoe' });
  await reportNewPost({ body: 'Canoe' });
  const params = { q: 'canoe', sort: 'newest', limit: 1 };
  const { nextCursor } = (await staff.api.get('/admin/reports', { params })).data;
  expect(await listReportedIds({ ...params, cursor: nextCursor })).toEqual([olderPostId]);
});

test('a suspended account cannot post', async () => {
  const user = await server.createUser();
  await staff.api.put(`/admin/accounts/${user.id}/suspension`, { isSuspended: true });
  expect((await user.api.post('/posts', { topic: 'general', body: 'Hello' })).data.error.code).toBe(
    'suspended'
  );
});

test('handled feedback leaves the open list', async () => {
  const { data: feedback } = await (
    await server.createUser()
  ).api.post('/feedback', { kind: 'suggestion', rating: 4, text: 'More lessons' });
  await staff.api.patch(`/admin/feedback/${feedback.id}`, { isHandled: true });
  const countItems = async (state: string) =>
    (await staff.api.get('/admin/feedback', { params: { state, q: 'more lessons' } })).data.items
      .length;
  expect([await countItems('open'), await countItems('handled')]).toEqual([0, 1]);
});

test.each(['ship', 'cancel'])('to %s an order notifies the buyer', async action => {
  const { buyer, order } = await createPaidOrder();
  await staff.api.post(`/admin/orders/${order.id}/${action}`, {});
  expect(await listNotifications(buyer)).toMatchObject([{ kind: 'order' }]);
});

test('deleting a product leaves its orders whole', async () => {
  const { buyer, product, order } = await createPaidOrder();
  await staff.api.delete(`/admin/records/products/${product.id}`);
  expect((await buyer.api.get(`/orders/${order.id}`)).data.items).toEqual(order.items);
});

test('an order is found by its number', async () => {
  const { order } = await createPaidOrder();
  expect(
    (await staff.api.get('/admin/orders', { params: { q: `#${order.orderNumber}` } })).data.items
  ).toMatchObject([{ id: order.id }]);
});

test('an announcement reaches the chosen roles once, in their language', async () => {
  const [applicant, caregiver] = [
    await server.createUser({ role: 'rbt_applicant', language: 'es' }),
    await server.createUser(),
  ];
  const announcement = {
    id: crypto.randomUUID(),
    roles: ['rbt_applicant'],
    title: { en: 'Hello', es: 'Hola' },
    body: { en: 'Text' },
  };
  await staff.api.post('/admin/announcements', announcement);
  await staff.api.post('/admin/announcements', announcement);
  expect([await listNotifications(applicant), await listNotifications(caregiver)]).toMatchObject([
    [{ title: 'Hola' }],
    [],
  ]);
});

test('a premium grant lasts until its date', async () => {
  const user = await server.createUser();
  const expiresAt = new Date(Date.now() + 60 * 60 * 1000);
  await staff.api.put(`/admin/accounts/${user.id}/premium`, { expiresAt });
  expect((await user.api.get('/me')).data.isPremium).toBe(true);
  server.setNow(expiresAt);
  expect((await user.api.get('/me')).data.isPremium).toBe(false);
});

test('an account is found by its whole address only', async () => {
  await server.createUser({ authId: 'findable@example.com' });
  const countMatches = async (address: string) =>
    (await staff.api.get('/admin/accounts', { params: { address } })).data.items.length;
  expect([await countMatches('Findable@example.com'), await countMatches('findable')]).toEqual([
    1, 0,
  ]);
});

test("the overview counts a sign-up on the staff member's local date", async () => {
  server.setNow(new Date('2020-06-10T12:00:00Z'));
  const tokyoStaff = await server.createUser({
    isStaff: true,
    timeZone: 'Asia/Tokyo',
    createdAt: '2020-06-08T20:00:00.000Z',
  });
  expect((await tokyoStaff.api.get('/admin/overview')).data.activity.signUps.at(-2)).toEqual({
    date: '2020-06-09',
    count: 1,
  });
});

test('the overview loads in a time zone that PostgreSQL does not know', async () => {
  const sydneyStaff = await server.createUser({ isStaff: true, timeZone: 'AET' });
  expect((await sydneyStaff.api.get('/admin/overview')).status).toBe(200);
});
