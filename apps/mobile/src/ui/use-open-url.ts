import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from './toast';

/** Opens a web, phone or map URL in the app that handles it, and tells the user if none does. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    url => void Linking.openURL(url).catch(() => showToast(t('cannotOpenLink'))),
    [showToast, t]
  );
}
