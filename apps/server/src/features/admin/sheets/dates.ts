import { DateTime } from 'luxon';

export type DateOrder = 'dayFirst' | 'monthFirst';

const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}.*$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
// Days since the epoch of spreadsheet programs, for the years 2009 to 2091.
const SERIAL_DATE = /^[4-6]\d{4}$/;
const SERIAL_EPOCH = '1899-12-30';
const MONTH_COUNT = 12;
// Matched after punctuation has been replaced by spaces.
const UNAMBIGUOUS_FORMATS = ['yyyy M d', 'd MMM yy', 'd MMMM yy', 'MMM d yy', 'MMMM d yy'];
const ORDERED_FORMATS: Record<DateOrder, string> = { dayFirst: 'd M yy', monthFirst: 'M d yy' };

function matchYearLastDate(cell: string): number[] | undefined {
  return YEAR_LAST_DATE.exec(cell.replace(TIME_SUFFIX, ''))?.slice(1).map(Number);
}

/** Returns the order that `cell` proves, as 3/14/2027 does and 4/2/2027 does not. */
export function detectDateOrder(cell: string): DateOrder | undefined {
  const [first = 0, second = 0] = matchYearLastDate(cell) ?? [];
  if (first > MONTH_COUNT) return 'dayFirst';
  return second > MONTH_COUNT ? 'monthFirst' : undefined;
}

/**
 * Returns the date as YYYY-MM-DD, or `cell` unchanged when it is invalid, or when it has two
 * readings and `columnOrder` is undefined.
 */
export function normalizeDate(cell: string, columnOrder: DateOrder | undefined): string {
  if (SERIAL_DATE.test(cell))
    return (
      DateTime.fromISO(SERIAL_EPOCH, { zone: 'utc' })
        .plus({ days: Number(cell) })
        .toISODate() ?? cell
    );
  const yearLastParts = matchYearLastDate(cell);
  const isSymmetric = yearLastParts?.[0] === yearLastParts?.[1];
  const order = detectDateOrder(cell) ?? (isSymmetric ? 'dayFirst' : columnOrder);
  const formats = yearLastParts && order ? [ORDERED_FORMATS[order]] : UNAMBIGUOUS_FORMATS;
  const text = cell
    .replace(TIME_SUFFIX, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/, '')
    .replace(/[-/.,\s]+/g, ' ')
    .trim();
  const dates = formats.map(format => DateTime.fromFormat(text, format, { locale: 'en-US' }));
  return dates.find(date => date.isValid)?.toISODate() ?? cell;
}
