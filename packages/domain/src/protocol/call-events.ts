import type { ErrorDetail } from '../errors';

export interface CallClientEvents {
  'call:end': (payload: object) => void;
}

export interface CallServerEvents {
  'call:error': (payload: { error: ErrorDetail }) => void;
}
