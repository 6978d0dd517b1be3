import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createLocationIndex } from '../location-index';

const { buildIndex } = vi.hoisted(() => ({ buildIndex: vi.fn() }));
vi.mock('../build-index', () => ({ buildIndex }));

const emptyIndex = createLocationIndex([]);

beforeEach(() => {
  vi.resetModules();
  buildIndex.mockReset().mockResolvedValue(emptyIndex);
});

describe('loadIndex', () => {
  it('builds nothing on import', async () => {
    await import('../index');
    expect(buildIndex).not.toHaveBeenCalled();
  });

  it('shares one build between concurrent callers', async () => {
    const { loadIndex } = await import('../load-index');
    await Promise.all([loadIndex('cities'), loadIndex('cities')]);
    expect(buildIndex).toHaveBeenCalledOnce();
  });

  it('builds again after a failed build', async () => {
    const { loadIndex } = await import('../load-index');
    buildIndex.mockRejectedValueOnce(new Error('Indexer failed'));
    await expect(loadIndex('cities')).rejects.toThrow('Indexer failed');
    expect(await loadIndex('cities')).toBe(emptyIndex);
  });
});
