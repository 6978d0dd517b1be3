import type { DestinationStream } from 'pino';
import { createChatModel } from './platform/chat-model';
import { createClientAddressResolver } from './platform/client-address';
import type { Config } from './platform/config';
import type { ServerContext } from './platform/context';
import { connectPool, createDatabase } from './platform/database/connection';
import { migrateDatabase } from './platform/database/migrations';
import { createLogger } from './platform/logger';
import { createMediaStore } from './platform/media/store';
import { createLocalRateLimiter, createSharedRateLimiter } from './platform/rate-limits';
import type { ServerServices } from './platform/services';
import { createSocketServer } from './platform/socket/server';

export interface ContextOptions {
  config: Config;
  services: ServerServices;
  getNow?: () => Date;
  logDestination?: DestinationStream;
}

/** Connects to the database and migrates it. */
export async function createContext(options: ContextOptions): Promise<ServerContext> {
  const { config, services, getNow = (): Date => new Date() } = options;
  const logger = createLogger(config.STEADYKIN_LOG_LEVEL, options.logDestination);
  const pool = await connectPool(config.DATABASE_URL, config.STEADYKIN_DATABASE_POOL_SIZE, logger);
  await migrateDatabase(pool, logger);
  return {
    config,
    services,
    logger,
    pool,
    getNow,
    db: createDatabase(pool),
    io: createSocketServer(config, pool, logger),
    media: await createMediaStore(config, getNow),
    chatModel: await createChatModel(config),
    consumeRateLimit: createSharedRateLimiter(pool, config.STEADYKIN_SECRET),
    consumeLocalRateLimit: createLocalRateLimiter(),
    getClientAddress: createClientAddressResolver(config.STEADYKIN_TRUSTED_PROXIES),
  };
}
