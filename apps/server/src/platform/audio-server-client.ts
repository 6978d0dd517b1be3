import type OpenAI from 'openai';

/** The client library is imported on first use, so that a server without calls never loads it. */
export async function createAudioServerClient(baseUrl: string): Promise<OpenAI> {
  const { default: OpenAiClient } = await import('openai');
  return new OpenAiClient({ baseURL: baseUrl, apiKey: 'none', maxRetries: 0 });
}

/** Runs `operation` with a signal that aborts with `signal` or after `timeoutMs`. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  signal: AbortSignal,
  operation: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    return await operation(AbortSignal.any([signal, timeoutController.signal]));
  } finally {
    clearTimeout(timer);
  }
}
