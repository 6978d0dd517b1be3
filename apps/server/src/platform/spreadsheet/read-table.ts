import {
  matchColumns,
  normalizeHeader,
  type ColumnAliases,
  type ColumnIndexes,
} from './match-columns';
import { readRows } from './read-rows';
import { cleanCell, createSpreadsheetError, type SheetRow, type SpreadsheetSource } from './sheet';

const MAX_HEADER_ROW_NUMBER = 50;
const MAX_QUOTED_HEADER_LENGTH = 200;

export interface TableLayout<Column extends string> {
  aliases: ColumnAliases<Column>;
  /** The header must name all of these. */
  requiredColumns: NoInfer<Column>[];
  /** Columns whose value is the target of an XLSX hyperlink, where the cell has one. */
  urlColumns?: NoInfer<Column>[];
}

export interface TableRecord<Column extends string> {
  rowNumber: number;
  sheetName?: string;
  /** Trimmed text. An empty cell and an absent column are both undefined. */
  values: Partial<Record<Column, string>>;
  /** Set when the row cannot be trusted. Report it and skip the row. */
  problem?: string;
}

interface Header<Column extends string> {
  row: SheetRow;
  indexes: ColumnIndexes<Column>;
}

function countFilledCells(row: SheetRow): number {
  return row.cells.filter(cell => cell.trim()).length;
}

function isBetterHeader<Column extends string>(
  next: Header<Column>,
  current: Header<Column>
): boolean {
  if (next.indexes.size !== current.indexes.size) return next.indexes.size > current.indexes.size;
  return (
    countFilledCells(next.row) > countFilledCells(current.row) &&
    countFilledCells(current.row) === 1
  );
}

function isRepeatedHeader<Column extends string>(row: SheetRow, header: Header<Column>): boolean {
  return [...header.indexes.values()].every(
    index =>
      normalizeHeader(row.cells[index] ?? '') === normalizeHeader(header.row.cells[index] ?? '')
  );
}

function findProblem(row: SheetRow, headerRow: SheetRow): string | undefined {
  if (row.cells.some(cell => cell.includes('\uFFFD')))
    return 'the row has undecodable characters; save the file as CSV UTF-8';
  // In XLSX an extra cell is a margin note. In CSV it means that an unquoted delimiter shifted the cells.
  const isCsvRow = !row.hyperlinks;
  if (isCsvRow && row.cells.slice(headerRow.cells.length).some(cell => cell.trim())) {
    return `the row has ${row.cells.length} cells but the header has ${headerRow.cells.length}; quote values that contain the delimiter`;
  }
  return undefined;
}

function toRecord<Column extends string>(
  row: SheetRow,
  header: Header<Column>,
  layout: TableLayout<Column>
): TableRecord<Column> {
  const values: Partial<Record<Column, string>> = {};
  for (const [column, index] of header.indexes) {
    const hyperlink = layout.urlColumns?.includes(column) ? row.hyperlinks?.[index] : undefined;
    values[column] = cleanCell(hyperlink ?? row.cells[index] ?? '') || undefined;
  }
  return {
    rowNumber: row.rowNumber,
    sheetName: row.sheetName,
    values,
    problem: findProblem(row, header.row),
  };
}

function createMissingHeaderError<Column extends string>(
  likeliestRow: SheetRow | undefined,
  { aliases, requiredColumns }: TableLayout<Column>
): Error {
  if (!likeliestRow) return createSpreadsheetError('The file is empty');
  const indexes = matchColumns(likeliestRow.cells, aliases);
  const missingColumns = requiredColumns.filter(column => !indexes.has(column));
  const headerText = cleanCell(likeliestRow.cells.join(', ')).slice(0, MAX_QUOTED_HEADER_LENGTH);
  return createSpreadsheetError(
    `The file has no ${missingColumns.join(' or ')} column; row ${likeliestRow.rowNumber} reads "${headerText}"`
  );
}

/**
 * Yields the records of a CSV file, or of each XLSX sheet that has the required columns. Title rows,
 * empty rows and repeated headers are passed over. Throws `invalid_spreadsheet` if there is no header.
 */
export async function* readTable<Column extends string>(
  source: SpreadsheetSource,
  layout: TableLayout<Column>
): AsyncGenerator<TableRecord<Column>> {
  let header: Header<Column> | undefined;
  // The row of the current sheet that names the most columns so far, whether or not it has the required ones.
  let candidate: Header<Column> | undefined;

  for await (const row of readRows(source)) {
    if (countFilledCells(row) === 0) continue;
    const sheetHeader = header?.row.sheetName === row.sheetName ? header : undefined;
    // A title such as "Provider" can pass for a one-column header until the real one follows.
    const isHeaderSettled = sheetHeader && sheetHeader.indexes.size > 1;

    if (!isHeaderSettled && row.rowNumber <= MAX_HEADER_ROW_NUMBER) {
      const next = { row, indexes: matchColumns(row.cells, layout.aliases) };
      if (
        !candidate ||
        candidate.row.sheetName !== row.sheetName ||
        isBetterHeader(next, candidate)
      ) {
        candidate = next;
        if (layout.requiredColumns.every(column => next.indexes.has(column))) {
          header = next;
          continue;
        }
      }
    }
    if (sheetHeader && !isRepeatedHeader(row, sheetHeader))
      yield toRecord(row, sheetHeader, layout);
  }
  if (!header) throw createMissingHeaderError(candidate?.row, layout);
}
