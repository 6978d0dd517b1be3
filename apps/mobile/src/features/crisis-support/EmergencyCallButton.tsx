import type { CrisisNumberKind } from '@steadykin/domain/crisis-support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import { useNavigator } from '../../ui/navigation';
import { useOpenUrl } from '../../ui/use-open-url';
import { createDialUrl, formatPhoneNumber, useCrisisNumbers } from './use-crisis-numbers';

/** Dials the general emergency number, or `service` in a country that has none. */
export function EmergencyCallButton({
  service = 'ambulance',
}: {
  service?: Extract<CrisisNumberKind, 'ambulance' | 'police'>;
}): ReactElement {
  const { t } = useTranslation('crisis-support');
  const { navigate } = useNavigator();
  const openUrl = useOpenUrl();
  const crisisNumber = useCrisisNumbers().find(
    ({ kind }) => kind === 'emergency' || kind === service
  );
  if (!crisisNumber)
    return (
      <Button
        variant="urgent"
        icon="phone"
        label={t('findEmergencyNumber')}
        onPress={() => navigate('CrisisSupport')}
      />
    );

  const number = formatPhoneNumber(crisisNumber);
  const label =
    crisisNumber.kind === 'emergency'
      ? t('call', { number })
      : t('callService', { number, service: t(`kinds.${crisisNumber.kind}`) });
  return (
    <Button
      variant="urgent"
      icon="phone"
      label={label}
      onPress={() => openUrl(createDialUrl('tel', crisisNumber))}
    />
  );
}
