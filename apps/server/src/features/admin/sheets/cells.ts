export const OPTION_LETTERS = ['A', 'B', 'C', 'D'];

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

/** Removes what typing adds to a short value: a final period and full-width letters. */
export function normalizeTypedValue(cell: string): string {
  return cell.normalize('NFKC').replace(/\.$/, '');
}

// Each parser returns text that it cannot convert unchanged, so that the schema reports it.

export function parseBoolean(cell: string): unknown {
  const keyword = parseKeyword(cell);
  if (TRUE_WORDS.includes(keyword)) return true;
  return FALSE_WORDS.includes(keyword) ? false : cell;
}

export function parseNumber(cell: string): unknown {
  if (cell === '') return undefined;
  return Number.isFinite(Number(cell)) ? Number(cell) : cell;
}

export function parseKeyword(cell: string): string {
  return normalizeTypedValue(cell).toLowerCase().replace(/\s+/g, '_');
}

/** Reads A to D, 1 to 4, or the text of one of `options`. A number that names two options is not converted. */
export function parseOptionIndex(cell: string, options: string[]): unknown {
  const letterIndex = OPTION_LETTERS.indexOf(normalizeTypedValue(cell).toUpperCase());
  if (letterIndex >= 0) return letterIndex;
  const indexes = options.flatMap((option, index) => {
    const names = [String(index + 1), option.toUpperCase()];
    return cell && names.includes(cell.toUpperCase()) ? [index] : [];
  });
  return indexes.length === 1 ? indexes[0] : cell;
}
