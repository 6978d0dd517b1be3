import { once } from 'node:events';
import {
  createOrderRequest,
  createProduct,
  STORE_ENVIRONMENT,
} from '@steadykin/server/src/features/commerce/__tests__/fixtures';
import { afterAll, expect, test, vi } from 'vitest';
import { openChat } from '../server/chat-client';
import { waitForEvent } from '../server/clients';
import { startScriptedChatServer } from '../server/scripted-chat-server';
import { startServerProcess } from '../server/server-process';
import { createTestServer } from '../server/test-server';

const chatServer = await startScriptedChatServer();
const payments = new Map();
const survivor = await createTestServer({
  environment: STORE_ENVIRONMENT,
  services: { cardProcessor: { findPayment: async orderId => payments.get(orderId) } },
});
const startVictim = () =>
  startServerProcess(survivor.databaseUrl, {
    ...STORE_ENVIRONMENT,
    STEADYKIN_CHAT_URL: chatServer.url,
  });

afterAll(async () => {
  await survivor.close();
  chatServer.close();
});

test('a reply whose server is killed keeps its text and is read as failed', async () => {
  chatServer.script = () => ({ deltas: ['Stay '], ending: 'stall' });
  const [victim, user] = await Promise.all([startVictim(), survivor.createUser()]);
  const chat = await openChat(victim.connectUser(user));
  await chat.sendMessage('hello', 'chat:chunk');
  const getReply = async () =>
    (await user.api.get(`/conversations/${chat.conversationId}/messages`)).data.items[1];
  await vi.waitFor(async () => expect((await getReply()).text).toBe('Stay '), 10_000);
  await victim.stop();
  await vi.waitFor(
    async () => expect(await getReply()).toMatchObject({ text: 'Stay ', status: 'failed' }),
    10_000
  );
});

test('an exam whose server is killed keeps each acknowledged answer', async () => {
  const [victim, user] = await Promise.all([startVictim(), survivor.createUser()]);
  const { api } = victim.connectUser(user);
  const { data: attempt } = await api.post('/exams', { mode: 'mock' });
  for (const index of [0, 1, 2])
    await api.put(`/exams/${attempt.id}/answers/${index}`, { optionIndex: index });
  await victim.stop();
  expect((await user.api.get(`/exams/${attempt.id}`)).data.answers.slice(0, 3)).toEqual([0, 1, 2]);
});

test('an order whose server is killed after the charge becomes paid', async () => {
  const [victim, user] = await Promise.all([startVictim(), survivor.createUser()]);
  const request = createOrderRequest([await createProduct(survivor.db)]);
  const response = victim
    .connectUser(user)
    .api.post('/orders', request)
    .catch(() => undefined);
  const [charge] = await once(victim.child, 'message');
  payments.set(request.id, { ...charge, id: 'payment', status: 'succeeded' });
  await Promise.all([victim.stop(), response]);
  await survivor.runJob('reconcile_pending_orders');
  expect((await user.api.get(`/orders/${request.id}`)).data.state).toBe('paid');
});

test('SIGTERM lets a reply finish and exits with status 0', async () => {
  chatServer.script = () => ({ deltas: ['Stay ', 'calm.'], intervalMs: 700 });
  const [victim, user] = await Promise.all([startVictim(), survivor.createUser()]);
  const chat = await openChat(victim.connectUser(user));
  await chat.sendMessage('How do I handle meltdowns?', 'chat:chunk');
  const [{ message }, status] = await Promise.all([
    waitForEvent(chat.socket, 'chat:done'),
    victim.stop('SIGTERM'),
  ]);
  expect([message.text, status]).toEqual(['Stay calm.', 0]);
});
