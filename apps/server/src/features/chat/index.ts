import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { createActiveReplies } from './active-replies';
import { createChatRoutes } from './routes';
import { createChatSocketEvents } from './socket-events';

const REPLY_DRAIN_TIMEOUT_MS = 8000;

export function createChatFeature(context: ServerContext): ServerFeature {
  const activeReplies = createActiveReplies(context);
  return {
    routes: createChatRoutes(context, activeReplies),
    socketEvents: createChatSocketEvents(context, activeReplies),
    onSocketDisconnect: socket =>
      activeReplies.abortReplies('failed', reply => reply.socketId === socket.id),
    close: () => activeReplies.drainReplies(REPLY_DRAIN_TIMEOUT_MS),
  };
}
