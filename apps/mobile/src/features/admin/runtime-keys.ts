import type { TFunction } from 'i18next';

export type AdminTranslator = TFunction<'admin'>;

/** For a key built from a schema or a response, which the type checker cannot verify. Tests check these keys. */
export function translateRuntimeKey(
  t: AdminTranslator,
  key: string,
  values?: Record<string, string | number>
): string {
  return t(key, { ...values, defaultValue: key });
}
