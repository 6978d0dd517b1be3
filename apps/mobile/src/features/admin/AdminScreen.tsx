import { ACTIVITY_METRICS, type ActivityMetric, type Overview } from '@steadykin/domain/admin';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { BarChart } from '../../ui/charts/BarChart';
import { Chip, Tag } from '../../ui/Chip';
import { Icon, type IconName } from '../../ui/Icon';
import { Column, Row, Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/tokens';
import { useGetAdminOverviewQuery } from './endpoints';
import { RECORD_ICONS, WIDE_CONTENT_WIDTH } from './record-appearance';
import { translateRuntimeKey } from './runtime-keys';

const RECORD_GROUPS = [
  ['learning', ['videos', 'tips', 'guides', 'news', 'feeds']],
  ['study', ['questions', 'flashcards', 'path-steps']],
  ['support', ['resources', 'programmes', 'crisis-numbers', 'products']],
] as const;

function AttentionTile({
  label,
  icon,
  count,
  onPress,
}: {
  label: string;
  icon: IconName;
  count: number;
  onPress(): void;
}): ReactElement {
  const { formatNumber } = useFormatters();
  const color = count > 0 ? 'pending' : 'muted';
  return (
    <Card
      label={`${label}, ${formatNumber(count)}`}
      tone={count > 0 ? 'pending' : undefined}
      onPress={onPress}
      style={styles.tile}
    >
      <Row isSpaced>
        <AppText variant="display" role="none" color={color}>
          {formatNumber(count)}
        </AppText>
        <Icon name={icon} color={color} />
      </Row>
      <AppText variant="label">{label}</AppText>
    </Card>
  );
}

function AttentionSection({ attention }: Pick<Overview, 'attention'>): ReactElement {
  const { t } = useTranslation('admin');
  const { navigate } = useNavigator();
  const { formatNumber } = useFormatters();
  const faultyTypes = (['feeds', 'products'] as const).filter(type => attention[type] > 0);
  return (
    <Section title={t('overview.attention')}>
      <Row wraps align="stretch">
        <AttentionTile
          label={t('attention.reports')}
          icon="flag-outline"
          count={attention.reports}
          onPress={() => navigate('AdminReports')}
        />
        <AttentionTile
          label={t('attention.feedback')}
          icon="message-outline"
          count={attention.feedback}
          onPress={() => navigate('AdminFeedback')}
        />
        <AttentionTile
          label={t('attention.orders')}
          icon="truck-outline"
          count={attention.orders}
          onPress={() => navigate('AdminOrders')}
        />
      </Row>
      {faultyTypes.length > 0 && (
        <RowGroup>
          {faultyTypes.map(type => (
            <ListRow
              key={type}
              icon={RECORD_ICONS[type]}
              tone="pending"
              title={t(`attention.${type}`, { number: formatNumber(attention[type]) })}
              onPress={() => navigate('AdminRecords', { type })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}

function ActivitySection({ activity }: Pick<Overview, 'activity'>): ReactElement {
  const { t } = useTranslation('admin');
  const locale = useLanguage();
  const { formatNumber } = useFormatters();
  const [metric, setMetric] = useState<ActivityMetric>('signUps');
  const data = activity[metric].map(({ date, count }) => ({
    label: DateTime.fromISO(date, { locale }).toLocaleString({ month: 'short', day: 'numeric' }),
    value: count,
  }));
  return (
    <Section title={t('overview.activity')}>
      <Card>
        <Row align="baseline">
          <AppText variant="display" role="none">
            {formatNumber(data.reduce((total, { value }) => total + value, 0))}
          </AppText>
          <AppText color="muted">{t(`metrics.${metric}`)}</AppText>
        </Row>
        <BarChart title={t(`metrics.${metric}`)} data={data} />
        <Row wraps style={styles.chips}>
          {ACTIVITY_METRICS.map(name => (
            <Chip
              key={name}
              label={t(`metrics.${name}`)}
              isSelected={name === metric}
              onPress={() => setMetric(name)}
            />
          ))}
        </Row>
      </Card>
    </Section>
  );
}

function ServicesSection({ services }: Pick<Overview, 'services'>): ReactElement {
  const { t } = useTranslation('admin');
  return (
    <Section title={t('overview.services')}>
      <Card style={styles.services}>
        {Object.entries(services).map(([name, isLive]) => (
          <Row key={name} accessible isSpaced>
            <AppText>{translateRuntimeKey(t, `services.${name}`)}</AppText>
            <Tag
              label={t(isLive ? 'overview.live' : 'overview.off')}
              icon={isLive ? 'check' : 'minus'}
              tone={isLive ? 'correct' : 'neutral'}
            />
          </Row>
        ))}
      </Card>
    </Section>
  );
}

function ManageMenu(): ReactElement {
  const { t } = useTranslation('admin');
  const { navigate } = useNavigator();
  return (
    <Row wraps align="flex-start" gap="lg">
      {RECORD_GROUPS.map(([group, types]) => (
        <Column key={group} style={styles.column}>
          <Section title={t(`groups.${group}`)}>
            <RowGroup>
              {types.map(type => (
                <ListRow
                  key={type}
                  icon={RECORD_ICONS[type]}
                  title={t(`types.${type}`)}
                  onPress={() => navigate('AdminRecords', { type })}
                />
              ))}
            </RowGroup>
          </Section>
        </Column>
      ))}
      <Column style={styles.column}>
        <Section title={t('groups.people')}>
          <RowGroup>
            <ListRow
              icon="account-search-outline"
              title={t('accounts.title')}
              onPress={() => navigate('AdminAccounts')}
            />
            <ListRow
              icon="bullhorn-outline"
              title={t('announcement.title')}
              onPress={() => navigate('AdminAnnouncement')}
            />
            <ListRow
              icon="history"
              title={t('audit.title')}
              onPress={() => navigate('AdminAudit')}
            />
          </RowGroup>
        </Section>
      </Column>
    </Row>
  );
}

export function AdminScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const query = useGetAdminOverviewQuery();
  const [tab, setTab] = useState<'overview' | 'manage'>('overview');
  const tabs = (['overview', 'manage'] as const).map(value => ({
    value,
    label: t(`tabs.${value}`),
  }));
  return (
    <Screen title={t('title')} maxWidth={WIDE_CONTENT_WIDTH} onRefresh={query.refetch}>
      <SegmentedControl options={tabs} value={tab} onChange={setTab} />
      {tab === 'manage' ? (
        <ManageMenu />
      ) : (
        <QueryView query={query}>
          {({ attention, activity, services }) => (
            <>
              <AttentionSection attention={attention} />
              <Row wraps align="flex-start" gap="lg">
                <Column style={styles.column}>
                  <ActivitySection activity={activity} />
                </Column>
                <Column style={styles.column}>
                  <ServicesSection services={services} />
                </Column>
              </Row>
              <Notice icon="shield-lock-outline" text={t('overview.privacy')} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Two columns fit side by side on a tablet and wrap on a phone.
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
  tile: {
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: '30%',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
    padding: SPACING.md,
  },
  chips: { rowGap: 0 },
  services: { gap: SPACING.md },
});
