import type { ImportReport, RowReport } from '@steadykin/domain/admin';

const MAX_ROW_REPORT_COUNT = 1000;
const MAX_SAMPLE_COUNT = 3;
const MAX_TITLE_LENGTH = 120;

export type ImportOutcome = Omit<ImportReport, 'headers' | 'columns'>;

export function createEmptyOutcome(): ImportOutcome {
  return {
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: 0,
    rows: [],
    sampleTitles: [],
  };
}

export function addRowReport(outcome: ImportOutcome, row: RowReport): void {
  if (row.isSkipped) outcome.skippedCount++;
  if (outcome.rows.length < MAX_ROW_REPORT_COUNT)
    outcome.rows.push({ ...row, title: row.title.slice(0, MAX_TITLE_LENGTH) });
}

export function addSampleTitle({ sampleTitles }: ImportOutcome, title: string): void {
  if (sampleTitles.length < MAX_SAMPLE_COUNT) sampleTitles.push(title.slice(0, MAX_TITLE_LENGTH));
}
