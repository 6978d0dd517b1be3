import type { MapRegion } from '@steadykin/mobile/src/platform/maps';
import { useServices } from '@steadykin/mobile/src/platform/services';
import axios from 'axios';
import { useEffect, useState } from 'react';
import type { BaseMap } from './base-map';

const MIN_SPAN_DEGREES = 0.5;

/** Loads the land and towns around `region`. Without them the map still shows its pins. */
export function useBaseMap(region: MapRegion): BaseMap | undefined {
  const { apiUrl } = useServices();
  const [baseMap, setBaseMap] = useState<BaseMap>();
  // Snapping to a grid keeps a small pan or zoom from causing a request.
  const spanDegrees =
    2 ** Math.ceil(Math.log2(Math.max(MIN_SPAN_DEGREES, region.latDelta, region.lngDelta)));
  const gridDegrees = spanDegrees / 4;
  const lat = Math.round(region.lat / gridDegrees) * gridDegrees;
  const lng = Math.round(region.lng / gridDegrees) * gridDegrees;

  useEffect(() => {
    const controller = new AbortController();
    axios
      .get<BaseMap>(`${apiUrl}/dev/base-map`, {
        params: { lat, lng, spanDegrees },
        signal: controller.signal,
      })
      .then(
        response => setBaseMap(response.data),
        () => undefined
      );
    return () => controller.abort();
  }, [apiUrl, lat, lng, spanDegrees]);
  return baseMap;
}
