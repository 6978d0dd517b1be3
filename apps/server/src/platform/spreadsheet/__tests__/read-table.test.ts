import ExcelJS from 'exceljs';
import { describe, expect, test } from 'vitest';
import { readTable, type TableLayout } from '..';

const LAYOUT: TableLayout<'name' | 'website' | 'postcode'> = {
  aliases: { name: ['provider'], website: [], postcode: ['zip code'] },
  requiredColumns: ['name'],
  urlColumns: ['website'],
};
const EXPECTED_VALUES = { name: 'Café, Inc.', postcode: '02134' };
const PLAIN_CSV = 'Name,ZIP code\n"Café, Inc.",02134\n';

async function readRecords(content: string | Buffer) {
  const records = [];
  for await (const record of readTable(Buffer.from(content), LAYOUT)) records.push(record);
  return records;
}

async function createWorkbook(sheets: Record<string, ExcelJS.CellValue[][]>): Promise<Buffer> {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

describe('CSV', () => {
  test.each([
    ['commas', PLAIN_CSV],
    ['semicolons', 'Name;ZIP code\nCafé, Inc.;02134'],
    ['tabs and an empty first column', '\tName\tZIP code\n\tCafé, Inc.\t02134'],
    ['a title row', `Provider\n\n${PLAIN_CSV}`],
    ['a byte-order mark', `\uFEFF${PLAIN_CSV}`],
    ['other letter case', 'NAME,zip_Code\n"Café, Inc.",02134'],
    ['Windows line ends and empty rows', 'Name,ZIP code\r\n,\r\n"Café, Inc.",02134\r\n\r\n'],
    ['a repeated header', `${PLAIN_CSV}Name,ZIP code\n`],
    ['Windows-1252', Buffer.from(PLAIN_CSV, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${PLAIN_CSV}`, 'utf16le')],
  ])('with %s gives the same values', async (_name, content) => {
    expect((await readRecords(content)).map(record => record.values)).toEqual([EXPECTED_VALUES]);
  });

  test('numbers rows as a spreadsheet program does', async () => {
    expect(await readRecords('Title\n\nName,ZIP code\n"A\nB",1\nC,2')).toMatchObject([
      { rowNumber: 4 },
      { rowNumber: 5 },
    ]);
  });

  test('flags a row that an unquoted comma shifted', async () => {
    const [record] = await readRecords('Name,ZIP code\nCafé, Inc.,02134');
    expect(record?.problem).toMatch(/^the row has 3 cells but the header has 2/);
  });

  test('names the row of an unclosed quotation mark', async () => {
    await expect(readRecords('Name,ZIP code\nA,1\n"B,2\nC,3')).rejects.toThrow(
      'Row 3 is not valid CSV'
    );
  });

  test('that is empty is refused', async () => {
    await expect(readRecords('')).rejects.toThrow('The file is empty');
  });
});

describe('XLSX', () => {
  test('reads every sheet that has the header', async () => {
    const content = await createWorkbook({
      Notes: [['Updated yearly']],
      North: [['Name'], ['A']],
      South: [
        ['ZIP code', 'Name'],
        [2134, 'B'],
      ],
    });
    expect(await readRecords(content)).toMatchObject([
      { sheetName: 'North', values: { name: 'A' } },
      { sheetName: 'South', values: { name: 'B', postcode: '2134' } },
    ]);
  });

  test('reads rich text, formula results and the target of a link', async () => {
    const row = [
      { richText: [{ text: 'Oak ' }, { text: 'Clinic' }] },
      { formula: '27600+7', result: 27607 },
      { text: 'Visit', hyperlink: 'https://example.com/' },
    ];
    const [record] = await readRecords(
      await createWorkbook({ Sheet: [['Name', 'ZIP code', 'Website'], row] })
    );
    expect(record?.values).toEqual({
      name: 'Oak Clinic',
      postcode: '27607',
      website: 'https://example.com/',
    });
  });

  test('that is truncated is refused', async () => {
    const content = await createWorkbook({ Sheet: [['Name'], ['A']] });
    await expect(readRecords(content.subarray(0, 200))).rejects.toThrow(
      'not a readable XLSX workbook'
    );
  });
});
