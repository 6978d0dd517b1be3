import {
  cleanCell,
  readHead,
  readRows,
  readTable,
  type ColumnAliases,
  type SpreadsheetSource,
} from '../../../platform/spreadsheet';
import { isNppesHeader, readNppesRecords } from './read-nppes';
import {
  RESOURCE_COLUMN_ALIASES,
  type ColumnHeaders,
  type SourceColumn,
  type SourceRecord,
} from './source-record';

/** The NCES public school file has no header. A row starts with the school's and the district's ids. */
const NCES_ROW_PATTERN = /^\uFEFF?\d{12}\|\d{7}\|/;

async function* readNcesRecords(source: SpreadsheetSource): AsyncGenerator<SourceRecord> {
  for await (const { rowNumber, cells } of readRows(source)) {
    const values = cells.map(cell => cleanCell(cell) || undefined);
    if (!values.some(Boolean)) continue;
    const [ncesSchoolId, , name, , address, city, region, postcode, , , , , lat, lng] = values;
    yield { rowNumber, values: { ncesSchoolId, name, address, city, region, postcode, lat, lng } };
  }
}

function createAliases(columns: ColumnHeaders | undefined): ColumnAliases<SourceColumn> {
  if (!columns) return RESOURCE_COLUMN_ALIASES;
  return Object.fromEntries(
    Object.entries(columns).map(([column, header]) => [column, [header]])
  ) as Record<SourceColumn, string[]>;
}

/** Recognises the file's format from its content and yields its rows. */
export async function* readSourceRecords(
  source: SpreadsheetSource,
  columns: ColumnHeaders | undefined,
  onFilteredRow: () => void
): AsyncGenerator<SourceRecord> {
  const [firstLine = ''] = (await readHead(source)).toString().split(/[\r\n]/, 1);
  if (isNppesHeader(firstLine)) yield* readNppesRecords(source, onFilteredRow);
  else if (NCES_ROW_PATTERN.test(firstLine)) yield* readNcesRecords(source);
  else
    yield* readTable(source, {
      aliases: createAliases(columns),
      requiredColumns: ['name'],
      urlColumns: ['website'],
    });
}
