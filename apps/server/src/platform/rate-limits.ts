import { createHmac } from 'node:crypto';
import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { ApiError } from './api-error';
import type { Config } from './config';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

/** Counts one use of `limit` by `key`, and throws a 429 once the limit is exceeded. */
export type RateLimiter = (limit: RateLimit, key: string) => Promise<void>;

function createRateLimiter(createStore: (limit: RateLimit) => RateLimiterAbstract): RateLimiter {
  const stores = new Map<string, RateLimiterAbstract>();
  return async (limit, key) => {
    const store = stores.get(limit.name) ?? createStore(limit);
    stores.set(limit.name, store);
    try {
      await store.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retryAfterSec = Math.ceil(error.msBeforeNext / 1000);
      throw new ApiError(
        429,
        'rate_limited',
        `${limit.name} is limited to ${limit.maxCount} per ${limit.windowSec} s; retry in ${retryAfterSec} s`
      );
    }
  };
}

/** Shared by all processes. Keys are hashed because they contain addresses. */
export function createSharedRateLimiter(pool: pg.Pool, secret: string): RateLimiter {
  const consumeLimit = createRateLimiter(
    limit =>
      new RateLimiterPostgres({
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.name,
        points: limit.maxCount,
        duration: limit.windowSec,
      })
  );
  return (limit, key) =>
    consumeLimit(limit, createHmac('sha256', secret).update(key).digest('base64url'));
}

/** Per process and free of database round trips: for flood protection, not for product rules. */
export function createLocalRateLimiter(): RateLimiter {
  return createRateLimiter(
    limit => new RateLimiterMemory({ points: limit.maxCount, duration: limit.windowSec })
  );
}

export function getRequestFloodLimit(config: Config): RateLimit {
  return { name: 'requests', maxCount: config.STEADYKIN_REQUESTS_PER_MINUTE, windowSec: 60 };
}
