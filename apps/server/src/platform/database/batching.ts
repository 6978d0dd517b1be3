import DataLoader from 'dataloader';

/**
 * Gathers the reads of one event loop turn into one call. Nothing is cached: a batch starts after
 * all of its reads were requested, so none sees older data than it would alone.
 */
export function batchReads<Value>(
  readMany: (keys: string[]) => Promise<Map<string, Value>>
): (key: string) => Promise<Value | undefined> {
  const loader = new DataLoader<string, Value | undefined>(
    async keys => {
      const values = await readMany([...new Set(keys)]);
      return keys.map(key => values.get(key));
    },
    { cache: false, batchScheduleFn: dispatch => setImmediate(dispatch) }
  );
  return key => loader.load(key);
}

/** Runs `read` once for all calls of one event loop turn that have equal JSON arguments. They share the result. */
export function deduplicateReads<Args extends (string | number | string[])[], Value>(
  read: (...args: Args) => Promise<Value>
): (...args: Args) => Promise<Value> {
  const readBatch = batchReads(
    async keys =>
      new Map(
        await Promise.all(
          keys.map(async key => [key, await read(...(JSON.parse(key) as Args))] as const)
        )
      )
  );
  return (...args) => readBatch(JSON.stringify(args)) as Promise<Value>;
}
