import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { fetchFeed, MAX_FEED_BYTES } from '../fetch-feed';
import { startFeedServer } from './feed-server';

const NO_VALIDATORS = { etag: null, lastModified: null };
const POLICY = { allowedIpAddresses: ['127.0.0.1'] };

async function fetchFrom(listener: RequestListener, policy: object = POLICY) {
  return fetchFeed((await startFeedServer(listener)).url, NO_VALIDATORS, policy);
}

test.each([
  ['UTF-8 with no declaration', Buffer.from('<rss>é</rss>'), 'text/xml', 'é'],
  ['Latin-1 with no declaration', Buffer.from('<rss>é</rss>', 'latin1'), 'text/xml', 'é'],
  ['a charset header', Buffer.from([0xd6, 0xd0]), 'text/xml; charset=gbk', '中'],
  [
    'an XML declaration',
    Buffer.from('<?xml version="1.0" encoding="windows-1256"?><rss>\xc8</rss>', 'latin1'),
    'text/xml',
    'ب',
  ],
])('%s is decoded', async (_name, body, contentType, expected) => {
  const document = await fetchFrom((_request, response) =>
    response.writeHead(200, { 'Content-Type': contentType }).end(body)
  );
  expect(document?.text).toContain(expected);
});

test.each([
  [410, 'gone'],
  [500, 'http_error'],
])('status %i fails with code %s', async (status, code) => {
  const result = fetchFrom((_request, response) => response.writeHead(status).end());
  await expect(result).rejects.toMatchObject({ code });
});

test('a feed that is over 10 MB after decompression fails', async () => {
  const body = gzipSync(Buffer.alloc(MAX_FEED_BYTES + 1));
  const result = fetchFrom((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body)
  );
  await expect(result).rejects.toMatchObject({ code: 'too_large' });
});

test('a body that never ends times out', async () => {
  const result = fetchFrom((_request, response) => response.write('<rss>'), {
    ...POLICY,
    timeoutMs: 300,
  });
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('a private address is refused by default', async () => {
  const { url, requestHeaders } = await startFeedServer((_request, response) => response.end());
  await expect(fetchFeed(url, NO_VALIDATORS)).rejects.toMatchObject({ code: 'blocked_address' });
  expect(requestHeaders).toEqual([]);
});

// macOS has no second IPv4 loopback address unless one is configured.
test.skipIf(process.platform === 'darwin')(
  'a redirect to a private address is refused',
  async () => {
    const target = await startFeedServer((_request, response) => response.end(), '127.0.0.2');
    const result = fetchFrom((_request, response) =>
      response.writeHead(302, { Location: target.url }).end()
    );
    await expect(result).rejects.toMatchObject({ code: 'blocked_address' });
    expect(target.requestHeaders).toEqual([]);
  }
);
