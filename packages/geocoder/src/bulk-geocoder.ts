import { normalizeCountry } from './countries';
import { toGeocodeMatch, type GeocodeMatch } from './geocode-match';
import { loadIndex } from './load-index';
import { findLocations, type LocationCandidate } from './location-index';
import { normalizeName } from './normalize-name';
import { findPostcodeMatch, parsePostcode } from './postcodes';
import { rankCandidates, scoreCandidate } from './ranking';
import { parseRegion } from './regions';

/** Synchronous lookups for imports. Neither returns a location outside `country`. */
export interface BulkGeocoder {
  findPostcode(postcode: string, country: string): GeocodeMatch | undefined;
  /** `region` is a state or province, by name or abbreviation. An ambiguous town has no match. */
  findTown(town: string, region: string | undefined, country: string): GeocodeMatch | undefined;
}

/** How far the best candidate must outscore the next when no region separates them. */
const MIN_SCORE_RATIO = 10;

/** Spreadsheets store ZIP codes as numbers, which turns 02134 into 2134. */
function restoreLeadingZeros(zipCode: string): string {
  if (/^\d{3,4}$/.test(zipCode)) return zipCode.padStart(5, '0');
  if (/^\d{7,8}$/.test(zipCode)) return zipCode.padStart(9, '0');
  return zipCode;
}

function isAmbiguous([best, next]: LocationCandidate[]): boolean {
  if (!best || !next) return false;
  return scoreCandidate(best) < scoreCandidate(next) * MIN_SCORE_RATIO;
}

export async function loadBulkGeocoder(): Promise<BulkGeocoder> {
  const [postcodeIndex, cityIndex] = await Promise.all([
    loadIndex('postcodes'),
    loadIndex('cities'),
  ]);

  return {
    findPostcode(postcode, country) {
      const countryCode = normalizeCountry(country);
      const text = countryCode === 'US' ? restoreLeadingZeros(postcode.trim()) : postcode;
      const parsedPostcode = parsePostcode(text, countryCode);
      if (parsedPostcode?.country !== countryCode) return undefined;
      return findPostcodeMatch(postcodeIndex, parsedPostcode);
    },

    findTown(town, region, country) {
      const countryCode = normalizeCountry(country);
      const regionCode = region ? parseRegion(region, countryCode) : undefined;
      const key = normalizeName(town);
      const isInArea = (candidate: LocationCandidate): boolean =>
        candidate.country === countryCode && (!regionCode || candidate.region === regionCode);

      const cities = findLocations(cityIndex, key).filter(isInArea);
      const candidates = rankCandidates(
        cities.length > 0 ? cities : findLocations(postcodeIndex, key).filter(isInArea)
      );
      if (!candidates[0] || (!regionCode && isAmbiguous(candidates))) return undefined;
      return toGeocodeMatch(candidates[0]);
    },
  };
}
