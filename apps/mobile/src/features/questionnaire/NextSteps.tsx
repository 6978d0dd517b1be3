import {
  listNextSteps,
  type NextStep,
  type QuestionnaireResult,
} from '@steadykin/domain/questionnaire';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { selectUser } from '../../sync/session';
import { useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { useOpenUrl } from '../../ui/use-open-url';

const EARLY_INTERVENTION_CONTACTS_URL =
  'https://www.cdc.gov/act-early/early-intervention/contact-information-by-state.html';

export function NextSteps({ result }: { result: QuestionnaireResult }): ReactElement {
  const { t } = useTranslation('questionnaire');
  const styles = useStyles();
  const { navigate } = useNavigator();
  const { formatNumber } = useFormatters();
  const openUrl = useOpenUrl();
  const country = useAppSelector(selectUser)?.country ?? null;

  const programmesAction = {
    label: t('actions.programmes'),
    onPress: () => navigate('Programmes'),
  };
  const actions: Partial<Record<NextStep, { label: string; onPress(): void }>> = {
    usEarlyIntervention: {
      label: t('actions.stateNumber'),
      onPress: () => openUrl(EARLY_INTERVENTION_CONTACTS_URL),
    },
    usSchoolDistrict: programmesAction,
    gbHealthVisitor: programmesAction,
    caProvincialServices: programmesAction,
    auChildHealthNurse: programmesAction,
    keepPlaying: { label: t('actions.lessons'), onPress: () => navigate('Videos') },
  };

  return (
    <Card style={styles.card}>
      {listNextSteps(result, country).map((step, index) => {
        const action = actions[step];
        return (
          <Row key={step} gap="md" align="flex-start">
            <View style={styles.number}>
              <AppText variant="label" color="onPrimaryContainer">
                {formatNumber(index + 1)}
              </AppText>
            </View>
            <Column gap="none" align="flex-start" grows>
              <AppText variant="bodyStrong">{t(`steps.${step}.title`)}</AppText>
              <AppText variant="caption" color="muted">
                {t(`steps.${step}.text`)}
              </AppText>
              {action && <Button {...action} variant="text" style={styles.action} />}
            </Column>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: SPACING.md },
  number: {
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.primaryContainer,
  },
  action: { marginStart: -SPACING.sm, marginBottom: -SPACING.sm },
}));
