import type { Language } from '@steadykin/domain';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import pt from 'i18n-iso-countries/langs/pt.json';
import zh from 'i18n-iso-countries/langs/zh.json';

// Hermes has no Intl.DisplayNames.
const COUNTRY_NAME_LOADERS: Record<Language, () => Record<string, string | string[]>> = {
  en: () => en.countries,
  es: () => es.countries,
  pt: () => pt.countries,
  fr: () => fr.countries,
  ar: () => ar.countries,
  zh: () => zh.countries,
};

export function getCountryName(country: string, language: Language): string {
  return [COUNTRY_NAME_LOADERS[language]()[country]].flat()[0] ?? country;
}

export function listCountryOptions(language: Language): { value: string; label: string }[] {
  const collator = new Intl.Collator(language);
  return Object.keys(COUNTRY_NAME_LOADERS[language]())
    .map(value => ({ value, label: getCountryName(value, language) }))
    .sort((left, right) => collator.compare(left.label, right.label));
}
