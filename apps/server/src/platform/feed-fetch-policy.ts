export type FeedFetchPolicy = object;
