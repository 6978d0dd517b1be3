import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

/** Serves `listener` on a loopback address until the test ends. */
export async function startFeedServer(listener: RequestListener, address = '127.0.0.1') {
  const requestHeaders: object[] = [];
  const server = createServer((request, response) => {
    requestHeaders.push(request.headers);
    listener(request, response);
  });
  await once(server.listen(0, address), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return {
    url: `http://${address}:${(server.address() as AddressInfo).port}/feed`,
    requestHeaders,
  };
}

export function createRss(...items: Record<string, string>[]): string {
  const elements = items.map(item => {
    const fields = Object.entries(item).map(
      ([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`
    );
    return `<item>${fields.join('')}</item>`;
  });
  return `<rss version="2.0"><channel><title>Feed</title>${elements.join('')}</channel></rss>`;
}
