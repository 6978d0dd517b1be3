import { beforeAll, describe, expect, it } from 'vitest';
import { listCities, loadBulkGeocoder, type BulkGeocoder } from '../index';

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

describe('findAddress', () => {
  it.each([
    ['10 Elm St, Boston, MA 02134-1001', 'Allston, MA 02134'],
    ['10 Elm St Boston MA 02134 (Suite 4)', 'Allston, MA 02134'],
    ['10001 Elm Road, Springfield, IL', 'Springfield, IL'],
    ['PO Box 10001, Springfield, Illinois, USA', 'Springfield, IL'],
    ['Suite 2, 10001 Elm Road, Springfield, IL', 'Springfield, IL'],
    ['4 Oak Ave Santa Fe NM', 'Santa Fe, NM'],
    ['4 Oak Ave, Santa Fe, NM 875011', 'Santa Fe, NM'],
  ])('locates %s', (address, expectedName) => {
    expect(geocoder.findAddress(address, 'US')?.name).toBe(expectedName);
  });

  it('does not read a street as the town of the same name', () => {
    expect(geocoder.findAddress('12 Chicago', 'US')).toBeUndefined();
  });

  it('uses the town in a country without postcode data', () => {
    expect(geocoder.findAddress('5 Park Row, Leeds LS1 5HD', 'GB')?.name).toBe('Leeds, England');
  });
});

describe('listCities', () => {
  it('orders cities by descending population', () => {
    const names = listCities(1_000_000)
      .filter(city => city.country === 'US')
      .map(city => city.name);
    expect(names.slice(0, 2)).toEqual(['New York City', 'Los Angeles']);
  });

  it('decodes names as UTF-8', () => {
    expect(listCities(5_000_000).map(city => city.name)).toContain('São Paulo');
  });
});
