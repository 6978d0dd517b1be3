import type { ChatError, ChatStart } from '@steadykin/domain/protocol';
import type { AppSocket } from '../../platform/services';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;

export type ReplyOutcome =
  { status: 'started' | 'limited' } | { status: 'failed'; errorCode: string };

/** Resolves when the server accepts or refuses the event that `emitRequest` sends. */
export function requestReply(
  socket: AppSocket,
  conversationId: string,
  emitRequest: () => void
): Promise<ReplyOutcome> {
  // Socket.IO would queue the event and send it at some later reconnection.
  if (!socket.connected) return Promise.resolve({ status: 'failed', errorCode: 'network' });

  return new Promise(resolve => {
    const onStart = (event: ChatStart): void => {
      if (event.conversationId === conversationId) settleRequest({ status: 'started' });
    };
    const onError = ({ messageId, error }: ChatError): void => {
      // An error with a message id concerns a reply that had already started.
      if (!messageId) settleRequest({ status: 'failed', errorCode: error.code });
    };
    const onLimit = (): void => settleRequest({ status: 'limited' });
    const onConnectionLost = (): void => settleRequest({ status: 'failed', errorCode: 'network' });
    const timer = setTimeout(onConnectionLost, ACKNOWLEDGEMENT_TIMEOUT_MS);

    function settleRequest(outcome: ReplyOutcome): void {
      clearTimeout(timer);
      socket
        .off('chat:start', onStart)
        .off('chat:error', onError)
        .off('chat:limit', onLimit)
        .off('disconnect', onConnectionLost);
      resolve(outcome);
    }

    socket
      .on('chat:start', onStart)
      .on('chat:error', onError)
      .on('chat:limit', onLimit)
      .on('disconnect', onConnectionLost);
    emitRequest();
  });
}
