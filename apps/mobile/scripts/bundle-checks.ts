import path from 'node:path';

const MAX_BYTECODE_SIZE_BYTES = 12_000_000;
const RELEASE_ENTRY_PATH = 'apps/mobile/index.ts';

/** The part of `expo-modules-autolinking verify --json` that lists packages installed twice. */
export interface AutolinkingReport {
  duplicates: { name: string }[];
}

/** The command exits with 0 even when it finds duplicates, so its report must be read. */
export function assertNoDuplicateModules(report: AutolinkingReport): void {
  if (report.duplicates.length > 0) {
    const names = report.duplicates.map(duplicate => duplicate.name).join(', ');
    throw new Error(`Native modules are installed more than once: ${names}`);
  }
}

export function assertBytecodeSize(platform: string, sizeBytes: number): void {
  if (sizeBytes >= MAX_BYTECODE_SIZE_BYTES) {
    throw new Error(
      `${platform} bytecode must be under ${MAX_BYTECODE_SIZE_BYTES} bytes; sizeBytes=${sizeBytes}`
    );
  }
}

/** Source maps name a file by its absolute path, or relative to the repository with a leading slash. */
function toRepositoryPath(source: string, repositoryDirectory: string): string {
  const isInRepository = source.startsWith(repositoryDirectory + path.sep);
  const relativePath = isInRepository ? path.relative(repositoryDirectory, source) : source;
  return relativePath.replaceAll('\\', '/').replace(/^\//, '');
}

export function assertReleaseSources(
  platform: string,
  sources: string[],
  repositoryDirectory: string
): void {
  const sourcePaths = sources.map(source => toRepositoryPath(source, repositoryDirectory));
  // If the path format changed, the filter below would match nothing and pass incorrectly.
  if (!sourcePaths.includes(RELEASE_ENTRY_PATH)) {
    throw new Error(`${platform} source map does not list ${RELEASE_ENTRY_PATH}`);
  }
  const forbiddenPaths = sourcePaths.filter(sourcePath => /^(dev|test)\//.test(sourcePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `${platform} bundle contains sources from dev/ or test/: ${forbiddenPaths.join(', ')}`
    );
  }
}
