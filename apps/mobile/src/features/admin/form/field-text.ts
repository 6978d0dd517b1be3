import { findSupportedLanguage } from '@steadykin/domain';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../../i18n/language';
import { isBlank, type Field } from './fields';
import { useDraftFormContext } from './use-draft-form';
import { translateRuntimeKey, type AdminTranslator } from '../runtime-keys';

export interface ControlProps<Value = unknown> {
  field: Field;
  path: string;
  label: string;
  value: Value | null | undefined;
  onChange(value: Value | null): void;
}

export function getFieldLabel(t: AdminTranslator, name: string): string {
  return translateRuntimeKey(t, `fields.${name}`);
}

/** Names a nested value, such as "Steps › 2 › Title (Español)". */
export function describePath(t: AdminTranslator, path: string[]): string {
  const language = findSupportedLanguage(path[1] ?? '');
  const names = path
    .filter(segment => segment !== language && segment !== 'content')
    .map(segment =>
      /^\d+$/.test(segment) ? String(Number(segment) + 1) : getFieldLabel(t, segment)
    );
  return (
    names.join(' › ') + (language && language !== 'en' ? ` (${LANGUAGE_NAMES[language]})` : '')
  );
}

export function useFieldText({
  field,
  path,
  value,
}: Pick<ControlProps, 'field' | 'path' | 'value'>): { hint?: string; errorText?: string } {
  const { t, i18n } = useTranslation(['admin', 'common']);
  const { problems } = useDraftFormContext();
  const problem = problems.find(candidate => candidate.path === path);
  const hintKey = `admin:hints.${field.name}`;
  const hint = i18n.exists(hintKey) ? translateRuntimeKey(t, hintKey) : undefined;
  if (!problem) return { hint };
  if (isBlank(value)) return { errorText: t('common:validation.required') };
  return {
    errorText: [problem.message, field.kind === 'url' ? t('form.urlHint') : hint]
      .filter(Boolean)
      .join(' '),
  };
}
