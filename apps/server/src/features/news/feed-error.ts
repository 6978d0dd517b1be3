import type { FeedErrorCode } from '@steadykin/domain/news';

/** A failure of one feed. It is stored on the feed for staff to read. */
export class FeedError extends Error {
  constructor(
    readonly code: FeedErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}
