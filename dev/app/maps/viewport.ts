import type { Coordinates } from '@steadykin/domain/resources';
import type { MapRegion } from '@steadykin/mobile/src/platform/maps';

const MIN_PIXELS_PER_DEGREE = 30;
const MAX_PIXELS_PER_DEGREE = 400_000;
const MAX_LATITUDE = 85;

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular view whose horizontal scale is true at its center. */
export interface Viewport extends Coordinates {
  pixelsPerDegree: number;
}

export function getPixelsPerLongitudeDegree({ lat, pixelsPerDegree }: Viewport): number {
  return pixelsPerDegree * Math.cos((lat * Math.PI) / 180);
}

export function fitRegion(
  { lat, lng, latDelta, lngDelta }: MapRegion,
  { width, height }: Size
): Viewport {
  const widthInLatitudeDegrees = lngDelta * Math.cos((lat * Math.PI) / 180);
  return { lat, lng, pixelsPerDegree: Math.min(height / latDelta, width / widthInLatitudeDegrees) };
}

export function getVisibleRegion(viewport: Viewport, { width, height }: Size): MapRegion {
  return {
    lat: viewport.lat,
    lng: viewport.lng,
    latDelta: height / viewport.pixelsPerDegree,
    lngDelta: width / getPixelsPerLongitudeDegree(viewport),
  };
}

export function projectPoint(
  { lat, lng }: Coordinates,
  viewport: Viewport,
  { width, height }: Size
): { x: number; y: number } {
  return {
    x: width / 2 + (lng - viewport.lng) * getPixelsPerLongitudeDegree(viewport),
    y: height / 2 - (lat - viewport.lat) * viewport.pixelsPerDegree,
  };
}

export function panViewport(viewport: Viewport, deltaX: number, deltaY: number): Viewport {
  return {
    ...viewport,
    lat: Math.max(
      -MAX_LATITUDE,
      Math.min(MAX_LATITUDE, viewport.lat + deltaY / viewport.pixelsPerDegree)
    ),
    lng: viewport.lng - deltaX / getPixelsPerLongitudeDegree(viewport),
  };
}

export function zoomViewport(viewport: Viewport, factor: number): Viewport {
  return {
    ...viewport,
    pixelsPerDegree: Math.max(
      MIN_PIXELS_PER_DEGREE,
      Math.min(MAX_PIXELS_PER_DEGREE, viewport.pixelsPerDegree * factor)
    ),
  };
}
