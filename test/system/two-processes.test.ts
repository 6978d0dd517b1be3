import {
  raiseNotification,
  SIGNAL_INBOX_JOB,
} from '@steadykin/server/src/features/notifications/raise-notification';
import pg from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { openChat } from '../server/chat-client';
import { createApiClient, waitForEvent } from '../server/clients';
import { startScriptedChatServer } from '../server/scripted-chat-server';
import { startServerProcess } from '../server/server-process';
import { createTestServer } from '../server/test-server';

const chatServer = await startScriptedChatServer();
const first = await createTestServer();
const second = await startServerProcess(first.databaseUrl, { STEADYKIN_CHAT_URL: chatServer.url });

afterAll(async () => {
  await second.stop();
  await first.close();
  chatServer.close();
});

test('the daily message limit is shared', async () => {
  const user = await first.createUser();
  const chats = await Promise.all([openChat(user), openChat(second.connectUser(user))]);
  for (let index = 0; index < 24; index++) chats[index % 2].emitSend('hello');
  const countEvents = name =>
    chats.flatMap(chat => chat.events).filter(event => event.name === name).length;
  await vi.waitFor(
    () => expect([countEvents('chat:start'), countEvents('chat:limit')]).toEqual([20, 4]),
    30_000
  );
});

test('the sign-in code limit is shared', async () => {
  const request = { provider: 'email', address: 'limit@example.com' };
  for (let index = 0; index < 5; index++) await first.anonymousApi.post('/auth/code', request);
  expect((await createApiClient(second.url).post('/auth/code', request)).status).toBe(429);
});

test('Stop reaches a reply that the other process streams', async () => {
  chatServer.script = () => ({ deltas: ['Stay '], ending: 'stall' });
  const user = await first.createUser();
  const chat = await openChat(second.connectUser(user));
  await chat.sendMessage('hello', 'chat:chunk');
  (await user.connectSocket()).emit('chat:stop', { conversationId: chat.conversationId });
  expect((await waitForEvent(chat.socket, 'chat:done')).message.status).toBe('stopped');
});

test('signing out closes a socket on the other process', async () => {
  const user = await first.createUser();
  const disconnection = waitForEvent(await second.connectUser(user).connectSocket(), 'disconnect');
  await user.api.post('/auth/sign-out');
  expect(await disconnection).toBe('io server disconnect');
});

test('a notification reaches a socket on the other process', async () => {
  const user = await first.createUser();
  const change = waitForEvent(
    await second.connectUser(user).connectSocket(),
    'notifications:changed'
  );
  await raiseNotification(first.context, first.db, {
    userId: user.id,
    kind: 'system',
    dedupeKey: 'test',
    getText: () => ({ title: 'Title', body: 'Body' }),
  });
  await first.runQueuedJobs(SIGNAL_INBOX_JOB);
  await expect(change).resolves.toBeUndefined();
});

test('two processes that start at once on an empty database seed it once', async () => {
  const database = await createTemporaryDatabase();
  const processes = await Promise.all([
    startServerProcess(database.url),
    startServerProcess(database.url),
  ]);
  const client = await new pg.Client(database.url).connect();
  onTestFinished(async () => {
    await Promise.all([client.end(), ...processes.map(serverProcess => serverProcess.stop())]);
    await database.drop();
  });
  const statement =
    'select (select count(*) from tips) as tips, (select count(*) from questions) as questions';
  expect((await client.query(statement)).rows).toEqual(
    (await first.context.pool.query(statement)).rows
  );
}, 120_000);
