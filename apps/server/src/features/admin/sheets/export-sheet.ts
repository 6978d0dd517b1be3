import type { SheetType } from '@steadykin/domain/admin';
import { stringify } from 'csv-stringify/sync';
import type { Database } from '../../../platform/database/connection';
import { orderByCreation, selectPage } from '../../../platform/pagination';
import { getRowColumns } from '../record-rows';
import { RECORD_STORES } from '../record-stores';
import { escapeFormula } from './cells';
import { formatCells, SHEET_COLUMNS } from './layouts';

const EXPORT_PAGE_SIZE = 1000;

/** Yields a CSV file in chunks. Its byte order mark makes Excel read it as UTF-8. */
export async function* exportSheet(db: Database, type: SheetType): AsyncGenerator<Uint8Array> {
  const { table } = RECORD_STORES[type];
  yield Buffer.from(
    stringify([['id', ...SHEET_COLUMNS[type].map(column => column.name)]], { bom: true })
  );

  let cursor: string | undefined;
  do {
    const query = db
      .select({ ...getRowColumns(type), id: table.id, sortKey: table.createdAt })
      .from(table);
    const page = await selectPage(query, undefined, orderByCreation(table, 'oldest'), {
      cursor,
      limit: EXPORT_PAGE_SIZE,
    });
    const rows = page.items.map(row => [
      row.id,
      ...Object.values(formatCells(type, row)).map(escapeFormula),
    ]);
    // Quoting every cell keeps a semicolon from starting a new cell where that is the list separator.
    yield Buffer.from(stringify(rows, { quoted: true }));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
