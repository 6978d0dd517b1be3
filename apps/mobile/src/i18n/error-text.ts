import type { i18n as I18n } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure } from '../sync/http';

/** Finds `errors.<code>` in any namespace, so that each feature words its own error codes. */
export function translateErrorCode(i18n: I18n, code: string): string {
  const namespaces = Object.keys(i18n.getDataByLanguage(i18n.language) ?? {});
  for (const namespace of namespaces) {
    const text: unknown = i18n.getResource(i18n.language, namespace, `errors.${code}`);
    if (typeof text === 'string') return text;
  }
  return i18n.t('errors.internal_error');
}

export function useErrorText(): (error: unknown) => string {
  const { i18n } = useTranslation();
  return useCallback(error => translateErrorCode(i18n, toApiFailure(error).code), [i18n]);
}
