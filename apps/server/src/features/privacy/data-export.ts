import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { toCamelCase } from 'drizzle-orm/casing';
import type { ServerContext } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { MediaStore } from '../../platform/media/store';
import { listForeignKeys, listOwnedTables, type OwnedTable } from './schema-catalog';

const BATCH_ROW_COUNT = 500;

/** Credentials, and search data derived from exported text. */
const OMITTED_COLUMNS = new Set([
  'sessions.token_hash',
  'push_tokens.token',
  'subscriptions.receipt',
  'posts.search_vector',
]);

type Row = Record<string, unknown>;

function serializeRow(media: MediaStore, tableName: string, row: Row): string {
  const record: Row = {};
  for (const [columnName, value] of Object.entries(row)) {
    if (OMITTED_COLUMNS.has(`${tableName}.${columnName}`)) continue;
    if (columnName.endsWith('_key')) {
      record[toCamelCase(columnName.replace(/_key$/, '_url'))] =
        typeof value === 'string' ? media.createSignedUrl(value) : null;
    } else {
      record[toCamelCase(columnName)] = value;
    }
  }
  return JSON.stringify(record);
}

/** Reads through a cursor, so that memory does not grow with the account. */
async function* generateTableJson(
  media: MediaStore,
  transaction: Database,
  { tableName, condition }: OwnedTable
): AsyncGenerator<string> {
  await transaction.execute(sql`declare export_cursor no scroll cursor for
    select row_to_json(source) as record from ${sql.identifier(tableName)} source where ${condition}`);
  yield `,\n${JSON.stringify(toCamelCase(tableName))}: [`;
  for (let batchIndex = 0; ; batchIndex++) {
    const { rows } = await transaction.execute<{ record: Row }>(
      sql.raw(`fetch ${BATCH_ROW_COUNT} from export_cursor`)
    );
    const lines = rows.map(({ record }) => `\n  ${serializeRow(media, tableName, record)}`);
    if (lines.length > 0) yield `${batchIndex > 0 ? ',' : ''}${lines.join(',')}`;
    if (rows.length < BATCH_ROW_COUNT) break;
  }
  yield ']';
  await transaction.execute(sql`close export_cursor`);
}

async function* generateExportJson(
  { media, getNow }: ServerContext,
  transaction: Database,
  userId: string
): AsyncGenerator<Buffer> {
  await transaction.execute(sql`set local time zone 'UTC'`);
  yield Buffer.from(`{"exportedAt": "${getNow().toISOString()}"`);
  for (const table of listOwnedTables(await listForeignKeys(transaction), userId)) {
    for await (const text of generateTableJson(media, transaction, table)) yield Buffer.from(text);
  }
  yield Buffer.from('\n}\n');
}

/**
 * Returns one JSON object with an array of records for each table. It is spooled to a file, so that
 * a slow download holds no database connection.
 */
export async function exportUserData(
  context: ServerContext,
  userId: string
): Promise<ReadableStream> {
  const { db, media } = context;
  const key = await db.transaction(
    transaction => media.saveFile(generateExportJson(context, transaction, userId), 'json'),
    {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    }
  );
  // An open file stays readable after it is unlinked.
  const file = await open(media.getFilePath(key)).finally(() => media.deleteFile(key));
  return Readable.toWeb(file.createReadStream()) as ReadableStream;
}
