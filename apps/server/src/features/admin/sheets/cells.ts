const FORMULA_START = /^'*[=+\-@\t\r＝＋－＠]/;
const NEGATIVE_NUMBER = /^-\d+(\.\d+)?$/;
const TRUE_WORDS = ['true', 'yes', 'y', '1', 'x'];
const FALSE_WORDS = ['false', 'no', 'n', '0', ''];

/** Prefixes an apostrophe, which makes a spreadsheet program treat the cell as text. */
export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) && !NEGATIVE_NUMBER.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}

// Each parser returns text that it cannot convert unchanged, so that the schema reports it.

export function parseBoolean(cell: string): unknown {
  if (TRUE_WORDS.includes(cell.toLowerCase())) return true;
  return FALSE_WORDS.includes(cell.toLowerCase()) ? false : cell;
}

export function parseNumber(cell: string): unknown {
  if (cell === '') return undefined;
  return Number.isFinite(Number(cell)) ? Number(cell) : cell;
}

export function parseKeyword(cell: string): string {
  return cell.toLowerCase().replace(/\s+/g, '_');
}

/** Reads A to D, or 1 to 4. */
export function parseOptionIndex(cell: string): unknown {
  const index = Math.max(
    ['A', 'B', 'C', 'D'].indexOf(cell.toUpperCase()),
    ['1', '2', '3', '4'].indexOf(cell)
  );
  return index < 0 ? cell : index;
}
