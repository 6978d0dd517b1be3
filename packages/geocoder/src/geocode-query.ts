import { isCountryName, normalizeCountry } from './countries';
import { toGeocodeMatch, type GeocodeMatch } from './geocode-match';
import { loadIndex } from './load-index';
import {
  findLocations,
  type Location,
  type LocationCandidate,
  type LocationIndex,
} from './location-index';
import { normalizeName } from './normalize-name';
import { findPostcodeMatch, parsePostcode } from './postcodes';
import { rankCandidates } from './ranking';
import { parseRegion } from './regions';

const MAX_QUERY_LENGTH = 200;
const MAX_MATCH_COUNT = 8;
/** A house number and an English street name, as in "12 Oak St, Durham, NC". */
const STREET_PATTERN =
  /^\s*\d+\s[^,]+\b(st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|boulevard|ct|court|way|pl|place)\.?\s*,/i;

/** Whether `words` name the location's region, its country, or its region and then its country. */
function matchesQualifier(location: Location, words: string[]): boolean {
  for (let splitIndex = 0; splitIndex <= words.length; splitIndex++) {
    const regionText = words.slice(0, splitIndex).join(' ');
    const countryText = words.slice(splitIndex).join(' ');
    const matchesRegion =
      !regionText || parseRegion(regionText, location.country) === location.region;
    if (matchesRegion && (!countryText || isCountryName(countryText, location.country)))
      return true;
  }
  return false;
}

/** Reads the longest leading words that name a town as the town, and the rest as its qualifier. */
function findQualifiedTowns(index: LocationIndex, words: string[]): LocationCandidate[] {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const candidates = findLocations(index, words.slice(0, wordCount).join(' ')).filter(candidate =>
      matchesQualifier(candidate, words.slice(wordCount))
    );
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Handles a qualifier that the datasets lack, such as the county in "Reading, Berkshire". */
function findTownsBeforeComma(
  index: LocationIndex,
  text: string,
  country?: string
): LocationCandidate[] {
  const [town = '', qualifier = ''] = text.split(/[,،，]/);
  if (country && parseRegion(qualifier, country)) return [];
  return findLocations(index, normalizeName(town));
}

async function findTowns(text: string, country?: string): Promise<LocationCandidate[]> {
  const words = normalizeName(text).split(' ').filter(Boolean);
  if (words.length === 0) return [];

  const cityIndex = await loadIndex('cities');
  const cities = findQualifiedTowns(cityIndex, words);
  if (cities.length > 0) return cities;

  // ZIP code records name US towns that are too small for the city dataset.
  const postalTowns = findQualifiedTowns(await loadIndex('postcodes'), words);
  return postalTowns.length > 0 ? postalTowns : findTownsBeforeComma(cityIndex, text, country);
}

/** Keeps the first of any matches that a user could not tell apart in a list. */
function removeDuplicateNames(matches: GeocodeMatch[]): GeocodeMatch[] {
  return matches.filter(
    (match, index) =>
      matches.findIndex(other => other.name === match.name && other.country === match.country) ===
      index
  );
}

/**
 * Resolves a typed postcode or town, best match first. `country` is the user's ISO 3166-1 alpha-2
 * code; it decides between ambiguous matches. An unknown postcode or town returns an empty array.
 */
export async function geocodeQuery(query: string, country?: string): Promise<GeocodeMatch[]> {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const preferredCountry = country ? normalizeCountry(country) : undefined;

  const postcode = parsePostcode(query, preferredCountry);
  const postcodeMatch = postcode && findPostcodeMatch(await loadIndex('postcodes'), postcode);
  if (postcodeMatch) return [postcodeMatch];

  // An unsupported postcode may accompany a known town, as in "28001 Madrid".
  const townText = query
    .replace(STREET_PATTERN, '')
    .replace(/[\p{L}\p{N}]*\p{N}[\p{L}\p{N}]*/gu, ' ');
  const candidates = rankCandidates(await findTowns(townText, preferredCountry), preferredCountry);
  const matches = candidates.map(candidate => toGeocodeMatch(candidate));
  return removeDuplicateNames(matches).slice(0, MAX_MATCH_COUNT);
}
