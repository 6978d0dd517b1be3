import type { ErrorDetail } from '@steadykin/domain';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import type { AppServices } from '../platform/services';

const REQUEST_TIMEOUT_MS = 20_000;

export type ApiFailure =
  | { kind: 'network'; code: 'network'; isRetryable: true }
  | {
      kind: 'server';
      status: number;
      code: string;
      fields?: Record<string, string>;
      isRetryable: boolean;
    };

/** `url` is relative to /api. */
export type ApiRequest = Pick<
  AxiosRequestConfig,
  | 'method'
  | 'params'
  | 'data'
  | 'headers'
  | 'timeout'
  | 'signal'
  | 'responseType'
  | 'onUploadProgress'
> & { url: string };

/** Resolves to the response body. Convert a rejection with `toApiFailure`. */
export type SendRequest = <Body>(request: ApiRequest) => Promise<Body>;

export function isApiFailure(error: unknown): error is ApiFailure {
  return typeof error === 'object' && error !== null && 'isRetryable' in error;
}

export function toApiFailure(error: unknown): ApiFailure {
  if (isApiFailure(error)) return error;
  if (!isAxiosError<{ error?: ErrorDetail }>(error)) {
    return { kind: 'server', status: 0, code: 'internal_error', isRetryable: false };
  }
  if (!error.response) return { kind: 'network', code: 'network', isRetryable: true };
  const { status, data } = error.response;
  const detail = data?.error;
  return {
    kind: 'server',
    status,
    code: detail?.code ?? 'internal_error',
    fields: detail?.fields,
    // A response without our error body came from a proxy or a captive portal.
    isRetryable: !detail || status >= 500 || status === 429 || status === 401,
  };
}

export function createRequestSender(
  services: AppServices,
  getToken: () => string | null,
  onUnauthorized: () => void
): SendRequest {
  const client = axios.create({
    baseURL: `${services.apiUrl}/api`,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
  });
  return async request => {
    const token = getToken();
    const headers = token
      ? { ...request.headers, Authorization: `Bearer ${token}` }
      : request.headers;
    try {
      return (await client.request({ ...request, headers })).data;
    } catch (error) {
      // A late 401 for an earlier token must not end the current session.
      if (isAxiosError(error) && error.response?.status === 401 && token && token === getToken())
        onUnauthorized();
      throw error;
    }
  };
}
