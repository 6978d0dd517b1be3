import type { Location } from './location-index';

export interface GeocodeMatch {
  /** Display name, with the region where it is known: `Springfield, IL`, `Allston, MA 02134`. */
  name: string;
  /** ISO 3166-1 alpha-2 code. US territories are reported as `US`. */
  country: string;
  lat: number;
  lng: number;
}

export function toGeocodeMatch(location: Location, postcode?: string): GeocodeMatch {
  const { name, region, country, lat, lng } = location;
  const suffix = [region, postcode].filter(Boolean).join(' ');
  return { name: suffix ? `${name}, ${suffix}` : name, country, lat, lng };
}
