import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { CallRegistry } from './call-registry';
import { createCallRoutes } from './routes';
import { createCallSocketEvents } from './socket-events';

export function createVoiceCallFeature(context: ServerContext): ServerFeature {
  const registry = new CallRegistry(context);
  return {
    routes: createCallRoutes(context),
    socketEvents: createCallSocketEvents(registry),
    onSocketDisconnect: socket => void registry.endCall(socket),
    close: () => registry.close(),
  };
}
