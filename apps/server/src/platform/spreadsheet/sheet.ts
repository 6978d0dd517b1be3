import { ApiError } from '../api-error';

/** A file's path, which is streamed, or its content. */
export type SpreadsheetSource = string | Buffer;

export interface SheetRow {
  /** The row's number as a spreadsheet program shows it, from 1. */
  rowNumber: number;
  /** Set only for a workbook with several sheets. */
  sheetName?: string;
  cells: string[];
  /** Parallel to `cells`; set only for XLSX. */
  hyperlinks?: (string | undefined)[];
}

export function createSpreadsheetError(message: string): ApiError {
  return new ApiError(400, 'invalid_spreadsheet', message);
}

/** Removes invisible characters and padding that copying and pasting leave in a cell. */
export function cleanCell(text: string): string {
  return text
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]/g, ' ')
    .replace(/(?!\n)\p{Cc}|[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060]/gu, '')
    .replace(/[０-９]/g, digit => digit.normalize('NFKC'))
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .normalize('NFC');
}
