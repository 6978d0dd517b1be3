import type { ChatStop, ClientEvents, ServerEvents } from '@steadykin/domain/protocol';
import type { Server, Socket } from 'socket.io';
import type { z } from 'zod';
import type { Caller } from '../caller';
import type { RateLimit } from '../rate-limits';

/** Signals between server processes. Delivery is best effort, so they carry no content. */
interface InterServerEvents {
  'chat:stop': (userId: string, target: ChatStop) => void;
}

interface SocketData {
  token: string;
  /** As of the handshake. Authenticate `token` again where a profile change matters. */
  user: Caller;
}

export type SocketServer = Server<ClientEvents, ServerEvents, InterServerEvents, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, InterServerEvents, SocketData>;

export interface SocketEvent<Payload = unknown> {
  name: keyof ClientEvents;
  payload: z.ZodType<Payload>;
  /** Receives `{error}` when validation or the handler fails. */
  errorEvent: 'chat:error' | 'call:error';
  /** Counted per user in this process. */
  rateLimit: RateLimit;
  handle(socket: ClientSocket, payload: Payload): Promise<void> | void;
}

export function defineSocketEvent<Payload>(event: SocketEvent<Payload>): SocketEvent {
  return event;
}

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}
