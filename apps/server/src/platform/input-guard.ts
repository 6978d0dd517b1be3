import { ApiError } from './api-error';

const MAX_NESTING_DEPTH = 16;

/** Rejects what PostgreSQL cannot store (NUL, lone surrogates) and excessive nesting. */
export function assertStorableInput(value: unknown, depth = 0): void {
  if (typeof value === 'string') {
    if (value.includes('\0') || !value.isWellFormed()) {
      throw new ApiError(400, 'invalid_request', 'Text must be well-formed Unicode without NUL');
    }
    return;
  }
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return;
  if (depth >= MAX_NESTING_DEPTH) {
    throw new ApiError(
      400,
      'invalid_request',
      `Nesting depth must be at most ${MAX_NESTING_DEPTH}`
    );
  }
  for (const [key, child] of Object.entries(value)) {
    assertStorableInput(key);
    assertStorableInput(child, depth + 1);
  }
}
