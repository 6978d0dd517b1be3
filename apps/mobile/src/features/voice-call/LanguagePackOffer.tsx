import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language';
import { useServices } from '../../platform/services';
import { selectIsForeground } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

type OfferStatus = 'hidden' | 'offered' | 'downloading' | 'requested' | 'failed';

/** Offers Android's on-device speech pack, and renders nothing unless it is missing. */
export function LanguagePackOffer({ onInstalled }: { onInstalled?(): void }): ReactElement | null {
  const { t } = useTranslation('voice-call');
  const { speechRecognizer } = useServices();
  const language = useLanguage();
  const isForeground = useAppSelector(selectIsForeground);
  const [status, setStatus] = useState<OfferStatus>('hidden');

  useEffect(() => {
    if (!isForeground) return;
    void speechRecognizer
      ?.getAvailability(language)
      .then(availability => setStatus(availability === 'missing_language' ? 'offered' : 'hidden'));
  }, [speechRecognizer, language, isForeground]);

  async function downloadPack(): Promise<void> {
    setStatus('downloading');
    try {
      await speechRecognizer?.downloadLanguage(language);
      const isInstalled = (await speechRecognizer?.getAvailability(language)) === 'available';
      setStatus(isInstalled ? 'hidden' : 'requested');
      if (isInstalled) onInstalled?.();
    } catch {
      setStatus('failed');
    }
  }

  if (status === 'hidden') return null;
  if (status === 'requested') return <Notice icon="download" text={t('languagePack.requested')} />;
  return (
    <Notice
      icon="microphone-outline"
      text={t(status === 'failed' ? 'languagePack.failed' : 'languagePack.offer')}
    >
      <Button
        variant="outlined"
        icon="download"
        label={t('languagePack.download')}
        isBusy={status === 'downloading'}
        onPress={() => void downloadPack()}
      />
    </Notice>
  );
}
