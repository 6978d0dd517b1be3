import { resolveLanguage, type Language } from '@steadykin/domain';
import { createInstance } from 'i18next';

type MessageKey<Catalog> = keyof Catalog extends infer Key
  ? Key extends `${infer Base}_${Intl.LDMLPluralRule}`
    ? Base
    : Key & string
  : never;

export type MessageFormatter<Catalog> = (
  key: MessageKey<Catalog>,
  languageTag: string,
  values?: Record<string, string | number>
) => string;

/** Formats the plain-text messages of a feature's `messages.json`, with i18next plural keys. */
export function createMessageFormatter<Catalog extends object>(
  catalogs: { en: Catalog } & Record<Language, object>
): MessageFormatter<Catalog> {
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      Object.entries(catalogs).map(([language, translation]) => [language, { translation }])
    ),
    fallbackLng: 'en',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return (key, languageTag, values) =>
    i18n.t(String(key), { ...values, lng: resolveLanguage(languageTag) });
}
