import { describe, expect, test } from 'vitest';
import { openChat } from '../../../../../../test/server/chat-client';
import { waitForEvent } from '../../../../../../test/server/clients';
import { useTestServer } from '../../../../../../test/server/test-server';
import { findQuotedQuestion } from '../exam-question-search';

const server = useTestServer();
const MELTDOWN_QUESTION = 'How do I handle meltdowns?';
const openNewChat = async (fields = {}) => openChat(await server.createUser(fields));

describe.concurrent('with no chat model', () => {
  test('the chunks add up to the stored reply', async () => {
    const chat = await openNewChat();
    await chat.sendMessage(MELTDOWN_QUESTION);
    const deltas = chat.events
      .filter(event => event.name === 'chat:chunk')
      .map(event => event.payload.delta);
    expect(deltas.length).toBeGreaterThan(50);
    expect((await chat.listMessages())[1]).toMatchObject({
      text: deltas.join(''),
      status: 'complete',
      origin: 'guide',
    });
  });

  test('the reply cites the matching guide', async () => {
    const { sources } = await (await openNewChat()).sendMessage(MELTDOWN_QUESTION);
    expect(sources).toEqual([{ id: expect.any(String), title: 'During a meltdown' }]);
  });

  test('a follow-up leads to the guide that it names', async () => {
    const chat = await openNewChat();
    const { followUps } = await chat.sendMessage(MELTDOWN_QUESTION);
    expect((await chat.sendMessage(followUps[1])).sources[0].title).toBe('After a meltdown');
  });

  test('the reply is in the language of the message, not of the profile', async () => {
    const { message } = await (
      await openNewChat({ language: 'en' })
    ).sendMessage('mi hijo no quiere dormir por la noche');
    expect(message.language).toBe('es');
  });

  test('a language with no guides is named as such', async () => {
    const { message } = await (
      await openNewChat()
    ).sendMessage('Mein Sohn schläft nachts überhaupt nicht mehr durch');
    expect(message.text).toContain('no guides in that language');
  });

  test('an exam term is answered from the flashcards', async () => {
    const { message } = await (await openNewChat()).sendMessage('what is momentary time sampling');
    expect(message.text).toContain('study cards');
  });

  test.each(['😭😭😭', 'a'.repeat(2000), 'help mi hijo 不睡觉 please'])(
    'unusual input %# gets three follow-ups',
    async text => {
      expect((await (await openNewChat()).sendMessage(text)).followUps).toHaveLength(3);
    }
  );

  test('the first message titles the conversation', async () => {
    const user = await server.createUser();
    await (await openChat(user)).sendMessage('hello');
    expect((await user.api.get('/conversations')).data.items[0].title).toBe('hello');
  });

  test('an alert arrives before the reply', async () => {
    const chat = await openNewChat();
    await chat.sendMessage('my son swallowed a button battery');
    expect(chat.events[0]).toMatchObject({
      name: 'chat:safety',
      payload: { kind: 'poisoning', level: 'alert' },
    });
  });

  test('an alert is stored with its message', async () => {
    const chat = await openNewChat();
    await chat.sendMessage('my son swallowed a button battery');
    expect((await chat.listMessages())[0].crisis).toEqual({ kind: 'poisoning', level: 'alert' });
  });
});

describe.concurrent('a bad chat:send', () => {
  test.each([[null], ['text'], [{ text: 'no conversation' }]])(
    'with payload %j gets an error',
    async payload => {
      const { socket } = await openNewChat();
      socket.emit('chat:send', payload);
      expect((await waitForEvent(socket, 'chat:error')).error.code).toBe('invalid_request');
    }
  );

  test.each(['  ', 'a'.repeat(2001), 'a\0b'])('with invalid text %# stores nothing', async text => {
    const chat = await openNewChat();
    await chat.sendMessage(text, 'chat:error');
    expect(await chat.listMessages()).toEqual([]);
  });

  test("to another user's conversation is not found", async () => {
    const [owner, stranger] = await Promise.all([openNewChat(), openNewChat()]);
    stranger.emitSend('hello', { conversationId: owner.conversationId });
    expect((await waitForEvent(stranger.socket, 'chat:error')).error.code).toBe('not_found');
  });

  test('that repeats a stored id stores nothing more', async () => {
    const chat = await openNewChat();
    const id = crypto.randomUUID();
    chat.emitSend('hello', { id });
    await waitForEvent(chat.socket, 'chat:done');
    chat.emitSend('hello', { id });
    await waitForEvent(chat.socket, 'chat:start');
    expect(await chat.listMessages()).toHaveLength(2);
  });
});

describe.concurrent('a quoted exam question', () => {
  async function findFirstQuestion(mode: string) {
    const user = await server.createUser({ isPremium: true });
    const attempt = (await user.api.post('/exams', { mode })).data;
    await user.api.put(`/exams/${attempt.id}/answers/0`, { optionIndex: 0 });
    const { stem, options } = attempt.questions[0];
    const optionLines = options.map((option, index) => `${'ABCD'[index]}. ${option}`);
    const draft = ['Help me understand this RBT exam question:', stem, ...optionLines].join('\n');
    return findQuotedQuestion(server.db, user.id, draft);
  }

  test('is found once it is answered in practice', async () => {
    expect((await findFirstQuestion('practice')).optionExplanations).toHaveLength(4);
  });

  test('is not found during a mock exam', async () => {
    expect(await findFirstQuestion('mock')).toBeUndefined();
  });
});
