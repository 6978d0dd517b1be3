import { toGeocodeMatch, type GeocodeMatch } from './geocode-match';
import { findLocations, type LocationIndex } from './location-index';

export interface Postcode {
  country: 'US' | 'CA';
  /** A five-digit ZIP code, or the first three characters of a Canadian postal code. */
  code: string;
}

const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const ZIP_PLUS_FOUR_PATTERN = /\b(\d{5})[- ]?\d{4}$/;
const ZIP_PATTERN = /\b(\d{5})$/;
const CANADIAN_POSTCODE_PATTERN = /\b([A-Z]\d[A-Z])[- ]?\d[A-Z]\d$/;
const CANADIAN_PREFIX_PATTERN = /\b([A-Z]\d[A-Z])$/;

/**
 * Extracts the postcode that ends `text`. The short formats also exist in other countries (28001 is
 * in Madrid, E1W in London), so they are accepted only when `country` matches or is unknown.
 */
export function parsePostcode(text: string, country?: string): Postcode | undefined {
  const input = text
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .trim()
    .toUpperCase();
  const acceptsZip = country === undefined || country === 'US';
  const acceptsPrefix = country === undefined || country === 'CA';

  const zipMatch =
    ZIP_PLUS_FOUR_PATTERN.exec(input) ?? (acceptsZip ? ZIP_PATTERN.exec(input) : null);
  if (zipMatch?.[1]) return { country: 'US', code: zipMatch[1] };

  const canadianMatch =
    CANADIAN_POSTCODE_PATTERN.exec(input) ??
    (acceptsPrefix ? CANADIAN_PREFIX_PATTERN.exec(input) : null);
  if (canadianMatch?.[1]) return { country: 'CA', code: canadianMatch[1] };

  return undefined;
}

/** The colon keeps postcode keys distinct from town keys, which contain no punctuation. */
export function createPostcodeKey({ country, code }: Postcode): string {
  return `${country}:${code}`;
}

export function findPostcodeMatch(
  index: LocationIndex,
  postcode: Postcode
): GeocodeMatch | undefined {
  const [location] = findLocations(index, createPostcodeKey(postcode));
  return location && toGeocodeMatch(location, postcode.code);
}
