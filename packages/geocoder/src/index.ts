export { loadBulkGeocoder, type BulkGeocoder } from './bulk-geocoder';
export { geocodeQuery } from './geocode-query';
export type { GeocodeMatch } from './geocode-match';
export { isCountryName } from './countries';
export { listCities, type City } from './list-cities';
export { normalizeName } from './normalize-name';
export { preloadGeocoder } from './load-index';
