import { buildIndex } from './build-index';
import type { IndexName, LocationIndex } from './location-index';

const indexPromises = new Map<IndexName, Promise<LocationIndex>>();

/** Builds the index on first use. Concurrent callers share one build; a failure is not cached. */
export function loadIndex(indexName: IndexName): Promise<LocationIndex> {
  let indexPromise = indexPromises.get(indexName);
  if (!indexPromise) {
    indexPromise = buildIndex(indexName);
    indexPromise.catch(() => indexPromises.delete(indexName));
    indexPromises.set(indexName, indexPromise);
  }
  return indexPromise;
}

/** Call without awaiting once the server listens, so that the first query does not wait. */
export async function preloadGeocoder(): Promise<void> {
  await Promise.all([loadIndex('postcodes'), loadIndex('cities')]);
}
