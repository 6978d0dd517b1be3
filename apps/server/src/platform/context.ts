import type { ChatModel } from '@steadykin/assistant/model';
import type pg from 'pg';
import type { ClientAddressResolver } from './client-address';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { Logger } from './logger';
import type { MediaStore } from './media/store';
import type { RateLimiter } from './rate-limits';
import type { ServerServices } from './services';
import type { SocketServer } from './socket/events';

export interface ServerContext {
  config: Config;
  services: ServerServices;
  db: Database;
  pool: pg.Pool;
  io: SocketServer;
  media: MediaStore;
  logger: Logger;
  chatModel: ChatModel | undefined;
  consumeRateLimit: RateLimiter;
  consumeLocalRateLimit: RateLimiter;
  getClientAddress: ClientAddressResolver;
  /** The clock for every rule that depends on time. */
  getNow(): Date;
}
