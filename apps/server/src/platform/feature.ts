import type { Hono } from 'hono';
import type { Database } from './database/connection';
import type { Route } from './http/route';
import type { Job } from './jobs';
import type { ClientSocket, SocketEvent } from './socket/events';

/** What a feature contributes to the server. */
export interface ServerFeature {
  routes?: Route[];
  /** Unauthenticated routes outside /api. */
  pages?: Hono;
  socketEvents?: SocketEvent[];
  onSocketDisconnect?(socket: ClientSocket): void;
  jobs?: Job[];
  /** Runs at every start, inside a transaction. */
  seedContent?(transaction: Database): Promise<void>;
  /** Finishes in-flight work before sockets and the database close. */
  close?(): Promise<void>;
}
