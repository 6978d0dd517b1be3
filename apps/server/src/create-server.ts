import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createContext, type ContextOptions } from './create-context';
import { createFeatures } from './create-features';
import { createAuthenticator } from './features/account/sessions';
import type { ServerContext } from './platform/context';
import type { ServerFeature } from './platform/feature';
import { createHttpApp } from './platform/http/app';
import { startJobRunner, type Job } from './platform/jobs';
import { acquireLock } from './platform/database/locks';
import { attachSocketServer } from './platform/socket/server';

const DRAIN_TIMEOUT_MS = 10_000;
// Long enough for a 2 GB video upload. The idle timeout ends a request that stalls.
const REQUEST_TIMEOUT_MS = 2 * 60 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
// Longer than a proxy or client keeps an unused connection, so that none is closed as it is reused.
const KEEP_ALIVE_TIMEOUT_MS = 100_000;
const DRAIN_POLL_INTERVAL_MS = 100;

export interface ServerOptions extends ContextOptions {
  createExtraFeatures?: (context: ServerContext) => ServerFeature[];
  /** Defaults to true. When false, jobs stay queued for another process. */
  runsJobs?: boolean;
}

export interface ServerHandle {
  port: number;
  context: ServerContext;
  jobs: Job[];
  /** Stops accepting connections, drains in-flight work and closes the database pool. */
  close(): Promise<void>;
}

async function seedContent(context: ServerContext, features: ServerFeature[]): Promise<void> {
  await context.db.transaction(async transaction => {
    await acquireLock(transaction, 'seed');
    for (const feature of features) await feature.seedContent?.(transaction);
  });
}

export async function createServer(options: ServerOptions): Promise<ServerHandle> {
  const context = await createContext(options);
  const features = [...createFeatures(context), ...(options.createExtraFeatures?.(context) ?? [])];
  await seedContent(context, features);

  const authenticateToken = createAuthenticator(context);
  const httpServer = createHttpServer(
    getRequestListener(createHttpApp(context, features, authenticateToken).fetch)
  );
  httpServer.requestTimeout = REQUEST_TIMEOUT_MS;
  httpServer.timeout = IDLE_SOCKET_TIMEOUT_MS;
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  attachSocketServer(context, httpServer, features, authenticateToken);
  await once(httpServer.listen(context.config.PORT, context.config.HOST), 'listening');

  const jobs = features.flatMap(feature => feature.jobs ?? []);
  const jobRunner =
    options.runsJobs === false
      ? undefined
      : await startJobRunner(context.pool, jobs, context.logger);

  return {
    port: (httpServer.address() as AddressInfo).port,
    context,
    jobs,
    async close() {
      httpServer.close();
      const drainTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
      const idleTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        DRAIN_POLL_INTERVAL_MS
      );
      await Promise.all([jobRunner?.stop(), ...features.map(feature => feature.close?.())]);
      await context.io.close();
      clearTimeout(drainTimer);
      clearInterval(idleTimer);
      await context.pool.end();
    },
  };
}
