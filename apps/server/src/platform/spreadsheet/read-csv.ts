import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';
import { pipeline, Readable } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { decodeBuffer, DecodeStream } from 'encoding-sniffer';
import { createSpreadsheetError, type SheetRow, type SpreadsheetSource } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 50;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  max_record_size: 1024 * 1024,
};

/** The right delimiter splits many rows into the same, large number of cells. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const rows = parseSync(sample, {
    ...CSV_OPTIONS,
    delimiter,
    to: SAMPLE_ROW_COUNT,
    skip_records_with_error: true,
    max_record_size: 0,
  });
  const widths = rows.map(cells => cells.length).filter(width => width > 1);
  return Math.max(
    0,
    ...widths.map(width => widths.filter(other => other === width).length * width)
  );
}

function detectDelimiter(sample: string): string {
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** `head` is the start of the file, ending at a line break or at the end of the file. */
export async function* readCsvRows(
  source: SpreadsheetSource,
  head: Buffer
): AsyncGenerator<SheetRow> {
  const decoding = { defaultEncoding: isUtf8(head) ? 'utf-8' : 'windows-1252' };
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter: detectDelimiter(decodeBuffer(head, decoding)),
  });
  const input = typeof source === 'string' ? createReadStream(source) : Readable.from(source);
  // A failure of any stage destroys the parser, so the loop below reports it.
  pipeline(input, new DecodeStream(decoding), parser, () => undefined);

  let rowNumber = 0;
  try {
    for await (const cells of parser as AsyncIterable<string[]>)
      yield { rowNumber: ++rowNumber, cells };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw createSpreadsheetError(
      `Row ${parser.info.records + 1} is not valid CSV; check its quotation marks (${error.code})`
    );
  }
}
