import { normalizeName } from './normalize-name';

const US_TERRITORIES = new Set(['AS', 'GU', 'MP', 'PR', 'VI']);
const COUNTRY_NAME_LANGUAGES = ['en', 'es', 'pt', 'fr', 'ar', 'zh'];
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'Great Britain'],
  US: ['USA', 'U.S.', 'U.S.A.', 'United States of America'],
};

const keysByCountry = new Map<string, Set<string>>();

export function isUsTerritory(code: string): boolean {
  return US_TERRITORIES.has(code);
}

/** Upper-cases `country` and maps US territories, which share the ZIP code system, to `US`. */
export function normalizeCountry(country: string): string {
  const code = country.trim().toUpperCase();
  return isUsTerritory(code) ? 'US' : code;
}

function listCountryNames(country: string): string[] {
  const translatedNames = COUNTRY_NAME_LANGUAGES.map(
    language => new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? country
  );
  return [country, ...translatedNames, ...(COUNTRY_ALIASES[country] ?? [])];
}

/** Whether `text` is the ISO code of `country` or its name in one of the app's languages. */
export function isCountryName(text: string, country: string): boolean {
  let keys = keysByCountry.get(country);
  if (!keys) {
    keys = new Set(listCountryNames(country).map(normalizeName));
    keysByCountry.set(country, keys);
  }
  return keys.has(normalizeName(text));
}
