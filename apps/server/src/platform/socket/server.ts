import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import { Server } from 'socket.io';
import { createValidationError } from '../api-error';
import type { Authenticator } from '../caller';
import type { Config } from '../config';
import type { ServerContext } from '../context';
import { toApiError } from '../error-mapping';
import type { ServerFeature } from '../feature';
import { isOriginAllowed } from '../http/origin';
import { assertStorableInput } from '../input-guard';
import type { Logger } from '../logger';
import type { RateLimit } from '../rate-limits';
import {
  getSessionRoom,
  getUserRoom,
  type ClientSocket,
  type SocketEvent,
  type SocketServer,
} from './events';

const MAX_EVENT_BYTES = 256 * 1024;
const CONNECTION_LIMIT: RateLimit = { name: 'socket connections', maxCount: 600, windowSec: 60 };

/** The adapter replaces a lost LISTEN connection without releasing it, which would use up the pool. */
function createAdapterPool(pool: pg.Pool): pg.Pool {
  async function connectClient(): Promise<pg.PoolClient> {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  }
  return { query: pool.query.bind(pool), connect: connectClient } as pg.Pool;
}

export function createSocketServer(config: Config, pool: pg.Pool, logger: Logger): SocketServer {
  return new Server({
    serveClient: false,
    // Long polling would need sticky sessions across processes.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_EVENT_BYTES,
    allowRequest: (request, respond) =>
      respond(null, isOriginAllowed(config, request.headers.origin)),
    adapter: createAdapter(createAdapterPool(pool), {
      errorHandler: (error: Error) => logger.warn({ error }, 'socket adapter failed'),
    }),
  });
}

async function dispatchEvent(
  context: ServerContext,
  socket: ClientSocket,
  event: SocketEvent,
  payload: unknown
): Promise<void> {
  try {
    await context.consumeLocalRateLimit(event.rateLimit, socket.data.user.id);
    assertStorableInput(payload);
    const result = event.payload.safeParse(payload);
    if (!result.success) throw createValidationError(result.error);
    await event.handle(socket, result.data);
  } catch (error) {
    socket.emit(event.errorEvent, { error: toApiError(error, context.logger).toDetail() });
  }
}

export function attachSocketServer(
  context: ServerContext,
  httpServer: HttpServer,
  features: ServerFeature[],
  authenticateToken: Authenticator
): void {
  const events = new Map<unknown, SocketEvent>(
    features.flatMap(feature => feature.socketEvents ?? []).map(event => [event.name, event])
  );

  context.io.use(async (socket, next) => {
    try {
      const token: unknown = socket.handshake.auth.token;
      const user = typeof token === 'string' ? await authenticateToken(token) : undefined;
      if (!user) return next(new Error('unauthorized'));
      await context.consumeLocalRateLimit(CONNECTION_LIMIT, user.id);
      socket.data = { token: token as string, user };
      next();
    } catch (error) {
      next(new Error(toApiError(error, context.logger).code));
    }
  });

  context.io.on('connection', socket => {
    // Engine.IO retains the upgrade request for the life of the connection.
    Object.assign(socket.conn, { request: null });
    void socket.join([
      getUserRoom(socket.data.user.id),
      getSessionRoom(socket.data.user.sessionId),
    ]);
    socket.onAny((name: unknown, payload: unknown) => {
      const event = events.get(name);
      if (event) void dispatchEvent(context, socket, event, payload);
    });
    socket.on('disconnect', () =>
      features.forEach(feature => feature.onSocketDisconnect?.(socket))
    );
  });

  context.io.attach(httpServer);
}
