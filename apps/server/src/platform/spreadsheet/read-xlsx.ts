import type { Cell, CellValue, Row } from 'exceljs';
import { createSpreadsheetError, type SheetRow } from './sheet';

const URL_PATTERN = /^https?:/i;

function formatValue(value: CellValue): string {
  if (value === null || value === undefined) return '';
  if (value instanceof Date)
    return Number.isNaN(value.getTime()) ? '' : value.toISOString().replace('T00:00:00.000Z', '');
  if (typeof value !== 'object') return String(value);
  if ('richText' in value) return value.richText.map(part => part.text).join('');
  if ('hyperlink' in value) return formatValue(value.text);
  return 'error' in value ? '' : formatValue(value.result);
}

function formatCell(cell: Cell): string {
  // A merged cell repeats its value downward, as readers understand it, but not across columns.
  return cell.master.col === cell.col ? formatValue(cell.master.value) : '';
}

function toSheetRow(row: Row, sheetName: string | undefined): SheetRow {
  const cells = Array.from({ length: row.cellCount }, (_, index) => row.getCell(index + 1));
  return {
    rowNumber: row.number,
    sheetName,
    cells: cells.map(formatCell),
    hyperlinks: cells.map(cell =>
      URL_PATTERN.test(cell.hyperlink ?? '') ? cell.hyperlink : undefined
    ),
  };
}

/** Yields the rows of every visible sheet. The workbook is held in memory. */
export async function* readXlsxRows(content: Buffer): AsyncGenerator<SheetRow> {
  // Imported on first use, because it is large and the server rarely needs it.
  const { default: ExcelJS } = await import('exceljs');
  const workbook = await new ExcelJS.Workbook().xlsx
    .load(content as unknown as ArrayBuffer)
    .catch(() => undefined);
  const sheets = workbook?.worksheets.filter(sheet => sheet.state === 'visible') ?? [];
  if (sheets.length === 0) {
    throw createSpreadsheetError(
      'The file is not a readable XLSX workbook. Extract a ZIP archive first; save other formats as XLSX or CSV'
    );
  }
  for (const sheet of sheets) {
    const rows: Row[] = [];
    sheet.eachRow(row => rows.push(row));
    for (const row of rows) yield toSheetRow(row, sheets.length > 1 ? sheet.name : undefined);
  }
}
