import type { Message } from '@steadykin/domain/chat';
import type { AppStore, ThunkExtra } from '../../sync/store-types';
import { chatApi } from './endpoints';
import { chunkReceived, crisisReceived, messagesReceived, streamsInterrupted } from './slices';

/** Listens for the whole session, so that leaving a thread mid-reply loses nothing. */
export function startChatListeners({ dispatch }: AppStore, { socket }: ThunkExtra): () => void {
  function finishReply({ message }: { message?: Message }): void {
    if (!message) return;
    dispatch(messagesReceived([message]));
    // A forced fetch also stores the thread for offline reading when no screen shows it.
    void dispatch(
      chatApi.endpoints.listMessages.initiate(message.conversationId, {
        forceRefetch: true,
        subscribe: false,
      })
    );
    dispatch(chatApi.util.invalidateTags(['Conversations', 'MessageQuota']));
  }

  socket.on('chat:start', ({ messages }) => dispatch(messagesReceived(messages)));
  socket.on('chat:chunk', chunk => dispatch(chunkReceived(chunk)));
  socket.on('chat:safety', safety => dispatch(crisisReceived(safety)));
  socket.on('chat:done', finishReply);
  socket.on('chat:error', finishReply);
  socket.on('disconnect', () => dispatch(streamsInterrupted()));
  return () =>
    (['chat:start', 'chat:chunk', 'chat:safety', 'chat:done', 'chat:error'] as const).forEach(
      name => socket.off(name)
    );
}
