import type { Contribution } from '@steadykin/domain/community';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useAppDispatch } from '../../sync/store-types';
import { useToast } from '../../ui/toast';
import { communityApi, type ContributionType } from './endpoints';

export interface TranslatedBody {
  text: string;
  language: string;
  isTranslatable: boolean;
  isTranslated: boolean;
  isLoading: boolean;
  toggleTranslation(): Promise<void>;
}

export function useTranslatedBody(type: ContributionType, source: Contribution): TranslatedBody {
  const { t } = useTranslation('community');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const language = useLanguage();
  // The list recycles a row with its state, so the state names the text that it belongs to.
  const key = `${source.id}/${language}`;
  const [request, setRequest] = useState<{ key: string; text?: string }>();
  const currentRequest = request?.key === key ? request : undefined;
  const translatedText = currentRequest?.text;

  async function toggleTranslation(): Promise<void> {
    if (currentRequest) return setRequest(undefined);
    setRequest({ key });
    const { data } = await dispatch(
      communityApi.endpoints.getTranslation.initiate(
        { type, id: source.id, language },
        { subscribe: false, forceRefetch: false }
      )
    );
    if (!data) showToast(t('errors.translation_failed'));
    setRequest(latest => (latest?.key === key ? data && { key, text: data.text } : latest));
  }

  return {
    text: translatedText ?? source.body,
    language: translatedText ? language : source.language,
    isTranslatable: source.language !== language,
    isTranslated: translatedText !== undefined,
    isLoading: currentRequest !== undefined && translatedText === undefined,
    toggleTranslation,
  };
}
