import { normalizeCountry } from './countries';
import { toGeocodeMatch, type GeocodeMatch } from './geocode-match';
import { loadIndex } from './load-index';
import {
  findLocations,
  type IndexName,
  type LocationCandidate,
  type LocationIndex,
} from './location-index';
import { normalizeName } from './normalize-name';
import { parseAddress } from './parse-address';
import { findPostcodeMatch, parsePostcode } from './postcodes';
import { rankCandidates, scoreCandidate } from './ranking';
import { parseRegion } from './regions';

/** Synchronous lookups for imports. None returns a location outside `country`. */
export interface BulkGeocoder {
  findPostcode(postcode: string, country: string): GeocodeMatch | undefined;
  /** `region` is a state or province, by name or abbreviation. An ambiguous town has no match. */
  findTown(town: string, region: string | undefined, country: string): GeocodeMatch | undefined;
  /** Locates a one-line postal address by its postcode, or else by its town. */
  findAddress(address: string, country: string): GeocodeMatch | undefined;
}

type Indexes = Record<IndexName, LocationIndex>;

const MAX_CACHE_SIZE = 100_000;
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

function findTownMatch(
  indexes: Indexes,
  town: string,
  region: string | undefined,
  country: string
): GeocodeMatch | undefined {
  const regionCode = region ? parseRegion(region, country) : undefined;
  const key = normalizeName(town);
  const isInArea = (candidate: LocationCandidate): boolean =>
    candidate.country === country && (!regionCode || candidate.region === regionCode);

  const cities = findLocations(indexes.cities, key).filter(isInArea);
  const candidates = rankCandidates(
    cities.length > 0 ? cities : findLocations(indexes.postcodes, key).filter(isInArea)
  );
  if (!candidates[0] || (!regionCode && isAmbiguous(candidates))) return undefined;
  return toGeocodeMatch(candidates[0]);
}

/** The returned object caches its results, so create one per import and then discard it. */
export async function loadBulkGeocoder(): Promise<BulkGeocoder> {
  const [postcodes, cities] = await Promise.all([loadIndex('postcodes'), loadIndex('cities')]);
  const matchCache = new Map<string, GeocodeMatch | undefined>();

  function getCachedMatch(
    cacheKey: string,
    findMatch: () => GeocodeMatch | undefined
  ): GeocodeMatch | undefined {
    if (matchCache.has(cacheKey)) return matchCache.get(cacheKey);
    if (matchCache.size >= MAX_CACHE_SIZE) matchCache.clear();
    const match = findMatch();
    matchCache.set(cacheKey, match);
    return match;
  }

  const geocoder: BulkGeocoder = {
    findPostcode(postcode, country) {
      const countryCode = normalizeCountry(country);
      const text = countryCode === 'US' ? restoreLeadingZeros(postcode.trim()) : postcode;
      const parsedPostcode = parsePostcode(text, countryCode);
      if (parsedPostcode?.country !== countryCode) return undefined;
      return getCachedMatch(parsedPostcode.code, () =>
        findPostcodeMatch(postcodes, parsedPostcode)
      );
    },

    findTown(town, region, country) {
      return getCachedMatch([town, region, country].join('\t'), () =>
        findTownMatch({ postcodes, cities }, town, region, normalizeCountry(country))
      );
    },

    findAddress(address, country) {
      const { postcode, region, townCandidates } = parseAddress(address, normalizeCountry(country));
      const postcodeMatch = postcode ? geocoder.findPostcode(postcode, country) : undefined;
      return (
        postcodeMatch ??
        townCandidates.map(town => geocoder.findTown(town, region, country)).find(Boolean)
      );
    },
  };
  return geocoder;
}
