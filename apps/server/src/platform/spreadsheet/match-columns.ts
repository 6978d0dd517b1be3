/** The header names accepted for each column, best first. The column's own key is always accepted. */
export type ColumnAliases<Column extends string> = Record<Column, readonly string[]>;

export type ColumnIndexes<Column extends string> = Map<Column, number>;

/** Ignores case, accents, spacing, punctuation and a note in parentheses. */
export function normalizeHeader(header: string): string {
  return header
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\([^)]*\)/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the index of each column that `headerCells` names. A cell matches at most one column. */
export function matchColumns<Column extends string>(
  headerCells: string[],
  aliases: ColumnAliases<Column>
): ColumnIndexes<Column> {
  const headers = headerCells.map(normalizeHeader);
  const indexes: ColumnIndexes<Column> = new Map();
  for (const column of Object.keys(aliases) as Column[]) {
    const usedIndexes = [...indexes.values()];
    const index = [...aliases[column], column]
      .flatMap(alias => [headerCells.indexOf(alias), headers.indexOf(normalizeHeader(alias))])
      .find(candidate => candidate >= 0 && !usedIndexes.includes(candidate));
    if (index !== undefined) indexes.set(column, index);
  }
  return indexes;
}
