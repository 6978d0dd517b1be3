import { createRequire } from 'node:module';
import { listCities, type City } from '@steadykin/geocoder';
import { geoIdentity, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { feature } from 'topojson-client';
import { PATH_UNITS_PER_DEGREE, type BaseMap } from '../../app/maps/base-map';

const MIN_TOWN_POPULATION = 5000;
const MAX_TOWN_COUNT = 200;

let datasets: { land: GeoPermissibleObjects; towns: City[] } | undefined;

/** Land is from Natural Earth, in the public domain. */
function loadDatasets(): NonNullable<typeof datasets> {
  const topology = createRequire(import.meta.url)('world-atlas/land-10m.json') as Parameters<
    typeof feature
  >[0];
  return { land: feature(topology, 'land'), towns: listCities(MIN_TOWN_POPULATION) };
}

/** Returns the land and towns within `spanDegrees` of a point. The datasets load on first use. */
export function createBaseMap(lat: number, lng: number, spanDegrees: number): BaseMap {
  const { land, towns } = (datasets ??= loadDatasets());
  const toPathUnits = (degrees: number): number => degrees * PATH_UNITS_PER_DEGREE;
  const projection = geoIdentity()
    .reflectY(true)
    .scale(PATH_UNITS_PER_DEGREE)
    .clipExtent([
      [toPathUnits(lng - spanDegrees), toPathUnits(-lat - spanDegrees)],
      [toPathUnits(lng + spanDegrees), toPathUnits(-lat + spanDegrees)],
    ]);
  return {
    landPath: geoPath(projection).digits(0)(land) ?? '',
    towns: towns
      .filter(
        town => Math.abs(town.lat - lat) < spanDegrees && Math.abs(town.lng - lng) < spanDegrees
      )
      .slice(0, MAX_TOWN_COUNT),
  };
}
