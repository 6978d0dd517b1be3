export { loadBulkGeocoder, type BulkGeocoder } from './bulk-geocoder';
export { geocodeQuery } from './geocode-query';
export type { GeocodeMatch } from './geocode-match';
export { listLargestCities, type City } from './largest-cities';
export { preloadGeocoder } from './load-index';
