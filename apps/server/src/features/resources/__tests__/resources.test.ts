import {
  getDistanceKm,
  MAX_SAVED_RESOURCE_COUNT,
  type Coordinates,
  type NearbyResource,
} from '@steadykin/domain/resources';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { seedProgrammes } from '../seed';
import { programmes, resources, savedResources } from '../tables';

const RALEIGH = { lat: 35.78, lng: -78.64 };
const server = useTestServer();
let user: TestUser;

beforeEach(async () => {
  await server.db.delete(resources);
  user = await server.createUser();
});

function insertResources(rows: (Coordinates & Partial<typeof resources.$inferInsert>)[]) {
  return server.db
    .insert(resources)
    .values(rows.map(row => ({ name: 'Clinic', type: 'service' as const, ...row })))
    .returning();
}

async function listAllPages(params: object): Promise<NearbyResource[]> {
  const items: NearbyResource[] = [];
  let cursor: string | undefined;
  do {
    const { data } = await user.api.get('/resources', { params: { ...params, cursor } });
    items.push(...data.items);
    cursor = data.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

describe('a search', () => {
  test.each([
    ['a middle latitude', RALEIGH],
    ['a high latitude', { lat: 69.65, lng: 18.96 }],
    ['the antimeridian', { lat: -16.8, lng: 179.98 }],
  ])('matches a full scan at %s', async (_name, center) => {
    const offsetArbitrary = fc
      .noBias(fc.integer({ min: -400_000, max: 400_000 }))
      .map(value => value / 1e6);
    const offsets = fc.sample(fc.tuple(offsetArbitrary, offsetArbitrary), {
      numRuns: 150,
      seed: 20,
    });
    const rows = await insertResources(
      offsets.map(([north, east]) => ({
        lat: center.lat + north,
        lng: ((center.lng + east + 540) % 360) - 180,
      }))
    );
    const expectedRows = rows
      .filter(row => getDistanceKm(center, row) <= 25)
      .sort((left, right) => getDistanceKm(center, left) - getDistanceKm(center, right));
    const items = await listAllPages({ ...center, radiusKm: 25, limit: 7 });
    expect(items.map(item => item.id)).toEqual(expectedRows.map(row => row.id));
  });

  test('pages through resources at one point without a gap or a repeat', async () => {
    const rows = await insertResources(Array.from({ length: 9 }, () => RALEIGH));
    const items = await listAllPages({ ...RALEIGH, limit: 2 });
    expect(items.map(item => item.id)).toEqual(rows.map(row => row.id).sort());
  });

  test('filters by type', async () => {
    await insertResources([RALEIGH, { ...RALEIGH, type: 'school', name: 'Oak School' }]);
    expect(await listAllPages({ ...RALEIGH, type: 'school' })).toMatchObject([
      { name: 'Oak School' },
    ]);
  });

  test('gives the distance', async () => {
    await insertResources([{ ...RALEIGH, lat: RALEIGH.lat + 0.05 }]);
    expect((await listAllPages(RALEIGH))[0]?.distanceKm).toBeCloseTo(5.56, 2);
  });

  test('names an unsupported radius', async () => {
    const { data } = await user.api.get('/resources', { params: { ...RALEIGH, radiusKm: 7 } });
    expect(data.error.fields.radiusKm).toBe('radiusKm must be one of 5, 10, 25, 50; received 7');
  });

  test.each(['91', '', 'north'])('refuses the latitude "%s"', async lat => {
    const { data } = await user.api.get('/resources', { params: { ...RALEIGH, lat } });
    expect(Object.keys(data.error.fields)).toEqual(['lat']);
  });
});

describe('saving a resource', () => {
  test('twice lists it once', async () => {
    const [resource] = await insertResources([RALEIGH]);
    await user.api.put(`/saved-resources/${resource!.id}`);
    await user.api.put(`/saved-resources/${resource!.id}`);
    expect((await user.api.get('/saved-resources')).data.items).toMatchObject([
      { id: resource!.id },
    ]);
  });

  test('is undone only for the user who removes it', async () => {
    const [resource] = await insertResources([RALEIGH]);
    const otherUser = await server.createUser();
    await Promise.all(
      [user, otherUser].map(({ api }) => api.put(`/saved-resources/${resource!.id}`))
    );
    await user.api.delete(`/saved-resources/${resource!.id}`);
    expect(await server.db.select().from(savedResources)).toMatchObject([{ userId: otherUser.id }]);
  });

  test('that does not exist answers 404', async () => {
    expect((await user.api.put(`/saved-resources/${crypto.randomUUID()}`)).status).toBe(404);
  });

  test('beyond the limit is refused', async () => {
    const [extraRow, ...rows] = await insertResources(
      Array.from({ length: MAX_SAVED_RESOURCE_COUNT + 1 }, () => RALEIGH)
    );
    await server.db
      .insert(savedResources)
      .values(rows.map(row => ({ userId: user.id, resourceId: row.id })));
    expect((await user.api.put(`/saved-resources/${extraRow!.id}`)).data.error.code).toBe(
      'saved_resource_limit'
    );
  });

  test('concurrently cannot exceed the limit', async () => {
    const rows = await insertResources(
      Array.from({ length: MAX_SAVED_RESOURCE_COUNT + 9 }, () => RALEIGH)
    );
    const unsavedRows = rows.splice(MAX_SAVED_RESOURCE_COUNT - 1);
    await server.db
      .insert(savedResources)
      .values(rows.map(row => ({ userId: user.id, resourceId: row.id })));
    // Opens the connections first, so that the writes overlap.
    await Promise.all(unsavedRows.map(() => user.api.get('/saved-resources')));
    await Promise.all(unsavedRows.map(row => user.api.put(`/saved-resources/${row.id}`)));
    expect(await server.db.$count(savedResources)).toBe(MAX_SAVED_RESOURCE_COUNT);
  });
});

describe('programmes', () => {
  test.each(['US', 'GB', 'CA', 'AU'])(
    "for a user in %s are that country's and the worldwide ones",
    async country => {
      const { api } = await server.createUser({ country });
      const { items } = (await api.get('/programmes')).data;
      expect(new Set(items.map((item: { country: string | null }) => item.country))).toEqual(
        new Set([country, null])
      );
    }
  );

  test('are translated', async () => {
    expect((await user.api.get('/programmes?language=es')).data.items[0].name).toMatch(
      /^Intervención temprana/
    );
  });

  test('that staff deleted are not seeded again', async () => {
    await server.db.delete(programmes).where(eq(programmes.country, 'AU'));
    await seedProgrammes(server.db);
    expect(await server.db.$count(programmes, eq(programmes.country, 'AU'))).toBe(0);
  });
});
