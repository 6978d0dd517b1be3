import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';
import proxyaddr from 'proxy-addr';

export type ClientAddressResolver = (request: IncomingMessage) => string;

/** An IPv6 client is identified by its /64 prefix, since it controls every address in it. */
export function createClientAddressResolver(trustedProxies: string[]): ClientAddressResolver {
  const isTrusted = proxyaddr.compile(trustedProxies);
  return request => {
    const address = proxyaddr(request, isTrusted);
    if (!ipaddr.isValid(address)) return 'unknown';
    const parsed = ipaddr.process(address);
    return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
  };
}
