import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES } from '@steadykin/domain';
import { describe, expect, test } from 'vitest';

const LOCALES_DIRECTORY = 'apps/mobile/src/i18n/locales';
const PLURAL_SUFFIX = /_(zero|one|two|few|many)$/;

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenMessages(value, `${prefix}${key}.`)
  );
}

const listPlaceholders = (text: string) => [...new Set(text.match(/\{\{\w+/g))].sort().join();

const serverCatalogPaths = readdirSync('apps/server/src', { recursive: true, encoding: 'utf8' })
  .filter(path => path.endsWith('messages.json'))
  .map(path => `apps/server/src/${path}`);

function readCatalog(language: string) {
  const appCatalogs = readdirSync(`${LOCALES_DIRECTORY}/en`)
    .filter(name => name.endsWith('.json'))
    .map(name => [name, readJson(`${LOCALES_DIRECTORY}/${language}/${name}`)]);
  const otherCatalogs = [...serverCatalogPaths, 'packages/assistant/src/replies/phrases.json'].map(
    path => [path, readJson(path)[language]]
  );
  return new Map(flattenMessages(Object.fromEntries([...appCatalogs, ...otherCatalogs])));
}

const english = readCatalog('en');
const isPluralForm = (key: string) =>
  PLURAL_SUFFIX.test(key) && english.has(key.replace(PLURAL_SUFFIX, '_other'));
const listBaseKeys = (catalog: Map<string, string>) =>
  [...catalog.keys()].filter(key => !isPluralForm(key)).sort();

describe.each(LANGUAGES)('the %s catalog', language => {
  const catalog = readCatalog(language);

  test('has exactly the English keys', () => {
    expect(listBaseKeys(catalog)).toEqual(listBaseKeys(english));
  });

  test('has the English placeholders in each message', () => {
    expect(
      listBaseKeys(catalog).filter(
        key => listPlaceholders(catalog.get(key)) !== listPlaceholders(english.get(key) ?? '')
      )
    ).toEqual([]);
  });

  test('has every plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = [...english.keys()].filter(
      key => key.endsWith('_other') && english.has(key.replace(/other$/, 'one'))
    );
    const expectedKeys = pluralKeys.flatMap(key =>
      pluralCategories.map(category => key.replace(/other$/, category))
    );
    expect(expectedKeys.filter(key => !catalog.has(key))).toEqual([]);
  });

  test('has no empty message', () => {
    expect([...catalog].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
