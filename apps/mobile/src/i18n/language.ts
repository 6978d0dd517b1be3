import { LANGUAGES, type Language } from '@steadykin/domain';
import { useAppSelector } from '../sync/store-types';

/** Each language in its own words, so that it is recognizable from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
  fr: 'Français',
  ar: 'العربية',
  zh: '简体中文',
};

export const LANGUAGE_OPTIONS = LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }));

export function useLanguage(): Language {
  return useAppSelector(state => state.preferences.language);
}
