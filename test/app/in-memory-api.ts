import { AxiosError, type AxiosAdapter } from 'axios';

interface RecordedRequest {
  route: string;
  params?: Record<string, unknown>;
  body?: unknown;
}

/** Responses by `METHOD /path`. A function computes the body, and may throw a `FakeApiError`. */
export type InMemoryRoutes = Record<string, object | ((request: RecordedRequest) => unknown)>;

export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly fields?: Record<string, string>
  ) {
    super(code);
  }
}

/** A route that is not listed fails as a lost connection does. */
export function createInMemoryApi(routes: InMemoryRoutes) {
  const requests: RecordedRequest[] = [];
  const adapter: AxiosAdapter = async config => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = {
      route: `${config.method!.toUpperCase()} ${config.url}`,
      params: config.params,
      body,
    };
    requests.push(request);
    const handler = routes[request.route];
    if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const response = { status: 200, statusText: '', headers: {}, config };
    try {
      return {
        ...response,
        data: typeof handler === 'function' ? await handler(request) : handler,
      };
    } catch (error) {
      if (!(error instanceof FakeApiError)) throw error;
      const data = { error: { code: error.code, message: error.message, fields: error.fields } };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, {
        ...response,
        status: error.status,
        data,
      });
    }
  };
  return { adapter, requests, routes };
}
