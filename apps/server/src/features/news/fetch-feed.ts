import { isUtf8 } from 'node:buffer';
import { MIMEType } from 'node:util';
import axios, { isAxiosError, isCancel } from 'axios';
import { decodeBuffer } from 'encoding-sniffer';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import type { FeedFetchPolicy } from '../../platform/feed-fetch-policy';
import { SERVER_VERSION } from '../../platform/version';
import { FeedError } from './feed-error';

export const MAX_FEED_BYTES = 10 * 1024 * 1024;
const DEFAULT_TIMEOUT_MS = 15_000;
const MAX_REDIRECT_COUNT = 5;
const GONE_STATUSES = [404, 410];

export interface CacheValidators {
  etag: string | null;
  lastModified: string | null;
}

export interface FeedDocument extends CacheValidators {
  text: string;
}

function getHeaderText(value: unknown): string | null {
  return typeof value === 'string' ? value : null;
}

function getCharset(contentType: string | null): string | undefined {
  try {
    return new MIMEType(contentType ?? '').params.get('charset') ?? undefined;
  } catch {
    return undefined;
  }
}

/** Some feeds declare no encoding and are not UTF-8; those are nearly always Windows-1252. */
function decodeFeed(body: Buffer, contentType: string | null): string {
  return decodeBuffer(body, {
    transportLayerEncodingLabel: getCharset(contentType),
    defaultEncoding: isUtf8(body) ? 'utf-8' : 'windows-1252',
  });
}

function toFeedError(error: unknown, timeoutMs: number): FeedError {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  const message = error instanceof Error ? error.message : String(error);
  if (isCancel(error))
    return new FeedError('timeout', `The feed did not arrive within ${timeoutMs} ms`);
  // Neither library gives these two failures a code of their own.
  if (message.includes('maxContentLength'))
    return new FeedError('too_large', `The feed must be at most ${MAX_FEED_BYTES} bytes`);
  if (message.includes('is not allowed'))
    return new FeedError('blocked_address', 'The feed URL leads to a private IP address');
  if (status !== undefined && status >= 300) {
    const code = GONE_STATUSES.includes(status) ? 'gone' : 'http_error';
    return new FeedError(code, `The feed's server answered with status ${status}`);
  }
  return new FeedError('unreachable', `The request failed: ${message}`);
}

/** Resolves to undefined when the feed is unchanged. Rejects only with a `FeedError`. */
export async function fetchFeed(
  url: string,
  { etag, lastModified }: CacheValidators,
  { allowedIpAddresses = [], timeoutMs = DEFAULT_TIMEOUT_MS }: FeedFetchPolicy = {}
): Promise<FeedDocument | undefined> {
  const filterOptions = { allowIPAddressList: allowedIpAddresses };
  try {
    const { status, headers, data } = await axios.get<Buffer>(url, {
      // The agents check the resolved address of every connection, including after a redirect.
      httpAgent: new RequestFilteringHttpAgent(filterOptions),
      httpsAgent: new RequestFilteringHttpsAgent(filterOptions),
      // A proxy would resolve the host itself, out of the agents' sight.
      proxy: false,
      responseType: 'arraybuffer',
      maxContentLength: MAX_FEED_BYTES,
      maxRedirects: MAX_REDIRECT_COUNT,
      signal: AbortSignal.timeout(timeoutMs),
      validateStatus: responseStatus => responseStatus === 200 || responseStatus === 304,
      headers: {
        Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5',
        'User-Agent': `Steadykin/${SERVER_VERSION}`,
        'If-None-Match': etag,
        'If-Modified-Since': lastModified,
      },
    });
    if (status === 304) return undefined;
    return {
      text: decodeFeed(data, getHeaderText(headers['content-type'])),
      etag: getHeaderText(headers.etag),
      lastModified: getHeaderText(headers['last-modified']),
    };
  } catch (error) {
    throw toFeedError(error, timeoutMs);
  }
}
