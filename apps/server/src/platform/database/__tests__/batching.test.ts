import { expect, test, vi } from 'vitest';
import { batchReads, deduplicateReads } from '../batching';

test('each read of a batch gets the value of its own key', async () => {
  const read = batchReads(
    async () =>
      new Map([
        ['b', 2],
        ['a', 1],
      ])
  );
  expect(await Promise.all(['a', 'missing', 'b'].map(key => read(key)))).toEqual([1, undefined, 2]);
});

test('concurrent reads with equal arguments run once', async () => {
  const source = vi.fn(async name => name);
  const read = deduplicateReads(source);
  await Promise.all([read('a'), read('a'), read('b')]);
  expect(source.mock.calls).toEqual([['a'], ['b']]);
});

test('a later read runs again', async () => {
  let version = 0;
  const read = deduplicateReads(async () => ++version);
  expect([await read(), await read()]).toEqual([1, 2]);
});
