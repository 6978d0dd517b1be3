import { preloadGeocoder } from '@steadykin/geocoder';
import { stringify } from 'csv-stringify/sync';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createNppesRow, NPPES_HEADER } from '../../../../../../test/server/nppes-fixture';
import { useTestServer } from '../../../../../../test/server/test-server';
import { importResources, type ImportOptions } from '../import/import-resources';
import { resources } from '../tables';

const server = useTestServer();

beforeAll(preloadGeocoder, 120_000);
beforeEach(async () => {
  await server.db.delete(resources);
});

async function importText(text: string, options: ImportOptions = {}) {
  const report = await importResources(server.db, Buffer.from(text), { country: 'US', ...options });
  return { report, rows: await server.db.select().from(resources).orderBy(resources.name) };
}

describe('a row is located', () => {
  test('exactly by its coordinates', async () => {
    const { rows } = await importText('Name,Latitude,Longitude,ZIP\nOak,35.8,-78.7,27607');
    expect(rows).toMatchObject([{ lat: 35.8, lng: -78.7, isApproximate: false }]);
  });

  test.each(['-78,7', '−78.7', '(78.7)', '78.7-', '78.7° W', '－７８．７'])(
    'by the longitude %s',
    async longitude => {
      expect((await importText(`Name;Lat;Long\nOak;35.8;${longitude}`)).rows).toMatchObject([
        { lng: -78.7 },
      ]);
    }
  );

  test('by a pair of coordinates in one cell', async () => {
    expect((await importText('Name,Coordinates\nOak,"35.8, -78.7"')).rows).toMatchObject([
      { lat: 35.8, lng: -78.7 },
    ]);
  });

  test.each([
    ['a ZIP code that lost its zero', 'Name,Zip\nOak,2134'],
    ['the ZIP code in its address', 'Name,Address\nOak,"1 Elm St, Boston, MA 02134"'],
    ['its town', 'Name,City,State\nOak,Boston,Massachusetts'],
    ['its ZIP code when the coordinates are 0, 0', 'Name,Lat,Lng,Zip\nOak,0,0,02134'],
  ])('approximately by %s', async (_name, text) => {
    expect((await importText(text)).rows).toMatchObject([
      { lat: expect.closeTo(42.35, 1), isApproximate: true },
    ]);
  });
});

describe('a bad row is reported, and the good one kept', () => {
  test.each([
    ['Bad,100,-78.7,,', 'latitude must be decimal degrees from -90 to 90; received "100"'],
    [
      'Bad,35.8,78.7,27607,',
      'coordinates 35.8, 78.7 are far from Raleigh, NC 27607; check their signs and order',
    ],
    [
      'Bad,35.8,-78.7,,JavaScript:alert(1)',
      'website must be an http or https URL; received "JavaScript:alert(1)"',
    ],
    ['Bad,,,00000,', '"00000" has no known postcode or unambiguous town in US'],
    ['Bad,,,,', 'the row has no coordinates, postcode, town or address'],
    [',35.8,-78.7,,', 'name is empty'],
    ['Total,35.8,-78.7,,', 'the row is a total, not a provider'],
  ])('%s', async (line, reason) => {
    const { report, rows } = await importText(
      `Name,Lat,Lng,Zip,Website\n${line}\nGood,35.8,-78.7,,`
    );
    expect({ skippedRows: report.skippedRows, rows }).toMatchObject({
      skippedRows: [{ rowNumber: 2, reason }],
      rows: [{ name: 'Good' }],
    });
  });
});

describe('values', () => {
  test.each([
    ['(919) 555-0100', '+1 919 555 0100'],
    ['919-555-0100, ext. 12', '+1 919 555 0100 ext. 12'],
    ['919-555-0100 or 919-555-0101', '+1 919 555 0100'],
    ['N/A', null],
  ])('the phone %s is stored as %s', async (text, phone) => {
    expect((await importText(`Name,Zip,Phone Number\nOak,27607,"${text}"`)).rows).toMatchObject([
      { phone },
    ]);
  });

  test('a bare domain becomes a URL', async () => {
    expect(
      (await importText('Name,Zip,Web Address\nOak,27607,www.example.com')).rows
    ).toMatchObject([{ website: 'https://www.example.com/' }]);
  });

  test('text in the website column is left out with a warning', async () => {
    const { report } = await importText('Name,Zip,Website\nOak,27607,ask at reception');
    expect(report).toMatchObject({
      createdCount: 1,
      warnings: [{ reason: 'website "ask at reception" is not a URL; left out' }],
    });
  });

  test('HTML becomes text', async () => {
    expect((await importText('Name,Zip\n<b>Oak &amp; Elm</b>,27607')).rows).toMatchObject([
      { name: 'Oak & Elm' },
    ]);
  });

  test("a row's type overrides the default", async () => {
    const { rows } = await importText('Name,Zip,Type\nA,27607,ABA agency\nB,27607,', {
      type: 'school',
    });
    expect(rows.map(row => row.type)).toEqual(['aba_agency', 'school']);
  });

  test('columns can be named by the caller', async () => {
    const { rows } = await importText('Name,Trading as,Area\nPat Lee,Oak,27607', {
      columns: { name: 'Trading as', postcode: 'Area' },
    });
    expect(rows).toMatchObject([{ name: 'Oak' }]);
  });
});

describe('repeats', () => {
  test('are merged and keep the values of each', async () => {
    const { rows } = await importText(
      'Name,Address,Phone,Website\nOak Clinic,"1 Elm Street, Raleigh, NC 27607",919-555-0100,\nOAK CLINIC,1 Elm St. Raleigh NC 27607-1234,,example.com'
    );
    expect(rows).toMatchObject([{ phone: '+1 919 555 0100', website: 'https://example.com/' }]);
  });

  test('of a name at another address stay separate', async () => {
    expect((await importText('Name,Zip\nOak,27607\nOak,02134')).rows).toHaveLength(2);
  });

  test('of a whole file create nothing', async () => {
    await importText('Name,Zip\nOak,27607');
    expect((await importText('Name,Zip\nOak,27607')).report).toMatchObject({
      createdCount: 0,
      updatedCount: 1,
    });
  });

  test('without coordinates keep the exact location', async () => {
    await importText('Name,Zip,Lat,Lng\nOak,27607,35.8,-78.7');
    expect((await importText('Name,Zip\nOak,27607')).rows).toMatchObject([
      { lat: 35.8, isApproximate: false },
    ]);
  });
});

test('a file without a name column is refused by name', async () => {
  await expect(importText('Type,Zip\nschool,27607')).rejects.toThrow(
    'The file has no name column; row 1 reads "Type, Zip"'
  );
});

test('a dry run reports and saves nothing', async () => {
  expect(await importText('Name,Zip\nOak,27607', { isDryRun: true })).toMatchObject({
    report: { createdCount: 1 },
    rows: [],
  });
});

test('an NCES public school file is read without a header', async () => {
  const { rows } = await importText(
    '370000100001|3700001|Oak Elementary|37|5 Oak Rd|Raleigh|NC|27607|37|37183|Wake County|11|35.801|-78.701|N|N|0|N|N|3702|049|016|2024-2025\n'
  );
  expect(rows).toMatchObject([
    {
      name: 'Oak Elementary',
      type: 'school',
      addressText: '5 Oak Rd, Raleigh, NC 27607',
      lat: 35.801,
      isApproximate: false,
    },
  ]);
});

describe('an NPPES file', () => {
  function importNppesRow(fields: Parameters<typeof createNppesRow>[0]) {
    return importText(
      stringify([NPPES_HEADER, createNppesRow(fields)], { quoted: true, quoted_empty: true })
    );
  }

  test('keeps an organisation with a relevant taxonomy in any position', async () => {
    const { rows } = await importNppesRow({ taxonomies: ['207Q00000X', '103K00000X'] });
    expect(rows).toMatchObject([
      {
        type: 'aba_agency',
        addressText: '1 ELM ST, RALEIGH, NC 27607-1234',
        phone: '+1 919 555 0100',
        isApproximate: true,
      },
    ]);
  });

  test.each(['Oak, Elm and Pine', 'The "Oak" Clinic', 'Oak\\Elm Clinic'])(
    'reads the name %s',
    async name => {
      expect((await importNppesRow({ name })).rows).toMatchObject([{ name }]);
    }
  );

  test('keeps a reactivated organisation', async () => {
    expect(
      (await importNppesRow({ deactivationDate: '12/01/2020', reactivationDate: '01/05/2021' }))
        .rows
    ).toHaveLength(1);
  });

  test.each([
    ['an individual', { entityType: '1' }],
    ['another taxonomy', { taxonomies: ['207Q00000X'] }],
    ['a deactivated organisation', { deactivationDate: '12/01/2020' }],
  ])('filters out %s', async (_name, fields) => {
    expect(await importNppesRow(fields)).toMatchObject({
      report: { rowCount: 1, filteredCount: 1 },
      rows: [],
    });
  });
});
