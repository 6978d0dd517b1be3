import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { z } from 'zod';

// Resolved by package name because the server build inlines this module.
const DATA_DIRECTORY = join(
  dirname(createRequire(import.meta.url).resolve('@steadykin/content/package.json')),
  'data'
);

export function getContentPath(relativePath: string): string {
  return join(DATA_DIRECTORY, relativePath);
}

export function readContentFile<Content>(
  relativePath: string,
  schema: z.ZodType<Content>
): Content {
  const result = schema.safeParse(JSON.parse(readFileSync(getContentPath(relativePath), 'utf8')));
  if (!result.success)
    throw new Error(`Content file ${relativePath} is invalid: ${result.error.message}`);
  return result.data;
}

/** Returns the paths of a directory's JSON files, sorted and relative to the data directory. */
export function listContentFiles(relativeDirectory: string): string[] {
  return readdirSync(getContentPath(relativeDirectory))
    .filter(name => name.endsWith('.json'))
    .sort()
    .map(name => join(relativeDirectory, name));
}
