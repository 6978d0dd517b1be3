import { ROLES } from '@steadykin/domain/account';
import { announcementSchema, RECORD_SCHEMAS } from '@steadykin/domain/admin';
import strings from '../../../i18n/locales/en/admin.json';
import { describeFields, normalizeValues, type Field } from '../form/fields';
import { parseDecimal, parseInteger, parsePriceMinor } from '../form/numbers';

function listNames(field: Field): string[] {
  if (field.kind === 'group') return [field.name, ...field.fields.flatMap(listNames)];
  return 'item' in field ? listNames(field.item) : [field.name];
}

test.each(Object.entries(RECORD_SCHEMAS))('every field of %s has a label', (_type, schema) => {
  expect(Object.keys(strings.fields)).toEqual(
    expect.arrayContaining(describeFields(schema).flatMap(listNames))
  );
});

test('a blank translation is left out', () => {
  const draft = { title: { en: 'Hello', es: ' ' }, body: { en: 'Text' }, roles: ROLES };
  expect(normalizeValues(describeFields(announcementSchema), draft).title).toEqual({ en: 'Hello' });
});

test.each([
  ['12.50', 2, 1250],
  ['19,99', 2, 1999],
  ['500', 0, 500],
  ['1,250', 2, NaN],
  ['', 2, null],
])('the price "%s" with %i decimals is %s minor units', (text, digitCount, expected) => {
  expect(parsePriceMinor(text, digitCount)).toBe(expected);
});

test('Arabic-Indic digits are read', () => {
  expect(parseDecimal('١٢٫٥')).toBe(12.5);
});

test.each([
  ['1,000', 1000],
  ['1.000', 1000],
  ['12 500', 12500],
  ['1,5', 1.5],
])('"%s" in an integer field is %s', (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each([
  [' www.example.com/step ', 'https://www.example.com/step'],
  ['http://example.com', 'http://example.com'],
  ['not a link', 'not a link'],
])('the link "%s" is submitted as "%s"', (url, expected) => {
  expect(normalizeValues(describeFields(RECORD_SCHEMAS['path-steps']), { url }).url).toBe(expected);
});
