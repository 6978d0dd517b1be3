import type { ChatModel, ChatRequest } from '@steadykin/assistant/model';
import { createParser } from 'eventsource-parser';
import type OpenAI from 'openai';
import type { ChatConfig } from './config';
import { createChatServerClient } from './chat-server-client';

function requestCompletion(
  client: OpenAI,
  model: string,
  request: ChatRequest,
  signal: AbortSignal
): Promise<Response> {
  return client.chat.completions
    .create(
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
    )
    .asResponse();
}

/**
 * Yields the text of each network read as one delta, so that a process that lags sends fewer and
 * longer chunks. Throws unless the stream ends with a finish reason.
 */
async function* streamFromModel(
  client: OpenAI,
  model: string,
  request: ChatRequest,
  timeoutMs: number
): AsyncGenerator<string> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  request.signal?.throwIfAborted();
  request.signal?.addEventListener('abort', abortRequest);
  const timer = setTimeout(abortRequest, timeoutMs);

  let text = '';
  let finishReason: string | undefined;
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent({ data }) {
      if (data === '[DONE]') return;
      timer.refresh();
      // An error event has no `choices`.
      const choice = (JSON.parse(data) as Partial<OpenAI.ChatCompletionChunk>).choices?.[0];
      finishReason = choice?.finish_reason ?? finishReason;
      text += choice?.delta.content ?? '';
    },
  });
  try {
    const response = await requestCompletion(client, model, request, controller.signal);
    for await (const bytes of response.body ?? []) {
      controller.signal.throwIfAborted();
      parser.feed(decoder.decode(bytes, { stream: true }));
      if (text) yield text;
      text = '';
    }
  } finally {
    clearTimeout(timer);
    request.signal?.removeEventListener('abort', abortRequest);
  }
  const isFinished =
    finishReason === 'stop' || (finishReason === 'length' && request.allowsTruncation);
  if (!isFinished)
    throw new Error(`finish_reason of model ${model} must be "stop"; received ${finishReason}`);
}

/** Returns undefined when STEADYKIN_CHAT_URL is unset. */
export async function createChatModel(config: ChatConfig): Promise<ChatModel | undefined> {
  if (!config.STEADYKIN_CHAT_URL) return undefined;
  const client = await createChatServerClient(config.STEADYKIN_CHAT_URL, config.STEADYKIN_CHAT_KEY);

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
