import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'pt', 'fr', 'ar', 'zh'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const languageTagSchema = z
  .string()
  .max(35)
  .regex(/^[a-z]{2,3}(-[a-z0-9]{1,8})*$/i, 'must be a BCP 47 language tag');

/** Content keyed by language. English is required because it is the fallback. */
export type Localized<Value> = { en: Value } & Partial<Record<Language, Value>>;

export function createLocalizedSchema<Schema extends z.ZodType>(schema: Schema) {
  const optional = schema.optional();
  return z.object({
    en: schema,
    es: optional,
    pt: optional,
    fr: optional,
    ar: optional,
    zh: optional,
  });
}

export function findSupportedLanguage(languageTag: string): Language | undefined {
  const primarySubtag = languageTag.toLowerCase().split('-')[0];
  return LANGUAGES.find(language => language === primarySubtag);
}

export function resolveLanguage(languageTag: string): Language {
  return findSupportedLanguage(languageTag) ?? 'en';
}

export function selectLocalized<Value>(content: Localized<Value>, languageTag: string): Value {
  return content[resolveLanguage(languageTag)] ?? content.en;
}
