import { normalizeDigits } from '../../../i18n/typed-text';

/** Accepts a comma as the decimal mark. Returns null for no text and NaN for other text. */
export function parseDecimal(text: string): number | null {
  const normalized = normalizeDigits(text).trim().replace(/[,٫]/, '.');
  if (normalized === '') return null;
  return /^-?(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : NaN;
}

/** Like `parseDecimal`, but reads "1,000", "1.000" and "1 000" as one thousand. */
export function parseInteger(text: string): number | null {
  const normalized = normalizeDigits(text).trim();
  const isGrouped = /^[1-9]\d{0,2}([,.٬\s]\d{3})+$/.test(normalized);
  return parseDecimal(isGrouped ? normalized.replace(/\D/g, '') : normalized);
}

export function getCurrencyDigitCount(currency: string): number {
  if (!/^[a-z]{3}$/i.test(currency)) return 2;
  return (
    new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
      .maximumFractionDigits ?? 2
  );
}

/** Returns NaN when `text` has more decimals than the currency, as "1,250" has for dollars. */
export function parsePriceMinor(text: string, digitCount: number): number | null {
  const amount = parseDecimal(text);
  if (amount === null) return null;
  const decimalCount = normalizeDigits(text).trim().split(/[.,٫]/)[1]?.length ?? 0;
  return decimalCount > digitCount ? NaN : Math.round(amount * 10 ** digitCount);
}
