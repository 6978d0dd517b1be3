import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { readCsvRows } from './read-csv';
import { readXlsxRows } from './read-xlsx';
import { createSpreadsheetError, type SheetRow, type SpreadsheetSource } from './sheet';

const HEAD_SIZE_BYTES = 1024 * 1024;
const ZIP_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';

/** Returns the start of the file, without a trailing partial line. */
export async function readHead(source: SpreadsheetSource): Promise<Buffer> {
  const head =
    typeof source === 'string'
      ? await buffer(createReadStream(source, { end: HEAD_SIZE_BYTES - 1 }))
      : source.subarray(0, HEAD_SIZE_BYTES);
  const lastLineEnd = head.lastIndexOf('\n');
  return head.length === HEAD_SIZE_BYTES && lastLineEnd > 0 ? head.subarray(0, lastLineEnd) : head;
}

/** Yields the raw rows of a CSV or XLSX file. The format is read from the content, not the name. */
export async function* readRows(source: SpreadsheetSource): AsyncGenerator<SheetRow> {
  const head = await readHead(source);
  const signature = head.toString('hex', 0, 4);
  if (signature === XLS_SIGNATURE) {
    throw createSpreadsheetError(
      'The file is an XLS or password-protected workbook; save it as XLSX or CSV'
    );
  }
  if (signature === ZIP_SIGNATURE)
    yield* readXlsxRows(typeof source === 'string' ? await readFile(source) : source);
  else yield* readCsvRows(source, head);
}
