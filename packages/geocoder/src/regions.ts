import { normalizeName } from './normalize-name';
import { REGIONS_BY_COUNTRY } from './region-data';

const regionByKey = new Map<string, string>();
const regionByGeoNamesCode = new Map<string, string>();

for (const [country, rows] of Object.entries(REGIONS_BY_COUNTRY)) {
  for (const [geoNamesCode, abbreviation, name] of rows) {
    regionByKey.set(`${country}:${normalizeName(abbreviation)}`, abbreviation);
    regionByKey.set(`${country}:${normalizeName(name)}`, abbreviation);
    regionByGeoNamesCode.set(`${country}:${geoNamesCode}`, abbreviation);
  }
}

/** Returns the abbreviation of the region of `country` that `text` names or abbreviates. */
export function parseRegion(text: string, country: string): string | undefined {
  const key = normalizeName(text);
  // The second lookup accepts dotted abbreviations such as "N.C.".
  return (
    regionByKey.get(`${country}:${key}`) ?? regionByKey.get(`${country}:${key.replaceAll(' ', '')}`)
  );
}

export function findRegionByGeoNamesCode(code: string, country: string): string | undefined {
  return regionByGeoNamesCode.get(`${country}:${code}`);
}
