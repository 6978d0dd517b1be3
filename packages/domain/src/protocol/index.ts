import type { CallClientEvents, CallServerEvents } from './call-events';
import type { ChatClientEvents, ChatServerEvents } from './chat-events';

export * from './call-events';
export * from './chat-events';

export interface ClientEvents extends ChatClientEvents, CallClientEvents {}

export interface ServerEvents extends ChatServerEvents, CallServerEvents {
  /** The user's inbox changed; the client refetches it. */
  'notifications:changed': () => void;
}
