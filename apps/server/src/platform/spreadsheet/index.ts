export { matchColumns, normalizeHeader, type ColumnAliases } from './match-columns';
export { readHead, readRows } from './read-rows';
export { readTable, type TableLayout, type TableRecord } from './read-table';
export { cleanCell, createSpreadsheetError, type SpreadsheetSource } from './sheet';
