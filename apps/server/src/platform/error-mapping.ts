import { HTTPException } from 'hono/http-exception';
import { ApiError } from './api-error';
import { getErrorCode } from './database/errors';
import type { Logger } from './logger';

const SQLSTATE_DATA_EXCEPTION_CLASS = '22';

/** Converts any thrown value to a client-safe error, and logs the unexpected ones. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) {
    return new ApiError(error.status, 'invalid_request', error.message);
  }
  const code = getErrorCode(error);
  if (code?.startsWith(SQLSTATE_DATA_EXCEPTION_CLASS)) {
    return new ApiError(400, 'invalid_request', `A value cannot be stored (SQLSTATE ${code})`);
  }
  logger.error({ error }, 'request failed');
  if (code === 'ENOSPC') return new ApiError(507, 'storage_full', 'The media directory is full');
  return new ApiError(500, 'internal_error', 'The server could not complete the request');
}
