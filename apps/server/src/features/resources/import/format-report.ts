import type { ResourceImportIssue, ResourceImportReport } from '@steadykin/domain/resources';

function formatIssue(
  prefix: string,
  { rowNumber, sheetName, name, reason }: ResourceImportIssue
): string {
  const sheetText = sheetName ? ` of sheet "${sheetName}"` : '';
  const nameText = name ? ` (${name})` : '';
  return `${prefix} row ${rowNumber}${sheetText}${nameText}: ${reason}`.replaceAll('\n', ' ');
}

export function formatImportReport(report: ResourceImportReport): string {
  const {
    rowCount,
    createdCount,
    updatedCount,
    mergedCount,
    filteredCount,
    approximateCount,
    skippedRows,
    warnings,
  } = report;
  const filteredText =
    filteredCount > 0
      ? `, ${filteredCount} filtered out as individuals, inactive or in other taxonomies`
      : '';
  return [
    ...warnings.map(issue => formatIssue('Warning for', issue)),
    ...skippedRows.map(issue => formatIssue('Skipped', issue)),
    `Read ${rowCount} rows: ${createdCount} created, ${updatedCount} updated, ${mergedCount} merged as repeats, ${skippedRows.length} skipped${filteredText}.`,
    `${approximateCount} were located by postcode or town and are marked approximate.`,
  ].join('\n');
}
