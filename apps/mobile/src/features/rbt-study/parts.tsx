import { getTaskDomain, READY_SCORE } from '@steadykin/domain/rbt-study';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { LabeledBar } from '../../ui/charts/LabeledBar';
import { ProgressRing } from '../../ui/charts/ProgressRing';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { SPACING } from '../../ui/tokens';

/** Below this percentage a result counts as weak. */
const ALMOST_READY_SCORE = 70;
const MIN_SCORE_TEXT_WIDTH = 120;

export function getScoreLevel(score: number): 'ready' | 'almost' | 'building' {
  if (score >= READY_SCORE) return 'ready';
  return score >= ALMOST_READY_SCORE ? 'almost' : 'building';
}

export function TaskCaption({ taskCode }: { taskCode: string }): ReactElement {
  const { t } = useTranslation('rbt-study');
  return (
    <AppText
      variant="caption"
      color="muted"
    >{`${t(`domains.${getTaskDomain(taskCode)}`)} · ${taskCode}`}</AppText>
  );
}

type ButtonProps = ComponentProps<typeof Button>;

export function ButtonPair({
  secondary,
  primary,
}: {
  secondary: ButtonProps;
  primary: ButtonProps;
}): ReactElement {
  return (
    <Row align="stretch">
      <Button variant="outlined" style={styles.pairedButton} {...secondary} />
      <Button style={styles.pairedButton} {...primary} />
    </Row>
  );
}

/** Give it the question index as `key`, so that each question opens at its top. */
export function QuestionScrollView({ children }: { children: ReactNode }): ReactElement {
  return <ScrollView contentContainerStyle={styles.scrollContent}>{children}</ScrollView>;
}

/** `score` is a percentage, or null while there are not enough answers. */
export function ScoreHeader({
  score,
  title,
  text,
}: {
  score: number | null;
  title: string;
  text: string;
}): ReactElement {
  const { formatPercent } = useFormatters();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="lg" wraps>
      <ProgressRing
        fraction={(score ?? 0) / 100}
        text={score === null ? '–' : formatPercent(score / 100)}
        color={score !== null && score >= READY_SCORE ? 'correct' : 'primary'}
      />
      <Column gap="xs" style={{ flexGrow: 1, flexBasis: MIN_SCORE_TEXT_WIDTH * fontScale }}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="muted">
          {text}
        </AppText>
      </Column>
    </Row>
  );
}

export function ScoreBar({
  label,
  score,
  valueText,
}: {
  label: string;
  score: number | null;
  valueText?: string;
}): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <LabeledBar
      label={label}
      valueText={valueText ?? (score === null ? '–' : formatPercent(score / 100))}
      fraction={(score ?? 0) / 100}
      color={getScoreLevel(score ?? 0) === 'building' ? 'pending' : 'primary'}
    />
  );
}

export function PremiumNotice({
  text,
  reason,
}: {
  text: string;
  reason: 'questions' | 'mock_exam';
}): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { navigate } = useNavigator();
  return (
    <Notice tone="pending" icon="star-outline" text={text}>
      <Button
        variant="outlined"
        label={t('seePremium')}
        onPress={() => navigate('Paywall', { reason })}
      />
    </Notice>
  );
}

export function LockedAttempt(): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { navigate } = useNavigator();
  return (
    <EmptyState
      icon="lock-outline"
      title={t('locked.title')}
      text={t('locked.text')}
      action={{
        label: t('seePremium'),
        onPress: () => navigate('Paywall', { reason: 'questions' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  pairedButton: { flex: 1, paddingHorizontal: SPACING.sm },
  scrollContent: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
