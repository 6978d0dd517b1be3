import { getDistanceKm, type Coordinates } from '@steadykin/domain/resources';
import type { BulkGeocoder, GeocodeMatch } from '@steadykin/geocoder';
import { RowError, type SourceValues } from './source-record';

/** Coordinates this far from the row's postcode have a lost sign or swapped columns. */
const MAX_POSTCODE_DISTANCE_KM = 1000;
const COORDINATE_PATTERN = /^([+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?)\s*°?\s*([NSEW])?$/i;
const COORDINATE_LIMITS = { latitude: 90, longitude: 180 };

/** Rewrites the ways that spreadsheets show a negative number: '-7, −7, (7) and 7-. */
function normalizeSign(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace(/[−–]/, '-')
    .replace(/^\((.+)\)$/, '-$1')
    .replace(/^(.+)-$/, '-$1');
}

function parseCoordinate(text: string, axis: keyof typeof COORDINATE_LIMITS): number {
  const [, digits, hemisphere = ''] = COORDINATE_PATTERN.exec(normalizeSign(text)) ?? [];
  const value = Number(digits?.replace(',', '.'));
  const limit = COORDINATE_LIMITS[axis];
  if (!(Math.abs(value) <= limit))
    throw new RowError(
      `${axis} must be decimal degrees from -${limit} to ${limit}; received "${text}"`
    );
  return /[SW]/i.test(hemisphere) ? -Math.abs(value) : value;
}

function splitCoordinatePair(text: string): string[] {
  // Beside a semicolon or a comma and a space, a bare comma is a decimal separator.
  const parts = text.split(/;|,\s/);
  return (parts.length > 1 ? parts : text.split(',')).map(part => part.trim());
}

function parseCoordinates(values: SourceValues): Coordinates | undefined {
  const [pairLat, pairLng] = splitCoordinatePair(values.coordinates ?? '');
  const latText = values.lat ?? pairLat;
  const lngText = values.lng ?? pairLng;
  const lat = latText ? parseCoordinate(latText, 'latitude') : undefined;
  const lng = lngText ? parseCoordinate(lngText, 'longitude') : undefined;
  // Exports write 0, 0 for an unknown location.
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return undefined;
  return { lat, lng };
}

function findArea(
  { postcode, city, region }: SourceValues,
  addressText: string,
  country: string,
  geocoder: BulkGeocoder
): GeocodeMatch | undefined {
  const postcodeMatch = postcode ? geocoder.findPostcode(postcode, country) : undefined;
  return (
    postcodeMatch ??
    (city ? geocoder.findTown(city, region, country) : undefined) ??
    geocoder.findAddress(addressText, country)
  );
}

/** Uses the row's coordinates, or else the centre of its postcode or town. */
export function locateRecord(
  values: SourceValues,
  addressText: string,
  country: string | undefined,
  geocoder: BulkGeocoder
): Coordinates & { isApproximate: boolean } {
  const coordinates = parseCoordinates(values);
  if (coordinates) {
    const area =
      values.postcode && country ? geocoder.findPostcode(values.postcode, country) : undefined;
    if (area && getDistanceKm(area, coordinates) > MAX_POSTCODE_DISTANCE_KM) {
      throw new RowError(
        `coordinates ${coordinates.lat}, ${coordinates.lng} are far from ${area.name}; check their signs and order`
      );
    }
    return { ...coordinates, isApproximate: false };
  }
  if (!addressText) throw new RowError('the row has no coordinates, postcode, town or address');
  if (!country)
    throw new RowError(
      'the row has no coordinates, and locating its address needs the country option'
    );
  const area = findArea(values, addressText, country, geocoder);
  if (!area)
    throw new RowError(`"${addressText}" has no known postcode or unambiguous town in ${country}`);
  return { lat: area.lat, lng: area.lng, isApproximate: true };
}
