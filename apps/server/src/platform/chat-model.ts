import type { ChatModel, ChatRequest } from '@steadykin/assistant/model';
import type OpenAI from 'openai';
import type { ChatConfig } from './config';

/** Throws unless the stream ends with a finish reason: the client ends a cut-off stream silently. */
async function* streamFromModel(
  client: OpenAI,
  model: string,
  request: ChatRequest,
  timeoutMs: number
): AsyncGenerator<string> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  const signal = AbortSignal.any([
    timeoutController.signal,
    ...(request.signal ? [request.signal] : []),
  ]);
  let finishReason: string | undefined;
  try {
    const stream = await client.chat.completions.create(
      {
        model,
        messages: request.messages,
        max_tokens: request.maxTokenCount,
        temperature: request.temperature,
        response_format: request.jsonSchema && {
          type: 'json_schema',
          json_schema: { name: 'result', schema: request.jsonSchema },
        },
        stream: true,
      },
      { signal }
    );
    for await (const chunk of stream) {
      signal.throwIfAborted();
      timer.refresh();
      const choice = chunk.choices[0];
      finishReason = choice?.finish_reason ?? finishReason;
      if (choice?.delta.content) yield choice.delta.content;
    }
  } finally {
    clearTimeout(timer);
  }
  const isFinished =
    finishReason === 'stop' || (finishReason === 'length' && request.allowsTruncation);
  if (!isFinished)
    throw new Error(`finish_reason of model ${model} must be "stop"; received ${finishReason}`);
}

/** Returns undefined when STEADYKIN_CHAT_URL is unset. The client library is loaded only if it is set. */
export async function createChatModel(config: ChatConfig): Promise<ChatModel | undefined> {
  if (!config.STEADYKIN_CHAT_URL) return undefined;
  const { default: OpenAiClient } = await import('openai');
  const client = new OpenAiClient({
    baseURL: config.STEADYKIN_CHAT_URL,
    apiKey: config.STEADYKIN_CHAT_KEY ?? 'none',
    maxRetries: 0,
  });

  return {
    async *streamCompletion(request) {
      const errors: unknown[] = [];
      for (const model of config.STEADYKIN_CHAT_MODEL) {
        let hasOutput = false;
        try {
          for await (const delta of streamFromModel(
            client,
            model,
            request,
            config.STEADYKIN_CHAT_TIMEOUT_MS
          )) {
            hasOutput = true;
            yield delta;
          }
          if (hasOutput) return;
          errors.push(new Error(`Model ${model} returned no text`));
        } catch (error) {
          // A fallback cannot continue another model's partial text.
          if (hasOutput || request.signal?.aborted) throw error;
          errors.push(error);
        }
      }
      throw new Error('Every model in STEADYKIN_CHAT_MODEL failed', { cause: errors.at(-1) });
    },
  };
}
