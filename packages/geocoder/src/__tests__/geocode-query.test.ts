import { beforeAll, describe, expect, it } from 'vitest';
import { geocodeQuery, preloadGeocoder } from '../index';

beforeAll(preloadGeocoder, 120_000);

describe('geocodeQuery', () => {
  it.each([
    ['02134', 'US', 42.35, -71.13],
    ['10001-1234', 'US', 40.75, -74.0],
    ['00901', 'US', 18.43, -66.08],
    ['00901', 'PR', 18.43, -66.08],
    ['m5v3l9', 'CA', 43.64, -79.4],
    ['M5V 3L9', 'US', 43.64, -79.4],
    ['Boston, MA 02134', 'US', 42.35, -71.13],
    ['٠٢١٣٤', 'US', 42.35, -71.13],
    ['123 Main St., Durham, NC', 'US', 35.99, -78.9],
    ['Springfield, IL', 'US', 39.8, -89.64],
    ['springfield illinois usa', 'GB', 39.8, -89.64],
    ['Washington, D.C.', 'US', 38.9, -77.04],
    ['New York', 'US', 40.71, -74.01],
    ['sao paulo', 'US', -23.55, -46.64],
    ['München', 'DE', 48.14, 11.58],
    ['St. Louis', 'US', 38.63, -90.2],
    ['Saint Louis', 'US', 38.63, -90.2],
    ['Paris, France', 'US', 48.85, 2.35],
    ['Córdoba, España', 'AR', 37.89, -4.77],
    ['Reading, Berkshire', 'GB', 51.46, -0.97],
    ['28001 Madrid', 'ES', 40.42, -3.7],
    ['Parramatta NSW 2150', 'AU', -33.82, 151.0],
    ['北京', 'CN', 39.91, 116.4],
    ['القاهرة', 'EG', 30.06, 31.25],
  ])('locates "%s" for a user in %s', async (query, country, expectedLat, expectedLng) => {
    const [match] = await geocodeQuery(query, country);
    expect(match?.lat).toBeCloseTo(expectedLat, 1);
    expect(match?.lng).toBeCloseTo(expectedLng, 1);
  });

  it('names a postcode match by town, region and code', async () => {
    expect(await geocodeQuery('02134')).toMatchObject([
      { name: 'Allston, MA 02134', country: 'US' },
    ]);
  });

  it.each(['CA', 'GB'])('ranks the London in %s first for a user there', async country => {
    const [match] = await geocodeQuery('London', country);
    expect(match?.country).toBe(country);
  });

  it('returns distinguishable choices for an ambiguous name', async () => {
    const names = (await geocodeQuery('Springfield', 'US')).map(match => match.name);
    expect(names).toEqual(
      expect.arrayContaining(['Springfield, MO', 'Springfield, MA', 'Springfield, IL'])
    );
  });

  it('finds a town that only the ZIP code dataset contains', async () => {
    expect(await geocodeQuery('Supai, AZ', 'US')).toMatchObject([{ name: 'Supai, AZ' }]);
  });

  it.each([
    ['28001', 'ES'],
    ['E1W', 'GB'],
  ])('does not read %s as a North American postcode for a user in %s', async (query, country) => {
    expect(await geocodeQuery(query, country)).toEqual([]);
  });

  it('does not substitute a town in another state', async () => {
    expect(await geocodeQuery('Chicago, AK', 'US')).toEqual([]);
  });

  it.each(['', '   ', '00000', 'SW1A 1AA', 'qqqzzz', '%', 'a '.repeat(500)])(
    'returns no match for unknown input %#',
    async query => {
      expect(await geocodeQuery(query, 'US')).toEqual([]);
    }
  );
});
