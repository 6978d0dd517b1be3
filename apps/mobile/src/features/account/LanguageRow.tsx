import type { Language } from '@steadykin/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_OPTIONS, useLanguage } from '../../i18n/language';
import { preferencesChanged } from '../../sync/preferences';
import { useAppDispatch } from '../../sync/store-types';
import { SelectRow } from '../../ui/OptionSheet';

/** Changes the device's language at once. `onChange` can save it to the profile too. */
export function LanguageRow({ onChange }: { onChange?(language: Language): void }): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  function changeLanguage(language: Language): void {
    dispatch(preferencesChanged({ language }));
    onChange?.(language);
  }
  return (
    <SelectRow
      title={t('language')}
      icon="translate"
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={changeLanguage}
    />
  );
}
