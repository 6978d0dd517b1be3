import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from '../../dev/server/ports';

export interface ScriptedReply {
  /** A function is called when its delta is written. */
  deltas?: (string | (() => string))[];
  /** The delay before each delta after the first. */
  intervalMs?: number;
  /** `cut` closes the stream with no finish reason; `stall` leaves it open. */
  ending?: 'stop' | 'length' | 'content_filter' | 'cut' | 'stall';
  /** Refuses with this HTTP status. */
  status?: number;
}

/** Serves /v1/chat/completions as a stream. Assign `script` to choose each reply. */
export async function startScriptedChatServer(
  initialScript: (request) => ScriptedReply = () => ({ deltas: ['Hello.'] })
) {
  const httpServer = createServer(async (request, response) => {
    const body = await json(request).catch(() => undefined);
    if (!body) return;
    chatServer.requests.push(body);
    const { deltas = [], intervalMs = 0, ending = 'stop', status } = chatServer.script(body);
    if (status)
      return void response
        .writeHead(status, { 'content-type': 'application/json' })
        .end('{"error":{"message":"refused"}}');

    const writeChoice = choice =>
      response.write(`data: ${JSON.stringify({ choices: [{ index: 0, ...choice }] })}\n\n`);
    response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
    for (const [index, delta] of deltas.entries()) {
      if (index > 0 && intervalMs) await sleep(intervalMs);
      if (response.destroyed) return;
      writeChoice({
        delta: { content: typeof delta === 'string' ? delta : delta() },
        finish_reason: null,
      });
    }
    if (ending === 'stall') return;
    if (ending !== 'cut') writeChoice({ delta: {}, finish_reason: ending });
    response.end(ending === 'cut' ? '' : 'data: [DONE]\n\n');
  });

  const chatServer = {
    url: `http://127.0.0.1:${await listenOnLoopback(httpServer)}/v1`,
    script: initialScript,
    requests: [],
    close() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
  return chatServer;
}
