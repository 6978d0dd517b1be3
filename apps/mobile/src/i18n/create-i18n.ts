import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/ar.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';
import type { Language } from '@steadykin/domain';
import { createInstance, type i18n as I18n, type ResourceLanguage } from 'i18next';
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

// Getters, so that inline requires evaluate only the language in use.
const CATALOGS: Record<Language, ResourceLanguage> = {
  get en() {
    return en;
  },
  get es() {
    return es;
  },
  get pt() {
    return pt;
  },
  get fr() {
    return fr;
  },
  get ar() {
    return ar;
  },
  get zh() {
    return zh;
  },
};

export function createI18n(): I18n {
  const i18n = createInstance();
  // There is no fallback language, because a test holds every catalog complete.
  void i18n.init({
    resources: CATALOGS,
    defaultNS: 'common',
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
