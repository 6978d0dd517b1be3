import { expect, test, vi } from 'vitest';
import { openChat } from '../../../../../../test/server/chat-client';
import { waitForEvent } from '../../../../../../test/server/clients';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { createConversation } from '../conversations';
import { insertExchange } from '../exchanges';

const server = useTestServer();

/** Resolves to false when the limit refuses the message. */
async function storeMessage(user, instant: string) {
  const { id: conversationId } = await createConversation(server.db, user.id, {});
  const exchange = await insertExchange(
    { db: server.db, getNow: () => new Date(instant) },
    {
      user,
      isPremium: false,
      question: {
        id: crypto.randomUUID(),
        conversationId,
        text: 'Hi',
        language: 'en',
        crisis: null,
      },
      replyId: crypto.randomUUID(),
    }
  );
  return exchange !== undefined;
}

async function consumeAllowance(
  user: TestUser,
  instant = new Date().toISOString(),
  messageCount = 20
) {
  for (let index = 0; index < messageCount; index++) await storeMessage(user, instant);
}

async function getRemainingCount(user: TestUser, instant?: string) {
  server.setNow(instant);
  return (await user.api.get('/me/message-quota')).data.remainingCount;
}

test('25 concurrent sends store exactly 20 messages', async () => {
  const chat = await openChat(await server.createUser());
  for (let index = 0; index < 25; index++) chat.emitSend('hello');
  await vi.waitFor(
    () => expect(chat.events.filter(event => event.name === 'chat:limit')).toHaveLength(5),
    20_000
  );
  expect((await chat.listMessages()).filter(message => message.sender === 'user')).toHaveLength(20);
});

test('deleting a conversation does not restore the allowance', async () => {
  const user = await server.createUser();
  const chat = await openChat(user);
  await chat.sendMessage('hello');
  await user.api.delete(`/conversations/${chat.conversationId}`);
  expect(await getRemainingCount(user)).toBe(19);
});

test('Retry works at the limit', async () => {
  const user = await server.createUser();
  await consumeAllowance(user, undefined, 19);
  const { socket, conversationId, sendMessage } = await openChat(user);
  await sendMessage('How do I handle meltdowns?', 'chat:chunk');
  socket.emit('chat:stop', { conversationId });
  const { messageId } = await waitForEvent(socket, 'chat:done');
  socket.emit('chat:retry', { conversationId, messageId });
  expect((await waitForEvent(socket, 'chat:done')).message.status).toBe('complete');
});

test('a premium user has no limit', async () => {
  const user = await server.createUser({ isPremium: true });
  await consumeAllowance(user);
  expect((await (await openChat(user)).sendMessage('hello')).message.status).toBe('complete');
});

test('an alert precedes chat:limit', async () => {
  const user = await server.createUser();
  await consumeAllowance(user);
  const chat = await openChat(user);
  await chat.sendMessage('I want to kill myself', 'chat:limit');
  expect(chat.events.map(event => event.name)).toEqual(['chat:safety', 'chat:limit']);
});

test.each([
  ['23-hour', '2027-03-14T05:00:00Z', '2027-03-15T03:59:59Z', '2027-03-15T04:00:00Z'],
  ['25-hour', '2026-11-01T04:00:00Z', '2026-11-02T04:59:59Z', '2026-11-02T05:00:00Z'],
])(
  'the allowance resets at local midnight on a %s day',
  async (_name, dayStart, beforeMidnight, midnight) => {
    const user = await server.createUser({ timeZone: 'America/New_York' });
    await consumeAllowance(user, dayStart);
    const outcomes = [];
    for (const instant of [beforeMidnight, midnight]) {
      outcomes.push(await storeMessage(user, instant));
    }
    expect(outcomes).toEqual([false, true]);
  }
);

test('moving east to a later date gives no extra messages', async () => {
  const user = await server.createUser({ timeZone: 'America/New_York' });
  await consumeAllowance(user, '2027-01-10T18:00:00Z');
  expect(await storeMessage({ ...user, timeZone: 'Asia/Tokyo' }, '2027-01-10T18:01:00Z')).toBe(
    false
  );
});

test("after moving west, the allowance resets at the new zone's midnight", async () => {
  const user = await server.createUser({ timeZone: 'Europe/Paris' });
  await consumeAllowance(user, '2027-01-10T12:00:00Z');
  const movedUser = { ...user, timeZone: 'America/New_York' };
  expect(await storeMessage(movedUser, '2027-01-11T04:59:00Z')).toBe(false);
  expect(await storeMessage(movedUser, '2027-01-11T05:00:00Z')).toBe(true);
});

test('concurrent sends of one id are all acknowledged and count once', async () => {
  const user = await server.createUser();
  const chat = await openChat(user);
  const id = crypto.randomUUID();
  for (let index = 0; index < 3; index++) chat.emitSend('hello', { id });
  await vi.waitFor(
    () => expect(chat.events.filter(event => event.name === 'chat:start')).toHaveLength(3),
    20_000
  );
  expect(await getRemainingCount(user)).toBe(19);
});

test("the id of another user's message is a conflict", async () => {
  const owner = await openChat(await server.createUser());
  const [{ id }] = (await owner.sendMessage('hello', 'chat:start')).messages;
  const stranger = await openChat(await server.createUser());
  stranger.emitSend('hello', { id });
  expect((await waitForEvent(stranger.socket, 'chat:error')).error.code).toBe('id_conflict');
});
