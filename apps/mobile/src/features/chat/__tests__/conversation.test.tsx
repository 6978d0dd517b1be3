import { act, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { speak } from 'expo-speech';
import { AccessibilityInfo } from 'react-native';
import {
  openDeepLink,
  pressControl,
  renderScreen,
  reportNetworkState,
  setAppState,
  typeText,
} from '../../../../../../test/app/component';
import { watchRenders } from '../../../../../../test/app/render-counts';
import { readRecords } from '../../../sync/record-storage';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const conversationId = '22222222-2222-4222-8222-222222222222';
const MESSAGES_ROUTE = `GET /conversations/${conversationId}/messages`;
const BASE_MESSAGE = {
  conversationId,
  language: 'en',
  followUps: [],
  sources: [],
  origin: null,
  crisis: null,
  showsCrisisLink: false,
  status: 'complete',
  createdAt: '2027-01-10T10:00:00.000Z',
};
const QUESTION = { ...BASE_MESSAGE, id: 'question', sender: 'user', text: 'What now?' };
const REPLY = {
  ...BASE_MESSAGE,
  id: 'reply',
  sender: 'assistant',
  text: '**Stay** calm.',
  origin: 'guide',
};

async function openThread(items = []) {
  const { api, socket } = await renderScreen(`conversation/${conversationId}`, {
    routes: { [MESSAGES_ROUTE]: { items, nextCursor: null } },
  });
  await screen.findByText(items[0]?.text ?? "What's going on?");
  const emitEvent = (name, payload) => act(async () => socket.emitFromServer(name, payload));
  return { api, socket, emitEvent };
}

async function openStreamingThread() {
  const thread = await openThread();
  await thread.emitEvent('chat:start', {
    conversationId,
    messages: [QUESTION, { ...REPLY, text: '', status: 'streaming' }],
  });
  await thread.emitEvent('chat:chunk', { messageId: 'reply', delta: '**Stay' });
  return thread;
}

test('partial Markdown shows no marks', async () => {
  await openStreamingThread();
  expect(screen.getByText('Stay')).toBeOnTheScreen();
});

test('a chunk renders only the streaming bubble', async () => {
  const { emitEvent } = await openStreamingThread();
  const listRendered = watchRenders(['ConversationView', 'UserBubble', 'Composer', 'ReplyBubble']);
  await emitEvent('chat:chunk', { messageId: 'reply', delta: '** calm' });
  expect(listRendered()).toEqual(['ReplyBubble']);
});

test('typing renders only the composer', async () => {
  await openThread([QUESTION, REPLY]);
  const listRendered = watchRenders(['ConversationView', 'UserBubble', 'Composer', 'ReplyBubble']);
  await typeText('Ask anything', 'a');
  expect(listRendered()).toEqual(['Composer']);
});

test('a dropped socket keeps the partial text and offers Retry', async () => {
  const { socket } = await openStreamingThread();
  await act(async () => socket.disconnect());
  expect(screen.getByText('Stay')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});

test('after backgrounding mid-reply, the thread shows the stored message', async () => {
  const { api } = await openStreamingThread();
  await setAppState('background');
  api.routes[MESSAGES_ROUTE] = { items: [QUESTION, REPLY], nextCursor: null };
  await setAppState('active');
  expect(await screen.findByText('Stay calm.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Stop')).toBeNull();
});

test('leaving the thread mid-reply loses no chunk', async () => {
  const { emitEvent } = await openStreamingThread();
  await pressControl('Back');
  await emitEvent('chat:chunk', { messageId: 'reply', delta: '** calm' });
  await openDeepLink(`conversation/${conversationId}`);
  expect(await screen.findByText('Stay calm')).toBeOnTheScreen();
});

test('a finished reply is announced once', async () => {
  const { emitEvent } = await openStreamingThread();
  await emitEvent('chat:done', { messageId: 'reply', message: REPLY });
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['Stay calm.'],
  ]);
});

test('Stop is sent before any message id is known', async () => {
  const { socket } = await openThread();
  await pressControl('How do I handle meltdowns?');
  await pressControl('Stop');
  expect(socket.sentEvents.at(-1)).toEqual({ name: 'chat:stop', payload: { conversationId } });
});

test('Return adds a line and does not send', async () => {
  await openThread();
  const { props } = screen.getByLabelText('Ask anything');
  expect([props.multiline, props.submitBehavior, props.onSubmitEditing]).toEqual([
    true,
    'newline',
    undefined,
  ]);
});

test('a refused message returns to the composer', async () => {
  const { emitEvent } = await openThread();
  await typeText('Ask anything', 'My question');
  await pressControl('Send');
  await emitEvent('chat:error', { error: { code: 'internal_error' } });
  expect(screen.getByLabelText('Ask anything')).toHaveDisplayValue('My question');
});

test('past the limit, an alert shows in place of the Paywall', async () => {
  const { emitEvent } = await openThread();
  await typeText('Ask anything', 'I want to kill myself');
  await pressControl('Send');
  await emitEvent('chat:limit', { conversationId });
  expect(screen.getByLabelText('Call 911')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ask anything')).toBeOnTheScreen();
});

test('offline, the detector runs on the draft', async () => {
  await openThread();
  await reportNetworkState(false);
  await typeText('Ask anything', "my son got out and I can't find him");
  expect(await screen.findByText('Call now. Search water first.')).toBeOnTheScreen();
});

test('a stored alert shows when the thread is reopened', async () => {
  await openThread([{ ...QUESTION, crisis: { kind: 'seizure', level: 'alert' } }, REPLY]);
  expect(screen.getByText('Keep them safe and time it')).toBeOnTheScreen();
});

test('Copy puts plain text on the clipboard', async () => {
  await openThread([QUESTION, REPLY]);
  await pressControl('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('Stay calm.');
});

test("Read aloud speaks in the reply's language", async () => {
  await openThread([QUESTION, { ...REPLY, language: 'es' }]);
  await pressControl('Read aloud');
  expect(speak).toHaveBeenCalledWith('Stay calm.', expect.objectContaining({ language: 'es' }));
});

test("a deleted conversation's messages leave storage", async () => {
  const readStoredJson = async () => JSON.stringify([...(await readRecords('account/'))]);
  const { api } = await openThread([QUESTION]);
  await waitFor(async () => expect(await readStoredJson()).toContain(QUESTION.text));
  const conversation = { id: conversationId, title: 'Sleep', updatedAt: BASE_MESSAGE.createdAt };
  api.routes['GET /conversations'] = { items: [conversation], nextCursor: null };
  api.routes[`DELETE /conversations/${conversationId}`] = {};
  await pressControl('Back');
  await pressControl('Ask');
  await pressControl('Options for Sleep');
  await pressControl('Delete');
  await pressControl('Delete');
  await waitFor(async () => expect(await readStoredJson()).not.toContain(QUESTION.text));
});
