import { getBoundingDeltas, type Coordinates, type Resource } from '@steadykin/domain/resources';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../platform/maps';

/** With these, pins closer on screen than one touch target share a cluster. */
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 48;
const MAX_ZOOM = 16;
const WORLD_BOUNDS: [number, number, number, number] = [-180, -90, 180, 90];
/** Leaves a margin around the search circle. */
const REGION_PADDING_FACTOR = 1.1;

export interface ResourceCluster extends Coordinates {
  id: string;
  resources: Resource[];
  /** The zoom at which the cluster splits. Absent for one pin, or for pins at the same point. */
  expansionZoom?: number;
}

export function getSearchRegion({ lat, lng }: Coordinates, radiusKm: number): MapRegion {
  const { latDelta, lngDelta } = getBoundingDeltas({ lat, lng }, radiusKm * REGION_PADDING_FACTOR);
  return { lat, lng, latDelta: 2 * latDelta, lngDelta: 2 * lngDelta };
}

/** The Web Mercator zoom level of a map that is `mapWidth` points wide. */
export function getZoom({ lngDelta }: MapRegion, mapWidth: number): number {
  return Math.max(
    0,
    Math.min(MAX_ZOOM, Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * Math.abs(lngDelta)))))
  );
}

export function getRegionAtZoom(
  { lat, lng }: Coordinates,
  zoom: number,
  mapWidth: number
): MapRegion {
  const lngDelta = (360 * mapWidth) / (TILE_SIZE * 2 ** zoom);
  // Half the height, so that the width decides the zoom on a short map too.
  return { lat, lng, lngDelta, latDelta: (lngDelta * Math.cos((lat * Math.PI) / 180)) / 2 };
}

export function clusterResources(resources: Resource[], zoom: number): ResourceCluster[] {
  const index = new Supercluster<{ resource: Resource }>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    resources.map(resource => ({
      type: 'Feature',
      properties: { resource },
      geometry: { type: 'Point', coordinates: [resource.lng, resource.lat] },
    }))
  );
  return index.getClusters(WORLD_BOUNDS, zoom).map(({ properties, geometry }) => {
    if (!('cluster_id' in properties)) {
      const { id, lat, lng } = properties.resource;
      return { id, lat, lng, resources: [properties.resource] };
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members = index
      .getLeaves(properties.cluster_id, Infinity)
      .map(leaf => leaf.properties.resource);
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id);
    return {
      // A native marker is drawn once, so its id must change whenever its count does.
      id: `${members[0]?.id}+${members.length}`,
      lat,
      lng,
      resources: members,
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : undefined,
    };
  });
}
