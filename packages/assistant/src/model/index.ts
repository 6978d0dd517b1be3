export interface ChatTurn {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatRequest {
  messages: ChatTurn[];
  maxTokenCount: number;
  temperature?: number;
  jsonSchema?: Record<string, unknown>;
  /** Accept output that ends at `maxTokenCount`. By default it is an error. */
  allowsTruncation?: boolean;
  signal?: AbortSignal;
}

export interface ChatModel {
  /** Yields text deltas. Throws on refusal, timeout, abort or a stream that ends unfinished. */
  streamCompletion(request: ChatRequest): AsyncGenerator<string>;
}

export async function collectCompletion(model: ChatModel, request: ChatRequest): Promise<string> {
  let text = '';
  for await (const delta of model.streamCompletion(request)) text += delta;
  return text;
}
