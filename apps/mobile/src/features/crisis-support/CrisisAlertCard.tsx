import type { CrisisDetection, CrisisKind } from '@steadykin/domain';
import type { CrisisNumberKind } from '@steadykin/domain/crisis-support';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LeadingIcon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { CrisisNumberRow } from './CrisisNumberRow';
import { EmergencyCallButton } from './EmergencyCallButton';
import { useCrisisNumbers } from './use-crisis-numbers';

const STEP_KEYS = ['step1', 'step2', 'step3'] as const;
const POLICE_KINDS: CrisisKind[] = ['missing_child', 'abuse', 'harm_to_child'];
const HELPLINE_KINDS: Partial<Record<CrisisKind, CrisisNumberKind[]>> = {
  self_harm: ['crisis_line'],
  harm_to_child: ['crisis_line', 'parent_support'],
  poisoning: ['poison', 'medical_advice'],
  abuse: ['child_protection'],
};

function EmergencyCard({ kind }: { kind: CrisisKind }): ReactElement {
  const { t } = useTranslation('crisis-support');
  const { navigate } = useNavigator();
  const hasAccountState = useAppSelector(state => state.session.user !== null);
  const helplines = useCrisisNumbers().filter(item => HELPLINE_KINDS[kind]?.includes(item.kind));
  return (
    <Card tone="urgent">
      <Row align="flex-start">
        <LeadingIcon textVariant="heading" name="lifebuoy" color="urgent" />
        <AppText variant="heading" color="urgent" aria-live="assertive">
          {t(`cards.${kind}.title`)}
        </AppText>
      </Row>
      <EmergencyCallButton service={POLICE_KINDS.includes(kind) ? 'police' : 'ambulance'} />
      {STEP_KEYS.map((stepKey, index) => (
        <Row key={stepKey} align="flex-start">
          <AppText color="urgent" style={{ flexShrink: 0 }}>{`${index + 1}.`}</AppText>
          <AppText>{t(`cards.${kind}.${stepKey}`)}</AppText>
        </Row>
      ))}
      {helplines.length > 0 && (
        <RowGroup>
          {helplines.map(item => (
            <CrisisNumberRow key={item.number} crisisNumber={item} />
          ))}
        </RowGroup>
      )}
      {kind === 'missing_child' && hasAccountState && (
        <Button
          variant="outlined"
          icon="card-account-details-outline"
          label={t('safetySheet')}
          onPress={() => navigate('SafetySheet')}
        />
      )}
    </Card>
  );
}

/** The fixed card of an `alert`, or the one-line question of a `check_in`. */
export function CrisisAlertCard({ detection }: { detection: CrisisDetection }): ReactElement {
  const { t } = useTranslation(['crisis-support', 'common']);
  const { navigate } = useNavigator();
  if (detection.level === 'alert') return <EmergencyCard kind={detection.kind} />;
  return (
    <Notice tone="pending" icon="hand-heart-outline" text={t('checkIn')}>
      <Button
        variant="outlined"
        icon="lifebuoy"
        label={t('common:helpNow')}
        onPress={() => navigate('CrisisSupport')}
      />
    </Notice>
  );
}
