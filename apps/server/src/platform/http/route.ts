import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { z } from 'zod';
import type { Caller } from '../caller';
import type { RateLimit } from '../rate-limits';

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: { user: Caller | undefined };
}

type Access = 'public' | 'member' | 'staff';

interface RouteRequest<RouteAccess, Params, Query, Body> {
  user: RouteAccess extends 'public' ? undefined : Caller;
  params: Params;
  query: Query;
  body: Body;
  getClientAddress(): string;
  /** For routes that read or write a raw body. */
  http: Context<HttpEnvironment>;
}

interface RouteDefinition<
  RouteAccess,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Path below /api, with parameters as `{name}`. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Parses the result, which removes undeclared fields. Without it the route answers 204. */
  response?: z.ZodType<Result>;
  status?: 200 | 201;
  maxBodyBytes?: number;
  /** The handler streams the raw body, so the request must declare its Content-Length. */
  isBodyStreamed?: boolean;
  /** Counted across processes, per user or, on a public route, per client address. */
  rateLimit?: RateLimit;
  handle(
    request: RouteRequest<RouteAccess, z.output<Params>, z.output<Query>, z.output<Body>>
  ): Promise<NoInfer<Result> | Response>;
}

export type Route = RouteDefinition<Access, z.ZodObject, z.ZodObject, z.ZodType, unknown>;

/** Infers the handler's argument and result types from the schemas. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
  Result = void,
>(definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>): Route {
  return definition as unknown as Route;
}
