import { idSchema } from '@steadykin/domain';
import {
  isSameValue,
  RECORD_SCHEMAS,
  selectChangedValues,
  type RecordValues,
  type RowProblem,
  type SheetType,
} from '@steadykin/domain/admin';
import { inArray, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../../../platform/database/connection';
import { createTitleSortKey } from '../../../platform/database/title-indexes';
import { acquireLock } from '../../../platform/database/locks';
import {
  cleanCell,
  readTable,
  type TableLayout,
  type TableRecord,
} from '../../../platform/spreadsheet';
import { findRows, selectValues } from '../record-rows';
import { RECORD_STORES } from '../record-stores';
import { saveChanges } from '../record-writes';
import { escapeFormula, unescapeFormula } from './cells';
import { detectDateOrder, normalizeDate, type DateOrder } from './dates';
import {
  addRowReport,
  addSampleTitle,
  createEmptyOutcome,
  type ImportOutcome,
} from './import-outcome';
import { formatCells, getColumnPath, parseCells, SHEET_COLUMNS, type SheetCells } from './layouts';

const BATCH_SIZE = 500;
const MAX_QUOTED_VALUE_LENGTH = 40;
const CODE_FENCE = /^(`{3,}|~{3,})\w*$/;
const TITLE_COLUMNS: Record<SheetType, string> = {
  tips: 'text',
  flashcards: 'front',
  questions: 'stem',
  resources: 'name',
};

type SheetRecord = TableRecord<string>;

interface ImportRun {
  db: Database;
  type: SheetType;
  isDryRun: boolean;
  outcome: ImportOutcome;
  /** The id, or without one the content, of each row accepted so far. */
  acceptedKeys: Set<string>;
}

function getRecordId({ values }: SheetRecord): string | undefined {
  return idSchema.safeParse(values.id?.toLowerCase()).data;
}

function getRecordTitle(type: SheetType, { values }: SheetRecord): string {
  return unescapeFormula(values[TITLE_COLUMNS[type]] ?? '');
}

/** CSV copied from a Markdown document or a chat assistant often keeps its fence lines. */
function isCodeFence({ values }: SheetRecord): boolean {
  return CODE_FENCE.test(Object.values(values).join(''));
}

/** Reading normalizes whitespace, so a stored cell is kept unless the sheet changed it. */
function overlayCells(storedCells: SheetCells, { values }: SheetRecord): SheetCells {
  const cells = { ...storedCells };
  for (const [name, cell = ''] of Object.entries(values)) {
    if (cell !== cleanCell(escapeFormula(storedCells[name] ?? '')))
      cells[name] = unescapeFormula(cell);
  }
  return cells;
}

function describeIssue(type: SheetType, cells: SheetCells, issue: z.core.$ZodIssue): RowProblem {
  const column = SHEET_COLUMNS[type].find(candidate =>
    getColumnPath(candidate).every((key, index) => key === issue.path[index])
  )?.name;
  if (column && !cells[column]) return { column, code: 'required' };
  if (issue.code === 'too_big' && issue.origin === 'string') return { column, code: 'too_long' };
  if (issue.code === 'too_small' && issue.origin === 'string') return { column, code: 'too_short' };
  const value = column && cells[column]?.slice(0, MAX_QUOTED_VALUE_LENGTH);
  return { column, code: column === 'date' ? 'invalid_date' : 'invalid', value };
}

/** Loads the records that the batch names by id, or might repeat. */
async function loadStoredValues(
  { db, type }: ImportRun,
  batch: SheetRecord[]
): Promise<Map<string, RecordValues>> {
  const { table, title } = RECORD_STORES[type];
  const ids = batch.flatMap(record => getRecordId(record) ?? []);
  const titleKeys = batch
    .filter(record => !getRecordId(record))
    .map(record => createTitleSortKey(sql`${getRecordTitle(type, record)}`));
  const rows = [
    ...(await findRows(db, type, inArray(table.id, ids))),
    ...(await findRows(db, type, inArray(createTitleSortKey(title), titleKeys))),
  ];
  return new Map(rows.map(row => [row.id, selectValues(type, row)]));
}

async function importBatch(run: ImportRun, batch: SheetRecord[]): Promise<void> {
  const { db, type, isDryRun, outcome, acceptedKeys } = run;
  const storedValuesById = await loadStoredValues(run, batch);
  const storedContents = new Set(
    [...storedValuesById.values()].map(values => JSON.stringify(formatCells(type, values)))
  );
  const newRows: RecordValues[] = [];

  for (const record of batch) {
    const { rowNumber, sheetName } = record;
    const title = getRecordTitle(type, record);
    const skipRow = (problems: RowProblem[]): void =>
      addRowReport(outcome, { rowNumber, sheetName, title, isSkipped: true, problems });
    const id = getRecordId(record);
    const storedValues = id ? storedValuesById.get(id) : undefined;
    const cells = overlayCells(storedValues ? formatCells(type, storedValues) : {}, record);
    const { data: values, error } = RECORD_SCHEMAS[type].safeParse(parseCells(type, cells));
    if (record.problem || !values) {
      skipRow(
        record.problem || !error
          ? [{ code: 'unreadable' }]
          : error.issues.map(issue => describeIssue(type, cells, issue))
      );
      continue;
    }
    const key = id ?? JSON.stringify(formatCells(type, values));
    if (acceptedKeys.has(key)) {
      skipRow([{ code: 'repeated' }]);
      continue;
    }
    acceptedKeys.add(key);
    if (storedValues ? isSameValue(storedValues, values) : storedContents.has(key)) {
      outcome.unchangedCount++;
      continue;
    }

    addSampleTitle(outcome, title);
    if (id && storedValues) {
      outcome.updatedCount++;
      if (!isDryRun) await saveChanges(db, type, id, selectChangedValues(storedValues, values));
    } else {
      outcome.createdCount++;
      newRows.push({ ...values, id });
    }
  }
  if (!isDryRun && newRows.length > 0) await db.insert(RECORD_STORES[type].table).values(newRows);
}

/** Returns undefined when no date in the sheet proves an order, or when two dates disagree. */
async function readDateOrder(
  path: string,
  layout: TableLayout<string>
): Promise<DateOrder | undefined> {
  if (!('date' in layout.aliases)) return undefined;
  const orders = new Set<DateOrder>();
  for await (const { values } of readTable(path, layout)) {
    const order = detectDateOrder(values.date ?? '');
    if (order) orders.add(order);
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** A row with the id of a record updates it. Any other row is added, unless an equal record exists. */
export async function importRecords(
  db: Database,
  type: SheetType,
  path: string,
  headerByColumn: Record<string, string>,
  isDryRun: boolean
): Promise<ImportOutcome> {
  const run: ImportRun = {
    db,
    type,
    isDryRun,
    outcome: createEmptyOutcome(),
    acceptedKeys: new Set(),
  };
  // Serializes imports of one type, so that a repeated commit adds nothing.
  await acquireLock(db, `import:${type}`);
  const aliases = Object.fromEntries(
    Object.entries(headerByColumn).map(([name, header]) => [name, [header]])
  );
  const layout = { aliases, requiredColumns: Object.keys(aliases) };
  const dateOrder = await readDateOrder(path, layout);
  const batch: SheetRecord[] = [];
  for await (const record of readTable(path, layout)) {
    if (isCodeFence(record)) continue;
    record.values.date &&= normalizeDate(record.values.date, dateOrder);
    if (batch.push(record) === BATCH_SIZE) await importBatch(run, batch.splice(0));
  }
  await importBatch(run, batch);
  return run.outcome;
}
