import type OpenAI from 'openai';

/** The libraries are imported here, so that a server without a chat model never loads them. */
export async function createChatServerClient(baseUrl: string, apiKey = 'none'): Promise<OpenAI> {
  const [{ default: OpenAiClient }, { Agent, request }] = await Promise.all([
    import('openai'),
    import('undici'),
  ]);
  const dispatcher = new Agent();

  /** Takes about half the CPU time of the built-in `fetch`. It sends text bodies and follows no redirect. */
  async function sendRequest(url: string | URL | Request, init?: RequestInit): Promise<Response> {
    const { statusCode, headers, body } = await request(url as string, {
      dispatcher,
      method: init?.method,
      headers: init?.headers as Headers,
      body: init?.body as string,
      signal: init?.signal,
    });
    return new Response(body, { status: statusCode, headers: headers as Record<string, string> });
  }
  return new OpenAiClient({ baseURL: baseUrl, apiKey, maxRetries: 0, fetch: sendRequest });
}
