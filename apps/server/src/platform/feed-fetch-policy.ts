/** Exceptions to the defaults under which news feeds are fetched. */
export interface FeedFetchPolicy {
  /** Private IP addresses that may be fetched. By default every one is refused. */
  allowedIpAddresses?: string[];
  /** The limit for one feed, including redirects and the body. */
  timeoutMs?: number;
}
