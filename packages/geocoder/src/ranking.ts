import type { LocationCandidate } from './location-index';

/** The dataset's inclusion threshold; used for records whose population is unknown. */
const MIN_POPULATION = 500;
/** Ranks Paris, Texas above Paris, France for a user in the US. */
const PREFERRED_COUNTRY_WEIGHT = 1000;
/** Ranks a city's own name above a translation or former name of a somewhat larger city. */
const ALTERNATE_NAME_WEIGHT = 0.01;

export function scoreCandidate(candidate: LocationCandidate, preferredCountry?: string): number {
  const countryWeight = candidate.country === preferredCountry ? PREFERRED_COUNTRY_WEIGHT : 1;
  const nameWeight = candidate.isAlternateName ? ALTERNATE_NAME_WEIGHT : 1;
  return Math.max(candidate.population, MIN_POPULATION) * countryWeight * nameWeight;
}

export function rankCandidates(
  candidates: LocationCandidate[],
  preferredCountry?: string
): LocationCandidate[] {
  return [...candidates].sort(
    (a, b) => scoreCandidate(b, preferredCountry) - scoreCandidate(a, preferredCountry)
  );
}
