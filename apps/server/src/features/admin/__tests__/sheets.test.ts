import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { useTestServer, type TestUser } from '../../../../../../test/server/test-server';
import { escapeFormula, parseOptionIndex, unescapeFormula } from '../sheets/cells';
import { createRecord, QUESTION, uploadFile } from './fixtures';

const server = useTestServer();
let staff: TestUser;
beforeAll(async () => {
  staff = await server.createUser({ isStaff: true });
});

async function importSheet(type: string, content: string | Buffer, options: object = {}) {
  const { data: upload } = await uploadFile(staff, 'sheet', content);
  return (
    await staff.api.post(`/admin/sheets/${type}`, {
      uploadKey: upload.key,
      isDryRun: false,
      ...options,
    })
  ).data;
}

async function exportSheet(type: string): Promise<string> {
  return (await staff.api.get(`/admin/sheets/${type}`, { responseType: 'text' })).data;
}

async function countMatches(type: string, q: string): Promise<number> {
  return (await staff.api.get(`/admin/records/${type}`, { params: { q } })).data.items.length;
}

test('unescapeFormula reverses escapeFormula', () => {
  const text = fc.string({ unit: fc.constantFrom("'", '=', '+', '-', '@', '1', 'a', ' ') });
  fc.assert(
    fc.property(text, cell => unescapeFormula(escapeFormula(cell)) === cell),
    { seed: 24, numRuns: 2000 }
  );
});

test('an exported cell that starts like a formula is text', async () => {
  const { id } = await createRecord(staff, 'flashcards', {
    taskCode: 'A.1',
    front: '=1+1',
    back: '@home',
  });
  expect(parse(await exportSheet('flashcards'), { bom: true })).toContainEqual([
    id,
    'A.1',
    "'=1+1",
    "'@home",
  ]);
});

const AWKWARD_RECORDS: [string, object][] = [
  [
    'tips',
    {
      text: { en: '- Say "hi",\nthen wait', fr: 'Prêt\u00A0?', ar: 'مرحبا' },
      audience: 'caregiver',
      date: '2027-03-01',
    },
  ],
  ['flashcards', { taskCode: 'F.10', front: "'=quoted", back: '+1; or more' }],
  [
    'questions',
    {
      ...QUESTION,
      graph: { xLabel: 'Day', yLabel: 'Count', values: [1, 2.5, 0], phaseChangeAfter: 2 },
    },
  ],
  [
    'resources',
    {
      name: '=Clinic',
      type: 'school',
      lat: -33.86,
      lng: -70.6,
      phone: '+1 919 555 0100',
      isApproximate: true,
    },
  ],
];

test.each(AWKWARD_RECORDS)('an export of %s imports again unchanged', async (type, values) => {
  await createRecord(staff, type, values);
  const csv = await exportSheet(type);
  expect(await importSheet(type, csv)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    skippedCount: 0,
    unchangedCount: parse(csv, { bom: true }).length - 1,
  });
});

test.each(AWKWARD_RECORDS.slice(1))(
  'an export of %s restores a deleted record',
  async (type, values) => {
    const record = await createRecord(staff, type, values);
    const csv = await exportSheet(type);
    await staff.api.delete(`/admin/records/${type}/${record.id}`);
    await importSheet(type, csv);
    expect((await staff.api.get(`/admin/records/${type}/${record.id}`)).data.values).toEqual(
      record.values
    );
  }
);

test('a row with an id changes only the columns in the sheet', async () => {
  const { id } = await createRecord(staff, 'tips', {
    text: { en: 'Old', es: 'Viejo' },
    audience: 'specialist',
    date: null,
  });
  await importSheet('tips', `id,text\n${id},New`);
  expect((await staff.api.get(`/admin/records/tips/${id}`)).data.values).toEqual({
    text: { en: 'New', es: 'Viejo' },
    audience: 'specialist',
    date: null,
  });
});

test("a preview lists each row's problems", async () => {
  const report = await importSheet(
    'flashcards',
    'Task,Term,Definition\nZ.9,One,Text\nA.1,Two,\na-1,Three,Text',
    { isDryRun: true }
  );
  expect(report).toMatchObject({
    createdCount: 1,
    rows: [
      { rowNumber: 2, problems: [{ column: 'taskCode', code: 'invalid' }] },
      { rowNumber: 3, problems: [{ column: 'back', code: 'required' }] },
    ],
  });
});

test('a preview saves nothing', async () => {
  await importSheet('tips', 'Tip\nPreviewed only', { isDryRun: true });
  expect(await countMatches('tips', 'Previewed only')).toBe(0);
});

test('importing a sheet twice adds its rows once', async () => {
  await importSheet('tips', 'Tip\nImported twice');
  await importSheet('tips', 'Tip\nImported twice');
  expect(await countMatches('tips', 'Imported twice')).toBe(1);
});

test('an unknown header is offered for matching', async () => {
  const report = await importSheet('flashcards', 'Task,Side one,Back\nA.1,Front,Text');
  expect(report.headers).toEqual(['Task', 'Side one', 'Back']);
  expect(report.columns).toContainEqual({ name: 'front', isRequired: true, header: null });
});

test('columns can be matched by hand', async () => {
  await importSheet('flashcards', 'Task,Side one,Side two\nA.1,Matched by hand,Text', {
    headerByColumn: { taskCode: 'Task', front: 'Side one', back: 'Side two' },
  });
  expect(await countMatches('flashcards', 'Matched by hand')).toBe(1);
});

test('an XLSX sheet with a title row is imported', async () => {
  const workbook = new ExcelJS.Workbook();
  workbook
    .addWorksheet('Cards')
    .addRows([['Our cards'], [], ['Task', 'Front', 'Back'], ['B.2', 'From a workbook', 'Text']]);
  await importSheet('flashcards', Buffer.from(await workbook.xlsx.writeBuffer()));
  expect(await countMatches('flashcards', 'From a workbook')).toBe(1);
});

test('a provider list is located by postcode', async () => {
  await importSheet('resources', 'Who,Zip\nExample Clinic,27607', {
    headerByColumn: { name: 'Who', postcode: 'Zip' },
  });
  const { data } = await staff.api.get('/resources?lat=35.8&lng=-78.7');
  expect(data.items).toMatchObject([{ name: 'Example Clinic', isApproximate: true }]);
});

test.each([
  ['tips', '```csv\ntext\nA fenced tip\n```\n'],
  ['flashcards', '~~~\ntaskCode,front,back\nA.1,Fenced front,Fenced back\n~~~\n'],
])('the Markdown code fence around a sheet of %s is not a row', async (type, content) => {
  expect(await importSheet(type, content)).toMatchObject({ createdCount: 1, skippedCount: 0 });
});

test('an empty file is refused', async () => {
  expect((await importSheet('tips', '\n')).error.code).toBe('invalid_spreadsheet');
});

test('a date with two readings follows the order that another row proves', async () => {
  await importSheet('tips', 'Tip,Date\nDay or month first,4/2/2031\nMonth first,3/14/2031');
  expect(await exportSheet('tips')).toContain('"Day or month first","all","2031-04-02"');
});

test('a date with two readings is skipped when no row proves an order', async () => {
  expect((await importSheet('tips', 'Tip,Date\nUnproven,4/2/2031')).rows).toMatchObject([
    { problems: [{ column: 'date', code: 'invalid_date', value: '4/2/2031' }] },
  ]);
});

test('an audience can be written as the app names it', async () => {
  await importSheet('tips', 'Tip,Audience\nPlural audience,Specialists');
  expect(await exportSheet('tips')).toContain('"Plural audience","specialist"');
});

test('the correct answer can be given by its text', () => {
  expect(parseOptionIndex('latency', QUESTION.options)).toBe(2);
});

test("a number that is one option's index and another's text is not converted", () => {
  expect(parseOptionIndex('2', ['2', '4', '6', '8'])).toBe('2');
});

test.each(['c.', 'Ｃ'])('the correct answer %s is option C', cell => {
  expect(parseOptionIndex(cell, QUESTION.options)).toBe(2);
});
