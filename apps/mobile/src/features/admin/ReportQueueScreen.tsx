import type { ReportQueueItem } from '@steadykin/domain/moderation';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { useConfirm } from '../../ui/confirm';
import { LeadingIcon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { Screen } from '../../ui/Screen';
import { createStyles } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { AdminList } from './AdminList';
import { useListReportQueueInfiniteQuery, useResolveReportsMutation } from './endpoints';
import { useActionReport } from './use-action-report';
import { useListFilters } from './use-list-filters';
import { useSuspensionToggle } from './use-suspension';

function ReportReasons({ reports }: Pick<ReportQueueItem, 'reports'>): ReactElement {
  const { t } = useTranslation(['admin', 'moderation']);
  const { formatNumber } = useFormatters();
  return (
    <Column gap="sm">
      {[...new Set(reports.map(report => report.reason))].map(reason => {
        const matches = reports.filter(report => report.reason === reason);
        return (
          <Row key={reason} align="flex-start">
            <LeadingIcon textVariant="label" name="flag-outline" size={20} color="urgent" />
            <Column gap="none" grows>
              <AppText variant="label">
                {t(`moderation:reasons.${reason}`, { defaultValue: reason })}
              </AppText>
              {matches.some(report => report.isAutomatic) && (
                <AppText variant="caption" color="muted">
                  {t('reports.automatic')}
                </AppText>
              )}
              {matches.map(({ id, note }) =>
                note ? (
                  <AppText
                    key={id}
                    variant="caption"
                    color="muted"
                    direction={getTextDirection(note)}
                  >{`“${note}”`}</AppText>
                ) : null
              )}
            </Column>
            <AppText variant="label" color="muted">{`× ${formatNumber(matches.length)}`}</AppText>
          </Row>
        );
      })}
    </Column>
  );
}

function ReportCard({ item }: { item: ReportQueueItem }): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const styles = useStyles();
  const { navigate } = useNavigator();
  const { formatRelativeTime } = useFormatters();
  const requestConfirmation = useConfirm();
  const reportAction = useActionReport();
  const toggleSuspension = useSuspensionToggle();
  const [resolveReports, { isLoading }] = useResolveReportsMutation();
  const { targetType, targetId, text, imageUrl, author, isHidden } = item;
  const isRemovable = targetType === 'post' || targetType === 'comment';

  async function decideReports(decision: 'remove' | 'dismiss'): Promise<void> {
    const isConfirmed =
      decision === 'dismiss' ||
      !isRemovable ||
      (await requestConfirmation({
        title: t('reports.removeTitle'),
        message: t('reports.removeText'),
        confirmLabel: t('reports.remove'),
        isDestructive: true,
      }));
    if (isConfirmed)
      await reportAction(resolveReports({ targetType, targetId, decision }), t('reports.closed'));
  }

  return (
    <Card style={styles.card}>
      <Row isSpaced align="flex-start">
        <Column gap="none" grows>
          <AppText variant="bodyStrong">
            {[t(`targets.${targetType}`), author?.displayName].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatRelativeTime(item.firstReportedAt)}
          </AppText>
        </Column>
        {isHidden && <Tag label={t('tags.hidden')} tone="pending" icon="eye-off-outline" />}
      </Row>
      <View style={styles.quote}>
        <AppText
          selectable
          color={text === null ? 'muted' : 'text'}
          direction={text ? getTextDirection(text) : undefined}
        >
          {text ?? t('common:errors.not_found')}
        </AppText>
        {imageUrl ? (
          <Image
            source={{ uri: imageUrl }}
            recyclingKey={targetId}
            contentFit="contain"
            accessible
            accessibilityLabel={t('fields.imageKey')}
            style={styles.image}
          />
        ) : null}
      </View>
      <ReportReasons reports={item.reports} />
      <Row wraps align="stretch">
        <Button
          variant="outlined"
          label={t(isHidden ? 'reports.restore' : 'reports.dismiss')}
          isDisabled={isLoading}
          style={styles.action}
          onPress={() => void decideReports('dismiss')}
        />
        <Button
          variant={isRemovable ? 'urgent' : 'filled'}
          label={t(isRemovable ? 'reports.remove' : 'feedback.markHandled')}
          isDisabled={isLoading}
          style={styles.action}
          onPress={() => void decideReports('remove')}
        />
      </Row>
      {targetType === 'question' && text !== null && (
        <Button
          variant="text"
          icon="pencil-outline"
          label={t('reports.editQuestion')}
          style={styles.link}
          onPress={() => navigate('AdminRecord', { type: 'questions', id: targetId })}
        />
      )}
      {author && (
        <Button
          variant="text"
          icon="account-cancel-outline"
          label={t(author.isSuspended ? 'accounts.reinstate' : 'reports.suspendAuthor')}
          style={styles.link}
          onPress={() => void toggleSuspension(author)}
        />
      )}
    </Card>
  );
}

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { q, sort, renderControls } = useListFilters(['oldest', 'newest']);
  const query = useListReportQueueInfiniteQuery({ q, sort });
  return (
    <Screen title={t('attention.reports')} isScrollable={false}>
      <AdminList
        query={query}
        controls={renderControls(t('common:search'))}
        isSearching={Boolean(q)}
        emptyState={{
          icon: 'flag-checkered',
          title: t('list.allDone'),
          text: t('reports.emptyText'),
        }}
        keyExtractor={item => item.targetId}
        renderItem={({ item }) => <ReportCard item={item} />}
      />
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  card: { gap: SPACING.md },
  quote: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surfaceVariant,
  },
  image: { height: 200 },
  action: { flexGrow: 1, minWidth: '45%' },
  link: { marginVertical: -SPACING.sm },
}));
