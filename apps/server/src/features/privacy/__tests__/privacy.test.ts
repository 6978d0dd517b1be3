import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { FakeCardProcessor } from '../../../../../../dev/server/commerce/fake-card-processor';
import { waitForEvent } from '../../../../../../test/server/clients';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { getSingleRow } from '../../../platform/database/connection';
import { conversations, messages } from '../../chat/tables';
import {
  createOrderRequest,
  createProduct,
  getStock,
  STORE_ENVIRONMENT,
} from '../../commerce/__tests__/fixtures';
import { shipOrder } from '../../commerce/order-lifecycle';
import { orders } from '../../commerce/tables';
import { posts } from '../../community/tables';
import { blocks } from '../../moderation/tables';

const DAY_MS = 86_400_000;
const server = useTestServer({
  environment: STORE_ENVIRONMENT,
  services: { cardProcessor: new FakeCardProcessor() },
});

async function insertMessages(userId: string, texts: string[]): Promise<void> {
  const { id: conversationId } = getSingleRow(
    await server.db.insert(conversations).values({ userId }).returning()
  );
  await server.db.insert(messages).values(
    texts.map(text => ({
      conversationId,
      text,
      sender: 'user' as const,
      status: 'complete' as const,
    }))
  );
}

async function createPost({ api }: TestUser, body = 'A quiet morning helped us'): Promise<string> {
  return (await api.post('/posts', { topic: 'general', body })).data.id;
}

async function attachPhoto(postId: string): Promise<string> {
  const imageKey = await server.context.media.saveFile(Buffer.from('photo'), 'jpg');
  await server.db.update(posts).set({ imageKey }).where(eq(posts.id, postId));
  return server.context.media.getFilePath(imageKey);
}

async function placeOrder({ api }: TestUser, paymentToken: string) {
  const product = await createProduct(server.db);
  const orderId: string = (
    await api.post('/orders', createOrderRequest([product], { paymentToken }))
  ).data.id;
  return {
    orderId,
    product,
    getRow: async () =>
      getSingleRow(await server.db.select().from(orders).where(eq(orders.id, orderId))),
  };
}

/** Stores `text` in a child profile, a journal entry, a visual schedule and a safety sheet. */
async function createFamilyRecords({ api }: TestUser, text: string): Promise<void> {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const photoDataUri = `data:image/png;base64,${png.toString('base64')}`;
  const step = { id: randomUUID(), label: 'Shoes on', symbol: 'shoes', photoId: randomUUID() };
  const { data: child } = await api.post('/child-profiles', { nickname: text });
  await api.post(`/child-profiles/${child.id}/journal-entries`, { kind: 'win', note: text });
  await api.put(`/child-profiles/${child.id}/safety-sheet`, { fullName: text, photoDataUri });
  await api.put(`/visual-schedules/${randomUUID()}`, {
    title: text,
    kind: 'sequence',
    steps: [step],
    photos: { [step.photoId]: photoDataUri },
  });
}

async function listTablesContaining(text: string): Promise<string[]> {
  const { rows } = await server.db.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`
  );
  const matches: string[] = [];
  for (const { name } of rows) {
    const { rowCount } = await server.db.execute(
      sql`select from ${sql.identifier(name)} source where strpos(source::text, ${text}) > 0 limit 1`
    );
    if (rowCount) matches.push(name);
  }
  return matches;
}

describe('the export', () => {
  test('holds every message of an account larger than one batch', async () => {
    const { id, api } = await server.createUser();
    await insertMessages(
      id,
      Array.from({ length: 1000 }, (_, index) => `Message "${index}"`)
    );
    expect((await api.get('/me/export')).data.messages).toHaveLength(1000);
  });

  test("holds no other user's rows", async () => {
    const [user, other] = [await server.createUser(), await server.createUser()];
    const postId = await createPost(user);
    expect(
      (await other.api.post(`/posts/${postId}/comments`, { body: 'Thank you' })).status
    ).toBeLessThan(300);
    await server.db.insert(blocks).values({ userId: other.id, blockedUserId: user.id });
    await insertMessages(other.id, ['Private']);
    await createFamilyRecords(other, 'Private');
    const { data } = await user.api.get('/me/export');
    expect(data).toMatchObject({
      users: [{ authId: user.authId }],
      posts: [{ id: postId }],
      comments: [],
      blocks: [],
      messages: [],
      journalEntries: [],
      safetySheets: [],
      visualSchedules: [],
    });
  });

  test('holds the journal, visual schedules and safety sheets, with their photos', async () => {
    const user = await server.createUser();
    await createFamilyRecords(user, 'Mia');
    const expectedPhoto = expect.stringMatching(/^data:image\/jpeg;base64,/);
    const { data } = await user.api.get('/me/export');
    expect(data).toMatchObject({
      childProfiles: [{ nickname: 'Mia' }],
      journalEntries: [{ note: 'Mia' }],
      safetySheets: [{ fullName: 'Mia', photoDataUri: expectedPhoto }],
      visualSchedules: [{ title: 'Mia' }],
    });
    expect(Object.values(data.visualSchedules[0].photos)).toEqual([expectedPhoto]);
  });

  test('holds no credential', async () => {
    const { api } = await server.createUser();
    expect((await api.get('/me/export')).data.sessions[0]).not.toHaveProperty('tokenHash');
  });

  test('links to each photo', async () => {
    const user = await server.createUser();
    await attachPhoto(await createPost(user));
    const { imageUrl } = (await user.api.get('/me/export')).data.posts[0];
    expect(await (await fetch(imageUrl)).text()).toBe('photo');
  });

  test('leaves no file on the server', async () => {
    await (await server.createUser()).api.get('/me/export');
    expect(
      (await readdir(server.context.media.directory)).filter(name => name.endsWith('.json'))
    ).toEqual([]);
  });
});

describe('deleting the account', () => {
  test('leaves its id, address and private text in no table', async () => {
    const user = await server.createUser();
    const privateText = randomUUID().slice(0, 18);
    await insertMessages(user.id, [privateText]);
    await createFamilyRecords(user, privateText);
    await user.api.post('/feedback', { kind: 'contact', text: privateText });
    await server.anonymousApi.post('/auth/code', { provider: 'email', address: user.authId });
    await createPost(user);
    await placeOrder(user, 'tok_succeeds');
    expect((await listTablesContaining(privateText)).sort()).toEqual([
      'child_profiles',
      'feedback',
      'journal_entries',
      'messages',
      'safety_sheets',
      'visual_schedules',
    ]);

    expect((await user.api.delete('/me')).status).toBe(204);
    for (const text of [user.id, user.authId, privateText])
      expect(await listTablesContaining(text)).toEqual([]);
  });

  test('closes its sockets and invalidates its token', async () => {
    const user = await server.createUser();
    const disconnection = waitForEvent(await user.connectSocket(), 'disconnect');
    await user.api.delete('/me');
    expect(await disconnection).toBe('io server disconnect');
    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('changes the status that a device without a token reads', async () => {
    const user = await server.createUser();
    const readStatus = async () =>
      (await server.anonymousApi.get(`/accounts/${user.id}/status`)).data;
    expect(await readStatus()).toEqual({ isDeleted: false });
    await user.api.delete('/me');
    expect(await readStatus()).toEqual({ isDeleted: true });
  });

  test('is not reported for an account that the database merely lacks', async () => {
    const { data } = await server.anonymousApi.get(`/accounts/${randomUUID()}/status`);
    expect(data).toEqual({ isDeleted: false });
  });

  test('anonymizes posts by default', async () => {
    const user = await server.createUser();
    const postId = await createPost(user, 'Kept text');
    await user.api.delete('/me');
    expect(await server.db.select().from(posts).where(eq(posts.id, postId))).toMatchObject([
      { authorId: null, body: 'Kept text' },
    ]);
  });

  test('erases posts on request', async () => {
    const user = await server.createUser();
    const body = `Erased ${randomUUID()}`;
    await createPost(user, body);
    await user.api.delete('/me', { params: { posts: 'delete' } });
    expect(await listTablesContaining(body)).toEqual([]);
  });

  test('deletes its photos', async () => {
    const user = await server.createUser();
    const photoPath = await attachPhoto(await createPost(user));
    await user.api.delete('/me');
    expect(existsSync(photoPath)).toBe(false);
  });

  test('cancels a pending order, releasing its stock and erasing its address', async () => {
    const user = await server.createUser();
    const { product, getRow } = await placeOrder(user, 'tok_never_confirms');
    await user.api.delete('/me');
    expect(await getRow()).toMatchObject({
      state: 'cancelled',
      userId: null,
      shippingAddressText: null,
    });
    expect(await getStock(server.db, product.id)).toBe(product.stock);
  });

  test("keeps a paid order's address only until it ships", async () => {
    const user = await server.createUser();
    const { orderId, getRow } = await placeOrder(user, 'tok_succeeds');
    await user.api.delete('/me');
    expect((await getRow()).shippingAddressText).toContain('12 Oak Street');
    await shipOrder(server.context, orderId);
    expect(await getRow()).toMatchObject({ shippingAddressText: null, totalMinor: 1495 });
  });
});

describe('the orphaned media job', () => {
  async function createOrphan(): Promise<string> {
    const { media } = server.context;
    return media.getFilePath(await media.saveFile(Buffer.from('orphan'), 'jpg'));
  }

  test('deletes an old file only if no record refers to it', async () => {
    const paths = [
      await createOrphan(),
      await attachPhoto(await createPost(await server.createUser())),
    ];
    server.setNow(new Date(Date.now() + 2 * DAY_MS));
    await server.runJob('delete_orphaned_media');
    expect(paths.map(existsSync)).toEqual([false, true]);
  });

  test('keeps a recent upload', async () => {
    const path = await createOrphan();
    await server.runJob('delete_orphaned_media');
    expect(existsSync(path)).toBe(true);
  });
});
