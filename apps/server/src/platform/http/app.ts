import { sql } from 'drizzle-orm';
import helmet from 'helmet';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { ApiError } from '../api-error';
import type { Authenticator } from '../caller';
import type { ServerContext } from '../context';
import { toApiError } from '../error-mapping';
import type { ServerFeature } from '../feature';
import { createMediaRoutes } from '../media/routes';
import { getRequestFloodLimit } from '../rate-limits';
import { getCapabilities } from '../services';
import { SERVER_VERSION } from '../version';
import { createApi } from './api';
import { isOriginAllowed } from './origin';
import type { HttpEnvironment } from './route';

// Writes to the Node response, which costs far less than changing a Fetch `Response` afterwards.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      styleSrc: ["'unsafe-inline'"],
      frameAncestors: ["'none'"],
    },
  },
  // Signed media URLs are embedded by the allowed origins.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
});

export function createHttpApp(
  context: ServerContext,
  features: ServerFeature[],
  authenticateToken: Authenticator
): Hono<HttpEnvironment> {
  const app = new Hono<HttpEnvironment>();
  const allowedOrigins = context.config.STEADYKIN_ALLOWED_ORIGINS;

  app.use((http, next) => {
    setSecurityHeaders(http.env.incoming, http.env.outgoing, () => undefined);
    return next();
  });
  if (allowedOrigins.length > 0) app.use(cors({ origin: allowedOrigins, maxAge: 600 }));
  app.use('/api/*', async (http, next) => {
    if (!isOriginAllowed(context.config, http.req.header('Origin'))) {
      throw new ApiError(403, 'forbidden', 'The Origin header is not in STEADYKIN_ALLOWED_ORIGINS');
    }
    // Keeps private responses out of proxies and the phone's HTTP cache.
    http.env.outgoing.setHeader('Cache-Control', 'no-store');
    await next();
  });

  app.get('/version', http => http.json({ name: 'steadykin', version: SERVER_VERSION }));
  app.get('/health', async http => {
    const isDatabaseUp = await context.db.execute(sql`select 1`).then(
      () => true,
      () => false
    );
    const capabilities = getCapabilities(context);
    return http.json(
      { status: isDatabaseUp ? 'ok' : 'database_unavailable', capabilities },
      isDatabaseUp ? 200 : 503
    );
  });
  app.route(
    '/api',
    createApi(
      context,
      features.flatMap(feature => feature.routes ?? []),
      authenticateToken
    )
  );
  // Applies to every path that no route above has answered.
  app.use(async (http, next) => {
    await context.consumeLocalRateLimit(
      getRequestFloodLimit(context.config),
      context.getClientAddress(http.env.incoming)
    );
    await next();
  });
  app.route('/', createMediaRoutes(context.media));
  for (const { pages } of features) {
    if (pages) app.route('/', pages);
  }

  app.notFound(http =>
    http.json(
      { error: { code: 'not_found', message: `No ${http.req.method} route has this path` } },
      404
    )
  );
  app.onError((error, http) => {
    const apiError = toApiError(error, context.logger);
    return http.json({ error: apiError.toDetail() }, apiError.status);
  });
  return app;
}
