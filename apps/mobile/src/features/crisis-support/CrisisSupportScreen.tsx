import { CRISIS_KINDS, type CrisisKind } from '@steadykin/domain';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { preferencesChanged } from '../../sync/preferences';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { useOpenUrl } from '../../ui/use-open-url';
import { CountryRow } from '../account/profile-fields';
import { CrisisAlertCard } from './CrisisAlertCard';
import { CrisisNumberRow } from './CrisisNumberRow';
import { EmergencyCallCard } from './EmergencyCallCard';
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
  const otherNumbers = useCrisisNumbers().filter(
    ({ kind, review }) => kind !== 'emergency' || review
  );

  return (
    <Screen title={t('common:helpNow')}>
      <EmergencyCallCard />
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
                isExpanded={kind === expandedKind}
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
