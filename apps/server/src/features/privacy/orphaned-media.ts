import { opendir, stat } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import type { ServerContext } from '../../platform/context';
import { listMediaColumns } from './schema-catalog';

// An upload exists before the record that refers to it is saved.
const MIN_ORPHAN_AGE_MS = 24 * 60 * 60 * 1000;
// Only names that the media store generates, in case the directory holds anything else.
const MEDIA_KEY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.\w+$/;

export async function deleteOrphanedMedia({
  db,
  media,
  logger,
  getNow,
}: ServerContext): Promise<void> {
  const referencedKeys = new Set<string>();
  for (const { tableName, columnName } of await listMediaColumns(db)) {
    const column = sql.identifier(columnName);
    const { rows } = await db.execute<{ key: string }>(
      sql`select ${column} as key from ${sql.identifier(tableName)} where ${column} is not null`
    );
    for (const { key } of rows) referencedKeys.add(key);
  }

  let deletedCount = 0;
  for await (const { name: key } of await opendir(media.directory)) {
    if (!MEDIA_KEY_PATTERN.test(key) || referencedKeys.has(key)) continue;
    // Another process may have deleted the file since it was listed.
    const stats = await stat(media.getFilePath(key)).catch(() => undefined);
    if (!stats || getNow().getTime() - stats.mtimeMs < MIN_ORPHAN_AGE_MS) continue;
    await media.deleteFile(key);
    deletedCount++;
  }
  logger.info({ deletedCount }, 'orphaned media deleted');
}
