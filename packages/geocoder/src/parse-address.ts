import { isCountryName } from './countries';
import { parseRegion } from './regions';

export interface AddressParts {
  postcode?: string;
  region?: string;
  /** Spans of the address that may be the town, most likely first. */
  townCandidates: string[];
}

const MAX_NAME_WORD_COUNT = 4;
/** A leading number is a house number, and one after "Box" or "Suite" is not a ZIP code either. */
const ZIP_CODE_PATTERN =
  /(?<=[\p{L}\d.,]\s+|,)(?<!(?:box|suite|ste|unit|drawer)\.?\s+)\d{5}(?:-?\d{4})?\b(?!\s+\p{L}+\s+(?:st|street|rd|road|ave|avenue|dr|drive|blvd|ln|lane)\b)|^\d{5}(?:-?\d{4})?$/giu;
const POSTCODE_PATTERNS: Record<string, RegExp> = {
  US: ZIP_CODE_PATTERN,
  CA: /\b[A-Z]\d[A-Z][ -]?\d[A-Z]\d\b/gi,
};
const WORD_WITH_DIGIT_PATTERN = /\S*\d\S*/g;

/** Returns the last one to four words of `text`, longest first. */
function listSuffixes(text: string): string[] {
  const words = text.split(' ').slice(-MAX_NAME_WORD_COUNT);
  return words.map((_, index) => words.slice(index).join(' '));
}

function removeNumbers(text: string): string {
  return text.replace(WORD_WITH_DIGIT_PATTERN, '').replace(/\s+/g, ' ').trim();
}

/** Splits a one-line postal address in `country` into the parts that can locate it. */
export function parseAddress(address: string, country: string): AddressParts {
  const postcodePattern = POSTCODE_PATTERNS[country];
  const postcode = postcodePattern && address.match(postcodePattern)?.at(-1);
  const rawSegments = address.replace(/\([^)]*\)/g, '').split(/[,،，\n]/);
  const segments = rawSegments
    .map(removeNumbers)
    .filter(segment => segment && !isCountryName(segment, country));

  const lastSegment = segments.at(-1) ?? '';
  const region = listSuffixes(lastSegment).find(suffix => parseRegion(suffix, country));
  const hasStreetFirst =
    /\d/.test(rawSegments[0] ?? '') && (rawSegments.length > 1 || postcodePattern);
  if (!region) {
    // Without a region to confirm it, a street such as "12 Madison" must not pass for a town.
    return {
      postcode,
      townCandidates: segments
        .slice(hasStreetFirst ? 1 : 0)
        .slice(-2)
        .reverse(),
    };
  }
  const townText = lastSegment.slice(0, -region.length).trim() || (segments.at(-2) ?? '');
  return { postcode, region, townCandidates: townText ? listSuffixes(townText) : [] };
}
