import { beforeAll, describe, expect, it } from 'vitest';
import { listLargestCities, loadBulkGeocoder, type BulkGeocoder } from '../index';

let geocoder: BulkGeocoder;

beforeAll(async () => {
  geocoder = await loadBulkGeocoder();
}, 120_000);

describe('findPostcode', () => {
  it.each(['02134', '02134-1001', '021341001', '2134', '21341001'])(
    'accepts the format %s',
    postcode => {
      expect(geocoder.findPostcode(postcode, 'US')?.name).toBe('Allston, MA 02134');
    }
  );

  it('does not match a postcode of another country', () => {
    expect(geocoder.findPostcode('M5V 3L9', 'US')).toBeUndefined();
  });
});

describe('findTown', () => {
  it.each([
    ['BURLINGTON', 'NC', 'US', 'Burlington, NC'],
    ['Burlington', 'Vermont', 'US', 'Burlington, VT'],
    ['Burlington', 'Ontario', 'CA', 'Burlington, ON'],
    ['Winston Salem', 'N.C.', 'US', 'Winston-Salem, NC'],
    ['San Juan', 'PR', 'US', 'San Juan, PR'],
    ['Perth', 'WA', 'AU', 'Perth, WA'],
    ['Chicago', undefined, 'US', 'Chicago, IL'],
  ])('finds %s in region %s of %s', (town, region, country, expectedName) => {
    expect(geocoder.findTown(town, region, country)?.name).toBe(expectedName);
  });

  it('does not choose between similar towns without a region', () => {
    expect(geocoder.findTown('Springfield', undefined, 'US')).toBeUndefined();
  });

  it('does not match a town in another region', () => {
    expect(geocoder.findTown('Chicago', 'AK', 'US')).toBeUndefined();
  });
});

describe('listLargestCities', () => {
  it('returns count cities', async () => {
    expect(await listLargestCities(300)).toHaveLength(300);
  });

  it('orders the cities of a country by descending population', async () => {
    const names = (await listLargestCities(2, 'US')).map(city => city.name);
    expect(names).toEqual(['New York City', 'Los Angeles']);
  });

  it('rejects a negative count', async () => {
    await expect(listLargestCities(-1)).rejects.toThrow(
      'count must be a non-negative integer; received -1'
    );
  });
});
