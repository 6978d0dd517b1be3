import type { Page } from '@steadykin/domain';
import {
  EARTH_RADIUS_KM,
  getBoundingDeltas,
  type NearbyResource,
  type ResourceSearch,
} from '@steadykin/domain/resources';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getSingleRow, type Database } from '../../platform/database/connection';
import { createPage, decodeCursor } from '../../platform/pagination';
import { resources } from './tables';

const MAX_OFFSET = 100_000;
const offsetCursorSchema = z.tuple([z.number().int().min(0).max(MAX_OFFSET)]);

/**
 * Planning this query costs more than running it. `materialized` hides the parameters' values from
 * the planner, so PostgreSQL reuses one generic plan instead of planning each request.
 */
const SEARCH_PARAMETERS = sql`search as materialized (
  select ${sql.placeholder('lat')}::float8 as lat, ${sql.placeholder('lng')}::float8 as lng,
    ${sql.placeholder('latDelta')}::float8 as lat_delta, ${sql.placeholder('lngDelta')}::float8 as lng_delta,
    ${sql.placeholder('radiusKm')}::float8 as radius_km, ${sql.placeholder('type')}::text as type,
    ${sql.placeholder('offset')}::int as row_offset, ${sql.placeholder('limit')}::int as row_limit
)`;

const LOCATION = sql`point(resources.lng, resources.lat)`;
const MATCHES_TYPE = sql`(search.type is null or resources.type = search.type)`;
const DISTANCE_KM = sql.raw(`${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
  sin(radians(resources.lat - search.lat) / 2) ^ 2
  + cos(radians(search.lat)) * cos(radians(resources.lat)) * sin(radians(resources.lng - search.lng) / 2) ^ 2
)))`);

/** The bounding box of the radius times `scale`. The margin keeps a row on its edge despite rounding. */
function createBox(centerLng: SQL, scale: SQL): SQL {
  const center = sql`point(${centerLng}, search.lat)`;
  const delta = sql`point(search.lng_delta * ${scale} + 1e-6, search.lat_delta * ${scale} + 1e-6)`;
  return sql`box(${center} - ${delta}, ${center} + ${delta})`;
}

/**
 * The index orders by degrees, which is not the order by distance. Its first rows still bound how
 * far the true nearest rows can be, so a dense city costs no more than a sparse one.
 */
const DISTANCE_BOUND = sql`
  select case when count(*) = search.row_offset + search.row_limit
    then least(1, max(distance_km) / search.radius_km) else 1 end as scale
  from (
    select ${DISTANCE_KM} as distance_km from ${resources}
    where ${LOCATION} <@ ${createBox(sql`search.lng`, sql`1`)} and ${MATCHES_TYPE}
    order by ${LOCATION} <-> point(search.lng, search.lat)
    limit search.row_offset + search.row_limit
  ) as candidates`;

/** The second box covers the part of the circle that lies across the antimeridian. */
const NEAREST_RESOURCES = sql`
  select id, name, resources.type, resources.lat, resources.lng, is_approximate as "isApproximate",
    address_text as "addressText", phone, website, description, ${DISTANCE_KM} as "distanceKm"
  from ${resources}
  where (${LOCATION} <@ ${createBox(sql`search.lng`, sql`bound.scale`)}
      or ${LOCATION} <@ ${createBox(sql`search.lng - 360 * sign(search.lng)`, sql`bound.scale`)})
    and ${MATCHES_TYPE} and ${DISTANCE_KM} <= search.radius_km
  order by "distanceKm", id
  limit search.row_limit offset search.row_offset`;

/** Returns a function that lists the resources within a radius, nearest first. */
export function createResourceSearch(
  db: Database
): (search: ResourceSearch) => Promise<Page<NearbyResource>> {
  // One JSON value is cheaper for this process to decode than a row for each resource.
  const statement = db
    .select({
      rows: sql<NearbyResource[]>`coalesce(json_agg(nearest order by "distanceKm", id), '[]')`,
    })
    .from(
      sql`(
        with ${SEARCH_PARAMETERS}
        select page.* from search, lateral (${DISTANCE_BOUND}) as bound, lateral (${NEAREST_RESOURCES}) as page
      ) as nearest`
    )
    .prepare('search_resources');

  return async ({ lat, lng, radiusKm, type, cursor, limit }) => {
    const [offset] = decodeCursor(offsetCursorSchema, cursor) ?? [0];
    const { rows } = getSingleRow(
      await statement.execute({
        lat,
        lng,
        radiusKm,
        ...getBoundingDeltas({ lat, lng }, radiusKm),
        type: type ?? null,
        limit: limit + 1,
        offset,
      })
    );
    return createPage(rows, limit, () => [offset + limit]);
  };
}
