import type { ImportReport, ImportRequest, SheetType } from '@steadykin/domain/admin';
import { ApiError } from '../../../platform/api-error';
import type { Database } from '../../../platform/database/connection';
import {
  cleanCell,
  matchColumns,
  readRows,
  type ColumnAliases,
} from '../../../platform/spreadsheet';
import { importResources } from '../../resources/import/import-resources';
import { RESOURCE_COLUMN_ALIASES } from '../../resources/import/source-record';
import type { StaffContext } from '../audit';
import { assertUploaded } from '../uploads';
import { addRowReport, createEmptyOutcome, type ImportOutcome } from './import-outcome';
import { importRecords } from './import-records';
import { SHEET_COLUMNS, type SheetColumn } from './layouts';

const MAX_HEADER_ROW_NUMBER = 50;
const ID_COLUMN: SheetColumn = { name: 'id' };

/** The columns of a provider list from another source, whose rows the resources importer locates and merges. */
const PROVIDER_COLUMNS: SheetColumn[] = Object.entries(RESOURCE_COLUMN_ALIASES).map(
  ([name, aliases]) => ({ name, aliases: [...aliases], isRequired: name === 'name' })
);

function toAliases(columns: SheetColumn[]): ColumnAliases<string> {
  return Object.fromEntries(columns.map(({ name, aliases = [] }) => [name, [name, ...aliases]]));
}

/** Of the first rows that are at least half as wide as the widest, the header is the one that names the most columns. */
async function readHeaders(path: string, columns: SheetColumn[]): Promise<string[]> {
  const rows: string[][] = [];
  for await (const { cells } of readRows(path)) {
    if (rows.push(cells.map(cleanCell).filter(Boolean)) === MAX_HEADER_ROW_NUMBER) break;
  }
  const maxWidth = Math.max(0, ...rows.map(cells => cells.length));
  if (maxWidth === 0) throw new ApiError(400, 'invalid_spreadsheet', 'The file is empty');
  const countMatches = (cells: string[]): number => matchColumns(cells, toAliases(columns)).size;
  const [headers] = rows
    .filter(cells => cells.length >= maxWidth / 2)
    .sort((left, right) => countMatches(right) - countMatches(left));
  return [...new Set(headers)];
}

function matchHeaders(
  headers: string[],
  columns: SheetColumn[],
  { headerByColumn }: ImportRequest
): ImportReport['columns'] {
  const indexes = matchColumns(headers, toAliases(columns));
  return columns.map(({ name, isRequired = false }) => ({
    name,
    isRequired,
    header:
      (headerByColumn
        ? headers.find(header => header === headerByColumn[name])
        : headers[indexes.get(name) ?? -1]) ?? null,
  }));
}

async function importProviderList(
  db: Database,
  path: string,
  request: ImportRequest,
  columns: Record<string, string> | undefined
): Promise<ImportOutcome> {
  const { country, resourceType, isDryRun } = request;
  const report = await importResources(db, path, {
    country,
    type: resourceType,
    isDryRun,
    columns,
  });
  const outcome = {
    ...createEmptyOutcome(),
    createdCount: report.createdCount,
    updatedCount: report.updatedCount,
  };
  for (const [issues, isSkipped] of [
    [report.skippedRows, true],
    [report.warnings, false],
  ] as const) {
    for (const { rowNumber, sheetName, name, reason } of issues)
      addRowReport(outcome, {
        rowNumber,
        sheetName,
        title: name,
        isSkipped,
        problems: [{ code: 'other', detail: reason }],
      });
  }
  return outcome;
}

/** While a required column has no header, the report lists the columns and no rows are read. */
export async function importSheet(
  context: StaffContext,
  type: SheetType,
  request: ImportRequest
): Promise<ImportReport> {
  const { db, media } = context;
  await assertUploaded(db, { field: 'uploadKey', mediaKey: request.uploadKey, kind: 'sheet' });
  const path = media.getFilePath(request.uploadKey);
  const recordColumns = [...SHEET_COLUMNS[type], ID_COLUMN];
  const headers = await readHeaders(path, type === 'resources' ? PROVIDER_COLUMNS : recordColumns);
  const isProviderList =
    type === 'resources' && !recordColumns.every(({ name }) => headers.includes(name));
  const columns = matchHeaders(headers, isProviderList ? PROVIDER_COLUMNS : recordColumns, request);
  if (columns.some(column => column.isRequired && !column.header))
    return { headers, columns, ...createEmptyOutcome() };

  const headerByColumn = Object.fromEntries(
    columns.flatMap(({ name, header }) => (header ? [[name, header]] : []))
  );
  const outcome = isProviderList
    ? await importProviderList(db, path, request, request.headerByColumn && headerByColumn)
    : await importRecords(db, type, path, headerByColumn, request.isDryRun);
  if (!request.isDryRun) await context.writeAuditEntry({ action: 'import', targetType: type });
  return { headers, columns, ...outcome };
}
