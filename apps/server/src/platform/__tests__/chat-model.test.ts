import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { collectCompletion } from '@steadykin/assistant/model';
import { expect, onTestFinished, test, vi } from 'vitest';
import { listenOnLoopback } from '../../../../../dev/server/ports';
import { createChatModel } from '../chat-model';

const REQUEST = { messages: [], maxTokenCount: 10 };
const FINISH_EVENT = 'data: {"choices":[{"delta":{},"finish_reason":"stop"}]}\n\ndata: [DONE]\n\n';

const formatEvent = (content: string) =>
  `data: ${JSON.stringify({ choices: [{ delta: { content } }] })}\n\n`;

/** Returns a model whose server passes each response to `writeBody`. */
async function startModel(writeBody, timeoutMs = 10_000) {
  const server = createServer((_request, response) =>
    writeBody(response.writeHead(200, { 'content-type': 'text/event-stream' }))
  );
  onTestFinished(() => server.close().closeAllConnections());
  return createChatModel({
    STEADYKIN_CHAT_URL: `http://127.0.0.1:${await listenOnLoopback(server)}/v1`,
    STEADYKIN_CHAT_MODEL: ['primary'],
    STEADYKIN_CHAT_TIMEOUT_MS: timeoutMs,
  });
}

test('decodes a character that spans two reads', async () => {
  const bytes = Buffer.from(formatEvent('学') + FINISH_EVENT);
  const splitIndex = bytes.indexOf('学') + 1;
  const model = await startModel(async response => {
    response.write(bytes.subarray(0, splitIndex));
    await sleep(50);
    response.end(bytes.subarray(splitIndex));
  });
  expect(await collectCompletion(model, REQUEST)).toBe('学');
});

test('yields the events of one read as one delta', async () => {
  const model = await startModel(response =>
    response.end(formatEvent('Stay ') + formatEvent('calm.') + FINISH_EVENT)
  );
  const stream = model.streamCompletion(REQUEST);
  expect((await stream.next()).value).toBe('Stay calm.');
  await stream.return(undefined);
});

test('rejects a stream that ends with an error event', async () => {
  const model = await startModel(response =>
    response.end(`${formatEvent('Stay')}data: {"error":{"message":"overloaded"}}\n\n`)
  );
  await expect(collectCompletion(model, REQUEST)).rejects.toThrow('finish_reason');
});

test('times out on a stream that carries only comments', async () => {
  const model = await startModel(response => {
    const timer = setInterval(() => response.write(': ping\n\n'), 20);
    response.on('close', () => clearInterval(timer));
  }, 200);
  await expect(collectCompletion(model, REQUEST)).rejects.toThrow('Every model');
});

test('closes the request when the consumer stops reading', async () => {
  const handleClose = vi.fn();
  const model = await startModel(response =>
    response.on('close', handleClose).write(formatEvent('Stay'))
  );
  const stream = model.streamCompletion(REQUEST);
  await stream.next();
  await stream.return(undefined);
  await vi.waitFor(() => expect(handleClose).toHaveBeenCalled(), { timeout: 5000 });
});
