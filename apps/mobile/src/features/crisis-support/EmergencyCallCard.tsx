import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { EmergencyCallButton } from './EmergencyCallButton';
import { useCrisisNumbers } from './use-crisis-numbers';

/** The emergency call, or what to do where the country's number is unknown. */
export function EmergencyCallCard(): ReactElement {
  const { t } = useTranslation('crisis-support');
  const hasEmergencyNumber = useCrisisNumbers().some(
    ({ kind }) => kind === 'emergency' || kind === 'ambulance'
  );
  return (
    <Card tone="urgent">
      <AppText variant="heading" color="urgent">
        {t('danger')}
      </AppText>
      {hasEmergencyNumber ? <EmergencyCallButton /> : <AppText>{t('unknownCountry')}</AppText>}
    </Card>
  );
}
