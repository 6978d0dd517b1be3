import type { PathStep } from '@steadykin/domain/rbt-path';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useOpenUrl } from '../../ui/use-open-url';

interface PathStepCardProps {
  step: PathStep;
  number: number;
  isExpanded: boolean;
  onToggleExpanded(): void;
  onToggleDone(): void;
}

export function PathStepCard({
  step,
  number,
  isExpanded,
  onToggleExpanded,
  onToggleDone,
}: PathStepCardProps): ReactElement {
  const { t } = useTranslation('rbt-path');
  const { formatDate } = useFormatters();
  const openUrl = useOpenUrl();
  const { title, body, url, doneAt } = step;
  const caption = doneAt
    ? t('stepDone', { number, date: formatDate(doneAt) })
    : t('step', { number });
  return (
    <Card isFlush>
      <Row gap="none" style={styles.header}>
        <Touchable
          role="checkbox"
          aria-checked={doneAt !== null}
          label={t('doneLabel', { title })}
          onPress={onToggleDone}
          style={styles.checkbox}
        >
          <Icon
            name={doneAt ? 'check-circle' : 'checkbox-blank-circle-outline'}
            size={28}
            color={doneAt ? 'correct' : 'outline'}
          />
        </Touchable>
        <Touchable
          label={`${caption}, ${title}`}
          aria-expanded={isExpanded}
          onPress={onToggleExpanded}
          style={styles.title}
        >
          <Column gap="none" align="flex-start" grows>
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
            <AppText variant="bodyStrong" direction="ltr">
              {title}
            </AppText>
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
        </Touchable>
      </Row>
      {isExpanded && (
        <Column style={styles.details}>
          <AppText direction="ltr">{body}</AppText>
          <Row wraps>
            {!doneAt && (
              <Button variant="tonal" icon="check" label={t('markDone')} onPress={onToggleDone} />
            )}
            {url && (
              <Button
                variant="text"
                icon="open-in-new"
                label={t('officialPage')}
                onPress={() => openUrl(url)}
              />
            )}
          </Row>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingStart: SPACING.sm },
  checkbox: { alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingStart: SPACING.xs,
  },
  details: { padding: SPACING.lg, paddingTop: 0 },
});
