import { describe, expect, it } from 'vitest';
import {
  assertBytecodeSize,
  assertNoDuplicateModules,
  assertReleaseSources,
} from '../bundle-checks';

const ENTRY_SOURCE = '/apps/mobile/index.ts';

describe('assertNoDuplicateModules', () => {
  it('names each duplicate', () => {
    const report = { duplicates: [{ name: 'react' }, { name: 'expo-font' }] };
    expect(() => assertNoDuplicateModules(report)).toThrow('react, expo-font');
  });
});

describe('assertBytecodeSize', () => {
  it('accepts one byte under 12 MB', () => {
    expect(() => assertBytecodeSize('ios', 11_999_999)).not.toThrow();
  });

  it('rejects exactly 12 MB', () => {
    expect(() => assertBytecodeSize('ios', 12_000_000)).toThrow('sizeBytes=12000000');
  });
});

describe('assertReleaseSources', () => {
  it.each(['/dev/fake-billing.ts', '/test/fake-socket.ts', '/repo/dev/fake-billing.ts'])(
    'rejects %s',
    source => {
      expect(() => assertReleaseSources('ios', [ENTRY_SOURCE, source], '/repo')).toThrow(
        'contains sources from dev/ or test/'
      );
    }
  );

  it("accepts a dependency's own dev directory", () => {
    const sources = [ENTRY_SOURCE, '/node_modules/library/dev/index.js'];
    expect(() => assertReleaseSources('ios', sources, '/repo')).not.toThrow();
  });

  it('rejects a source map without the release entry point', () => {
    expect(() => assertReleaseSources('ios', ['index.ts'], '/repo')).toThrow(
      'does not list apps/mobile/index.ts'
    );
  });
});
