import { waitForEvent } from './clients';
import type { TestUser } from './test-server';

/** A connected socket with one new conversation. `events` records everything that it receives. */
export async function openChat(user: Pick<TestUser, 'api' | 'connectSocket'>) {
  const socket = await user.connectSocket();
  const conversationId = (await user.api.post('/conversations', {})).data.id;
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const emitSend = (text: string, fields = {}) =>
    socket.emit('chat:send', { conversationId, text, ...fields });

  return {
    socket,
    conversationId,
    events,
    emitSend,
    /** Sends `text` and resolves to the payload of the next `eventName`. */
    sendMessage(text: string, eventName = 'chat:done') {
      emitSend(text);
      return waitForEvent(socket, eventName);
    },
    listMessages: async () =>
      (await user.api.get(`/conversations/${conversationId}/messages`)).data.items,
  };
}
