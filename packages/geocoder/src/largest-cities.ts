import { loadIndex } from './load-index';
import { countLocations, readLocation, type Location } from './location-index';

/** Unlike in a `GeocodeMatch`, `name` excludes the region. */
export type City = Location;

/** Returns the `count` most populous cities, largest first, optionally within one `country`. */
export async function listLargestCities(count: number, country?: string): Promise<City[]> {
  if (!Number.isInteger(count) || count < 0) {
    throw new RangeError(`count must be a non-negative integer; received ${count}`);
  }
  const index = await loadIndex('cities');
  const locationCount = countLocations(index);
  const cities: City[] = [];
  for (let recordIndex = 0; recordIndex < locationCount && cities.length < count; recordIndex++) {
    const city = readLocation(index, recordIndex);
    if (!country || city.country === country.toUpperCase()) cities.push(city);
  }
  return cities;
}
