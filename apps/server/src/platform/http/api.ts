import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { errorResponseSchema } from '@steadykin/domain';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { z } from 'zod';
import { ApiError, createValidationError } from '../api-error';
import type { Authenticator, Caller } from '../caller';
import type { ServerContext } from '../context';
import { assertStorableInput } from '../input-guard';
import { getRequestFloodLimit } from '../rate-limits';
import { SERVER_VERSION } from '../version';
import type { HttpEnvironment, Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

type ValidatedInput = Record<string, unknown>;

async function authenticateRequest(
  http: Context,
  authenticateToken: Authenticator
): Promise<Caller | undefined> {
  const token = http.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  return token ? authenticateToken(token) : undefined;
}

function assertAccess(route: Route, user: Caller | undefined): void {
  if (route.access === 'public') return;
  if (!user)
    throw new ApiError(401, 'unauthorized', 'The bearer token is missing, unknown or expired');
  if (route.access === 'staff' && !user.isStaff) {
    throw new ApiError(403, 'forbidden', `${route.path} requires a staff account`);
  }
}

function createAccessGuard(
  context: ServerContext,
  route: Route,
  authenticateToken: Authenticator
): MiddlewareHandler<HttpEnvironment> {
  return async (http, next) => {
    const user =
      route.access === 'public' ? undefined : await authenticateRequest(http, authenticateToken);
    const callerKey = user?.id ?? context.getClientAddress(http.env.incoming);
    await context.consumeLocalRateLimit(getRequestFloodLimit(context.config), callerKey);
    assertAccess(route, user);
    if (route.rateLimit) await context.consumeRateLimit(route.rateLimit, callerKey);
    if (route.params || route.query) assertStorableInput([http.req.param(), http.req.query()]);
    http.set('user', user);
    await next();
  };
}

function createBodyLimit(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError: http => {
      // The rest of the body is never read, so the connection cannot be reused.
      http.header('Connection', 'close');
      throw new ApiError(413, 'too_large', `The request body must be at most ${maxSize} bytes`);
    },
  });
}

/** Without a declared length, `bodyLimit` would hold the whole body in memory to measure it. */
const requireContentLength: MiddlewareHandler = async (http, next) => {
  if (!http.req.header('Content-Length'))
    throw new ApiError(411, 'invalid_request', 'The Content-Length header is required');
  await next();
};

const guardJsonBody: MiddlewareHandler = async (http, next) => {
  const text = await http.req.text();
  if (text) {
    const body: unknown = await http.req.json().catch(() => {
      throw new ApiError(400, 'invalid_request', 'The request body must be valid JSON');
    });
    assertStorableInput(body);
  }
  await next();
};

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, params, query, body, response } = route;
  return {
    method,
    path,
    summary,
    'x-access': route.access,
    security: route.access === 'public' ? [] : [{ bearerToken: [] }],
    request: {
      params,
      query,
      body: body && { required: true, content: { 'application/json': { schema: body } } },
    },
    responses: {
      ...(response
        ? {
            [route.status ?? 200]: {
              description: 'Success',
              content: { 'application/json': { schema: response } },
            },
          }
        : { 204: { description: 'Success' } }),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

function createRequestHandler(
  context: ServerContext,
  route: Route
): (http: Context<HttpEnvironment>) => Promise<Response> {
  let compiledResponseSchema: z.ZodType | undefined;
  return async http => {
    const getValidated = (target: 'param' | 'query' | 'json'): ValidatedInput =>
      http.req.valid(target as never);
    const result = await route.handle({
      user: http.get('user'),
      params: getValidated('param'),
      query: getValidated('query'),
      body: getValidated('json'),
      getClientAddress: () => context.getClientAddress(http.env.incoming),
      http,
    });
    if (result instanceof Response) return result;
    if (!route.response) return http.body(null, 204);
    compiledResponseSchema ??= z.compile(route.response);
    return http.json(compiledResponseSchema.parse(result), route.status ?? 200);
  };
}

export function createApi(
  context: ServerContext,
  routes: Route[],
  authenticateToken: Authenticator
): OpenAPIHono<HttpEnvironment> {
  const api = new OpenAPIHono<HttpEnvironment>({
    defaultHook: result => {
      if (!result.success) throw createValidationError(result.error);
    },
  });

  for (const route of routes) {
    const middleware: MiddlewareHandler[] = [createAccessGuard(context, route, authenticateToken)];
    if (route.isBodyStreamed) middleware.push(requireContentLength);
    if (route.method !== 'get')
      middleware.push(createBodyLimit(route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES));
    if (route.body) middleware.push(guardJsonBody);
    api.openapi(
      { ...describeRoute(route), middleware },
      createRequestHandler(context, route) as never
    );
  }

  api.openAPIRegistry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  let description: object | undefined;
  api.get('/openapi.json', http => {
    description ??= api.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Steadykin API', version: SERVER_VERSION },
      servers: [{ url: '/api' }],
    });
    return http.json(description);
  });
  return api;
}
