import { randomUUID } from 'node:crypto';
import { DEFAULT_NOTIFICATION_PREFERENCES } from '@steadykin/domain/notifications';
import { describe, expect, test, vi } from 'vitest';
import { waitForEvent } from '../../../../../../test/server/clients';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import {
  raiseBulkNotification,
  raiseNotification,
  SEND_PUSHES_JOB,
  SIGNAL_INBOX_JOB,
  type NotificationEvent,
} from '../raise-notification';

const sendMessage = vi.fn(async (_token: string, _message: object) => 'sent' as const);
const server = useTestServer({ services: { pushSender: { sendMessage } } });

function createEvent(overrides: Partial<NotificationEvent> = {}): NotificationEvent {
  return {
    kind: 'community',
    dedupeKey: randomUUID(),
    path: 'posts/1',
    getText: language => ({ title: `title-${language}`, body: 'private body' }),
    ...overrides,
  };
}

const notifyUser = (user: TestUser, overrides?: Partial<NotificationEvent>) =>
  raiseNotification(server.context, server.db, { ...createEvent(overrides), userId: user.id });
const listInbox = async (user: TestUser) => (await user.api.get('/notifications')).data.items;
const getUnreadCount = async (user: TestUser) =>
  (await user.api.get('/notifications/summary')).data.unreadCount;

describe('raising', () => {
  test.each([
    ['pt-BR', 'title-pt'],
    ['de', 'title-en'],
  ])('a user with language %s gets %s', async (language, title) => {
    const user = await server.createUser({ language });
    await notifyUser(user);
    expect(await listInbox(user)).toMatchObject([{ title, read: false, path: 'posts/1' }]);
  });

  test('concurrent calls with one dedupeKey raise one notification', async () => {
    const user = await server.createUser();
    await Promise.all([1, 2, 3].map(() => notifyUser(user, { dedupeKey: 'comment-1' })));
    expect(await listInbox(user)).toHaveLength(1);
  });

  test('only a muted kind is not raised', async () => {
    const user = await server.createUser();
    const preferences = { ...DEFAULT_NOTIFICATION_PREFERENCES, mutedKinds: ['community'] };
    await user.api.put('/notification-preferences', preferences);
    await notifyUser(user, { kind: 'community' });
    await notifyUser(user, { kind: 'order' });
    expect(await listInbox(user)).toMatchObject([{ kind: 'order' }]);
  });

  test('a transaction that rolls back raises nothing', async () => {
    const user = await server.createUser();
    const result = server.db.transaction(async transaction => {
      await raiseNotification(server.context, transaction, { ...createEvent(), userId: user.id });
      transaction.rollback();
    });
    await expect(result).rejects.toThrow();
    expect(await listInbox(user)).toEqual([]);
  });

  test('a bulk notification reaches onboarded users of the given roles only', async () => {
    const users = await Promise.all([
      server.createUser({ role: 'specialist' }),
      server.createUser({ role: 'caregiver' }),
      server.createUser({ role: 'specialist', termsAcceptedAt: null }),
    ]);
    const event = { ...createEvent({ kind: 'system' }), roles: ['specialist' as const] };
    await raiseBulkNotification(server.context, server.db, event);
    expect(await Promise.all(users.map(getUnreadCount))).toEqual([1, 0, 0]);
  });

  test("the user's socket is signalled", async () => {
    const user = await server.createUser();
    const socket = await user.connectSocket();
    const signal = waitForEvent(socket, 'notifications:changed');
    await notifyUser(user);
    await server.runQueuedJobs(SIGNAL_INBOX_JOB);
    await expect(signal).resolves.toBeUndefined();
    socket.close();
  });
});

describe('inbox', () => {
  test('pages repeat and skip nothing when timestamps are equal', async () => {
    const user = await server.createUser();
    server.setNow(new Date());
    await Promise.all([1, 2, 3].map(() => notifyUser(user)));
    const { data: first } = await user.api.get('/notifications?limit=2');
    const { data: second } = await user.api.get(`/notifications?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items]).toEqual(await listInbox(user));
  });

  test('marking one read lowers the unread count', async () => {
    const user = await server.createUser();
    await Promise.all([1, 2, 3].map(() => notifyUser(user)));
    await user.api.post(`/notifications/${(await listInbox(user))[0].id}/read`);
    expect(await getUnreadCount(user)).toBe(2);
  });

  test("marking all read leaves another user's inbox unread", async () => {
    const users = await Promise.all([server.createUser(), server.createUser()]);
    await Promise.all(users.map(user => notifyUser(user)));
    await users[0].api.post('/notifications/read-all');
    expect(await Promise.all(users.map(getUnreadCount))).toEqual([0, 1]);
  });

  test("another user's notification answers 404", async () => {
    const [owner, other] = await Promise.all([server.createUser(), server.createUser()]);
    await notifyUser(owner);
    const [{ id }] = await listInbox(owner);
    expect((await other.api.post(`/notifications/${id}/read`)).status).toBe(404);
  });

  test('a reminder time outside the day answers 400', async () => {
    const { api } = await server.createUser();
    const preferences = { ...DEFAULT_NOTIFICATION_PREFERENCES, tipMinute: 1440 };
    expect((await api.put('/notification-preferences', preferences)).status).toBe(400);
  });
});

describe('push', () => {
  const NOON_IN_MADRID = '2027-01-11T11:00:00Z';

  async function createPushUser(token: string = randomUUID()) {
    server.setNow(NOON_IN_MADRID);
    const user = await server.createUser({ timeZone: 'Europe/Madrid' });
    await user.api.put('/push-token', { token });
    return { ...user, pushToken: token };
  }

  async function sendPushesTo({ pushToken }: { pushToken: string }) {
    sendMessage.mockClear();
    await Promise.all([server.runJob(SEND_PUSHES_JOB), server.runJob(SEND_PUSHES_JOB)]);
    return sendMessage.mock.calls.filter(([token]) => token === pushToken).map(call => call[1]);
  }

  test('a reply is pushed once, without its private text', async () => {
    const user = await createPushUser();
    await notifyUser(user);
    expect(await sendPushesTo(user)).toMatchObject([
      { title: 'You have a new reply', body: 'Open Steadykin to see it.', path: 'posts/1' },
    ]);
  });

  test('a push waits for the end of quiet hours', async () => {
    const user = await createPushUser();
    server.setNow('2027-01-11T22:00:00Z');
    await notifyUser(user);
    expect(await sendPushesTo(user)).toHaveLength(0);
    server.setNow('2027-01-12T06:00:00Z');
    expect(await sendPushesTo(user)).toHaveLength(1);
  });

  test('a tip is not pushed, because the device schedules it', async () => {
    const user = await createPushUser();
    await notifyUser(user, { kind: 'tip' });
    expect(await sendPushesTo(user)).toEqual([]);
  });

  test('a device gets no push for its previous user', async () => {
    const previousUser = await createPushUser();
    await createPushUser(previousUser.pushToken);
    await notifyUser(previousUser);
    expect(await sendPushesTo(previousUser)).toEqual([]);
  });

  test('a token that the service reports as unregistered is not used again', async () => {
    const user = await createPushUser();
    sendMessage.mockResolvedValueOnce('unregistered' as never);
    await notifyUser(user);
    await sendPushesTo(user);
    await notifyUser(user);
    expect(await sendPushesTo(user)).toEqual([]);
  });
});
