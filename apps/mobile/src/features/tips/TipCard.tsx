import { findTipForDate, type DailyTip } from '@steadykin/domain/tips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../platform/services';
import { AppText, getTextDirection } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { useLocalDate } from './use-local-date';

export function TipTextCard({ title, text }: { title: string; text: string }): ReactElement {
  const { t } = useTranslation('tips');
  const { sharing } = useServices();
  const showToast = useToast();
  const shareTip = (): void =>
    void sharing.shareText(t('shareMessage', { text })).catch(() => showToast(t('shareFailed')));
  return (
    <Card tone="pending" style={styles.card}>
      <Row style={styles.header}>
        <Icon name="white-balance-sunny" size={20} color="pending" />
        <AppText role="heading" variant="label" color="pending" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="share-variant-outline"
          color="pending"
          label={t('share')}
          onPress={shareTip}
        />
      </Row>
      <AppText variant="bodyLarge" direction={getTextDirection(text)}>
        {text}
      </AppText>
    </Card>
  );
}

/** Shows the one of `tips` that belongs to the device's date, so that a cached week works offline. */
export function TipCard({ tips }: { tips: DailyTip[] }): ReactElement | null {
  const { t } = useTranslation('tips');
  const tip = findTipForDate(tips, useLocalDate());
  return tip ? <TipTextCard title={t('today')} text={tip.text} /> : null;
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
  header: { marginEnd: -SPACING.md },
  title: { flex: 1 },
});
