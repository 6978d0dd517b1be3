import type { Page } from '@steadykin/domain';
import {
  EARTH_RADIUS_KM,
  getBoundingDeltas,
  type NearbyResource,
  type ResourceSearch,
} from '@steadykin/domain/resources';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor } from '../../platform/pagination';
import { resources } from './tables';

const MAX_OFFSET = 100_000;
const offsetCursorSchema = z.tuple([z.number().int().min(0).max(MAX_OFFSET)]);
/** Keeps a row on the edge of the box inside it despite rounding. */
const BOX_MARGIN_DEGREES = 1e-6;

function createNumberParameter(name: string): SQL {
  return sql`${sql.placeholder(name)}::float8`;
}

function prepareSearch(db: Database) {
  const lat = createNumberParameter('lat');
  const lng = createNumberParameter('lng');
  const radiusKm = createNumberParameter('radiusKm');
  const rowCount = sql`${sql.placeholder('rowCount')}::int`;
  const type = sql`${sql.placeholder('type')}::text`;
  const location = sql`point(${resources.lng}, ${resources.lat})`;
  const matchesType = sql`(${type} is null or ${resources.type} = ${type})`;
  const distanceKm = sql<number>`${2 * EARTH_RADIUS_KM}::float8 * asin(least(1, sqrt(
    sin(radians(${resources.lat} - ${lat}) / 2) ^ 2
    + cos(radians(${lat})) * cos(radians(${resources.lat})) * sin(radians(${resources.lng} - ${lng}) / 2) ^ 2
  )))`;

  function createBox(centerLng: SQL, scale: SQL): SQL {
    const lngDelta = sql`(${createNumberParameter('lngDelta')} * ${scale} + ${BOX_MARGIN_DEGREES})`;
    const latDelta = sql`(${createNumberParameter('latDelta')} * ${scale} + ${BOX_MARGIN_DEGREES})`;
    return sql`box(point(${centerLng} - ${lngDelta}, ${lat} - ${latDelta}), point(${centerLng} + ${lngDelta}, ${lat} + ${latDelta}))`;
  }

  // The index orders by degrees, which is not the order by distance. Its first `rowCount` rows still
  // bound how far the true nearest rows can be, so a dense city costs no more than a sparse one.
  const bound = db.$with('bound', { scale: sql<number>`scale`.as('scale') }).as(sql`
    select case when count(*) = ${rowCount} then least(1, max(distance_km) / ${radiusKm}) else 1 end as scale
    from (
      select ${distanceKm} as distance_km from ${resources}
      where ${location} <@ ${createBox(lng, sql`1`)} and ${matchesType}
      order by ${location} <-> point(${lng}, ${lat}) limit ${rowCount}
    ) as candidates`);
  const scale = sql`(select scale from ${bound})`;
  // The second box covers the part of the circle that lies across the antimeridian.
  const wrappedLng = sql`(${lng} - 360 * sign(${lng}))`;

  return db
    .with(bound)
    .select({ ...getTableColumns(resources), distanceKm: distanceKm.as('distance_km') })
    .from(resources)
    .where(
      sql`(${location} <@ ${createBox(lng, scale)} or ${location} <@ ${createBox(wrappedLng, scale)})
        and ${matchesType} and ${distanceKm} <= ${radiusKm}`
    )
    .orderBy(sql`distance_km`, resources.id)
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset'))
    .prepare('search_resources');
}

/** Returns a function that lists the resources within a radius, nearest first. */
export function createResourceSearch(
  db: Database
): (search: ResourceSearch) => Promise<Page<NearbyResource>> {
  const statement = prepareSearch(db);
  return async ({ lat, lng, radiusKm, type, cursor, limit }) => {
    const [offset] = decodeCursor(offsetCursorSchema, cursor) ?? [0];
    const rows = await statement.execute({
      lat,
      lng,
      radiusKm,
      ...getBoundingDeltas({ lat, lng }, radiusKm),
      type: type ?? null,
      rowCount: offset + limit + 1,
      limit: limit + 1,
      offset,
    });
    return createPage(rows, limit, () => [offset + limit]);
  };
}
