import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { deserialize } from 'node:v8';
import type { IndexName, LocationIndex } from './location-index';

const BUILD_TIMEOUT_MS = 120_000;

/** Resolves by package name because `import.meta.url` is the server's bundle in a release. */
function resolvePackageDirectory(): string {
  return path.dirname(createRequire(import.meta.url).resolve('@steadykin/geocoder/package.json'));
}

/** The file is unlinked at once, so nothing remains on disk if the server is killed mid-build. */
async function openTemporaryFile(): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `steadykin-geocoder-${randomUUID()}`);
  const file = await open(filePath, 'wx+', 0o600);
  await unlink(filePath);
  return file;
}

async function runIndexer(indexName: IndexName, outputFile: FileHandle): Promise<void> {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/indexer/main.ts', indexName], {
    cwd: resolvePackageDirectory(),
    stdio: ['ignore', 'ignore', 'inherit', outputFile.fd],
    timeout: BUILD_TIMEOUT_MS,
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `Geocoder indexer failed: indexName=${indexName}, exitCode=${exitCode}, signal=${signal}`
    );
  }
}

/**
 * Parsing the datasets takes hundreds of MiB, which a child process releases when it exits. The
 * result arrives in a file because a pipe's chunks would double this process's resident memory.
 */
export async function buildIndex(indexName: IndexName): Promise<LocationIndex> {
  const file = await openTemporaryFile();
  try {
    await runIndexer(indexName, file);
    const { size } = await file.stat();
    const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0);
    return deserialize(buffer) as LocationIndex;
  } finally {
    await file.close();
  }
}
