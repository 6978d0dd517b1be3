import { CRISIS_KINDS, type CrisisKind } from '@steadykin/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { preferencesChanged } from '../../sync/preferences';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { useOpenUrl } from '../../ui/use-open-url';
import { CountryRow } from '../account/profile-fields';
import { CrisisAlertCard } from './CrisisAlertCard';
import { CrisisNumberRow } from './CrisisNumberRow';
import { EmergencyCallButton } from './EmergencyCallButton';
import { useCrisisNumbers } from './use-crisis-numbers';

const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

export function CrisisSupportScreen(): ReactElement {
  const { t } = useTranslation(['crisis-support', 'common']);
  const dispatch = useAppDispatch();
  const { navigate } = useNavigator();
  const openUrl = useOpenUrl();
  const country = useAppSelector(state => state.preferences.country);
  const hasAccountState = useAppSelector(state => state.session.user !== null);
  const [expandedKind, setExpandedKind] = useState<CrisisKind>();
  const numbers = useCrisisNumbers();
  const hasEmergencyNumber = numbers.some(
    ({ kind }) => kind === 'emergency' || kind === 'ambulance'
  );
  const otherNumbers = numbers.filter(({ kind, review }) => kind !== 'emergency' || review);

  return (
    <Screen title={t('common:helpNow')}>
      <Card tone="urgent">
        <AppText variant="heading" color="urgent">
          {t('danger')}
        </AppText>
        {hasEmergencyNumber ? <EmergencyCallButton /> : <AppText>{t('unknownCountry')}</AppText>}
      </Card>
      <RowGroup>
        <CountryRow
          value={country}
          onChange={value => dispatch(preferencesChanged({ country: value }))}
        />
        {otherNumbers.map(item => (
          <CrisisNumberRow key={`${item.kind} ${item.number}`} crisisNumber={item} />
        ))}
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="phone-in-talk-outline"
          title={t('voiceCall')}
          description={t('voiceCallText')}
          onPress={() => navigate('VoiceCall')}
        />
        {hasAccountState && (
          <ListRow
            icon="card-account-details-outline"
            title={t('safetySheet')}
            description={t('safetySheetText')}
            onPress={() => navigate('SafetySheet')}
          />
        )}
      </RowGroup>
      <Section title={t('whatToDo')}>
        {CRISIS_KINDS.map(kind => (
          <Fragment key={kind}>
            <RowGroup>
              <ListRow
                title={t(`cards.${kind}.name`)}
                trailing={
                  <Icon
                    name={kind === expandedKind ? 'chevron-up' : 'chevron-down'}
                    color="muted"
                  />
                }
                onPress={() => setExpandedKind(kind === expandedKind ? undefined : kind)}
              />
            </RowGroup>
            {kind === expandedKind && <CrisisAlertCard detection={{ kind, level: 'alert' }} />}
          </Fragment>
        ))}
      </Section>
      <Button
        variant="text"
        icon="open-in-new"
        label={t('directory')}
        onPress={() => openUrl(HELPLINE_DIRECTORY_URL)}
      />
    </Screen>
  );
}
