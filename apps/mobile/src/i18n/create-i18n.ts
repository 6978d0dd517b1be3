import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import type { Language } from '@steadykin/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { ar } from './locales/ar';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';
import { zh } from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

// Functions, so that inline requires evaluate only the language in use.
const CATALOG_LOADERS: Record<Language, () => Record<string, object>> = {
  en: () => en,
  es: () => es,
  pt: () => pt,
  fr: () => fr,
  ar: () => ar,
  zh: () => zh,
};

export function createI18n(): I18n {
  const i18n = createInstance();
  // There is no fallback language, because a test holds every catalog complete.
  void i18n.init({
    resources: {},
    defaultNS: 'common',
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function loadCatalog(i18n: I18n, language: Language): void {
  if (i18n.hasResourceBundle(language, 'common')) return;
  for (const [namespace, messages] of Object.entries(CATALOG_LOADERS[language]())) {
    i18n.addResourceBundle(language, namespace, messages);
  }
}

export function applyLanguage(i18n: I18n, language: Language): void {
  loadCatalog(i18n, language);
  void i18n.changeLanguage(language);
}
