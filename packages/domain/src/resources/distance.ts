export interface Coordinates {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** The great-circle distance, by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Half the height and width, in degrees, of a box that contains the circle around `center`. */
export function getBoundingDeltas(
  center: Coordinates,
  radiusKm: number
): { latDelta: number; lngDelta: number } {
  const latDelta = radiusKm / KM_PER_LATITUDE_DEGREE;
  const polewardLat = Math.min(90, Math.abs(center.lat) + latDelta);
  return {
    latDelta,
    lngDelta: Math.min(180, latDelta / Math.cos(polewardLat * RADIANS_PER_DEGREE)),
  };
}
