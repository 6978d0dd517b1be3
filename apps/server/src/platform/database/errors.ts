export const SQLSTATE_UNIQUE_VIOLATION = '23505';
export const SQLSTATE_FOREIGN_KEY_VIOLATION = '23503';

/** Returns the SQLSTATE or system error code. Drizzle wraps the driver's error in `cause`. */
export function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error && typeof error.code === 'string' ? error.code : getErrorCode(error.cause);
}
