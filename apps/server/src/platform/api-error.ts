import type { ErrorDetail } from '@steadykin/domain';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { ZodError } from 'zod';

/** An error that is safe to send to the client. The app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>
  ) {
    super(message);
  }

  toDetail(): ErrorDetail {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Also used for a record that belongs to another user, so that its existence is not revealed. */
export function createNotFoundError(recordName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${recordName} with id ${id} was not found`);
}

const MAX_REPORTED_ISSUE_COUNT = 20;

export function createValidationError(error: ZodError): ApiError {
  const entries = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(issue => [issue.path.join('.') || 'request', issue.message] as const);
  const message = entries.map(([path, problem]) => `${path}: ${problem}`).join('; ');
  return new ApiError(400, 'invalid_request', message, Object.fromEntries(entries));
}
