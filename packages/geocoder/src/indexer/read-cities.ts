import { COLUMN_INDEXES, readCityDump } from '../city-dump';
import { isUsTerritory, normalizeCountry } from '../countries';
import type { KeyedLocation } from '../location-index';
import { normalizeName } from '../normalize-name';
import { findRegionByGeoNamesCode } from '../regions';

/** GeoNames feature codes of historical, abandoned and destroyed settlements. */
const UNINHABITED_FEATURE_CODES = new Set(['PPLH', 'PPLQ', 'PPLW']);
/** Smaller towns are indexed by their own name only, which bounds memory and build time. */
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 10_000;

function parseCity(line: string): KeyedLocation | undefined {
  const fields = line.split('\t');
  const readField = (column: keyof typeof COLUMN_INDEXES): string =>
    fields[COLUMN_INDEXES[column]] ?? '';
  if (UNINHABITED_FEATURE_CODES.has(readField('featureCode'))) return undefined;

  const countryCode = readField('countryCode');
  const population = Number(readField('population'));
  const region = isUsTerritory(countryCode)
    ? countryCode
    : findRegionByGeoNamesCode(readField('admin1Code'), countryCode);
  const alternateNames =
    population >= MIN_POPULATION_FOR_ALTERNATE_NAMES ? readField('alternateNames').split(',') : [];

  return {
    name: readField('name'),
    region: region ?? '',
    country: normalizeCountry(countryCode),
    lat: Number(readField('latitude')),
    lng: Number(readField('longitude')),
    population,
    primaryKeys: [...new Set([readField('name'), readField('asciiName')])].map(normalizeName),
    alternateKeys: alternateNames.map(normalizeName),
  };
}

export function readCities(): KeyedLocation[] {
  return readCityDump()
    .toString()
    .trimEnd()
    .split('\n')
    .flatMap(line => parseCity(line) ?? []);
}
