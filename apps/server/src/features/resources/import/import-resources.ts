import type { ResourceImportIssue, ResourceImportReport } from '@steadykin/domain/resources';
import { loadBulkGeocoder } from '@steadykin/geocoder';
import { TransactionRollbackError } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { acquireLock } from '../../../platform/database/locks';
import type { SpreadsheetSource } from '../../../platform/spreadsheet';
import { convertRecord, type ImportDefaults, type ImportedResource } from './convert-record';
import { readSourceRecords } from './read-source';
import { RowError, type ColumnHeaders, type SourceRecord } from './source-record';
import { upsertResources } from './upsert-resources';

const BATCH_SIZE = 500;
const PROGRESS_INTERVAL_ROWS = 50_000;

export interface ImportOptions extends ImportDefaults {
  /** Replaces the recognition of column names. Columns that it does not list are not read. */
  columns?: ColumnHeaders;
  /** Produces the same report and saves nothing. */
  isDryRun?: boolean;
  onProgress?(rowCount: number): void;
}

function createIssue(
  { rowNumber, sheetName, values }: SourceRecord,
  reason: string
): ResourceImportIssue {
  return { rowNumber, sheetName, name: values.name ?? '', reason };
}

async function writeRecords(
  transaction: Database,
  source: SpreadsheetSource,
  options: ImportOptions,
  report: ResourceImportReport
): Promise<void> {
  const geocoder = await loadBulkGeocoder();
  const importedIds = new Set<string>();
  const batch = new Map<string, ImportedResource>();

  function countRow(): void {
    if (++report.rowCount % PROGRESS_INTERVAL_ROWS === 0) options.onProgress?.(report.rowCount);
  }

  function countFilteredRow(): void {
    report.filteredCount++;
    countRow();
  }

  function convertOrSkip(record: SourceRecord): ImportedResource | undefined {
    try {
      if (record.problem) throw new RowError(record.problem);
      const { resource, warnings } = convertRecord(record.values, options, geocoder);
      report.warnings.push(...warnings.map(warning => createIssue(record, warning)));
      return resource;
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      report.skippedRows.push(createIssue(record, error.message));
      return undefined;
    }
  }

  async function flushBatch(): Promise<void> {
    report.createdCount += await upsertResources(transaction, [...batch.values()]);
    batch.clear();
  }

  for await (const record of readSourceRecords(source, options.columns, countFilteredRow)) {
    countRow();
    const resource = convertOrSkip(record);
    if (!resource) continue;
    if (importedIds.has(resource.id)) report.mergedCount++;
    else if (resource.isApproximate) report.approximateCount++;
    importedIds.add(resource.id);
    // One statement cannot write a row twice, so a repeat starts a new batch.
    if (batch.size >= BATCH_SIZE || batch.has(resource.id)) await flushBatch();
    batch.set(resource.id, resource);
  }
  await flushBatch();
  report.updatedCount = importedIds.size - report.createdCount;
}

/**
 * Imports a CSV, XLSX, NPPES or NCES file in one transaction. A bad row is reported and skipped; an
 * unreadable file throws `invalid_spreadsheet` and saves nothing.
 */
export async function importResources(
  db: Database,
  source: SpreadsheetSource,
  options: ImportOptions
): Promise<ResourceImportReport> {
  const report: ResourceImportReport = {
    rowCount: 0,
    createdCount: 0,
    updatedCount: 0,
    mergedCount: 0,
    filteredCount: 0,
    approximateCount: 0,
    skippedRows: [],
    warnings: [],
  };
  try {
    await db.transaction(async transaction => {
      // Concurrent imports of overlapping files would deadlock.
      await acquireLock(transaction, 'import:resources');
      await writeRecords(transaction, source, options, report);
      if (options.isDryRun) transaction.rollback();
    });
  } catch (error) {
    if (!(error instanceof TransactionRollbackError)) throw error;
  }
  return report;
}
