import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

interface SerializedError {
  type: string;
  code?: unknown;
  stack?: string[];
  cause?: SerializedError;
}

/** Omits the message, because driver, SMTP and model errors quote the values that users sent. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack
      ?.replace(error.message, '')
      .split('\n')
      .slice(1)
      .map(frame => frame.trim()),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
