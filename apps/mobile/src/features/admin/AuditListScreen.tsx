import type { AuditEntry } from '@steadykin/domain/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText, getTextDirection } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Tag } from '../../ui/Chip';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/tokens';
import { AdminList } from './AdminList';
import { useListAuditEntriesInfiniteQuery } from './endpoints';
import { isRecordType } from './record-appearance';
import { translateRuntimeKey } from './runtime-keys';
import { TIME_SORTS, useListFilters } from './use-list-filters';

function AuditCard({
  entry: { action, targetType, title, actorName, createdAt },
}: {
  entry: AuditEntry;
}): ReactElement {
  const { t } = useTranslation('admin');
  const { formatDateTime } = useFormatters();
  return (
    <Card style={{ gap: SPACING.xs }}>
      <Row isSpaced wraps>
        <AppText variant="bodyStrong">{t(`actions.${action}`)}</AppText>
        <Tag
          label={translateRuntimeKey(
            t,
            `${isRecordType(targetType) ? 'types' : 'targets'}.${targetType}`
          )}
        />
      </Row>
      {title ? (
        <AppText numberOfLines={2} direction={getTextDirection(title)}>
          {title}
        </AppText>
      ) : null}
      <Row isSpaced wraps>
        <AppText variant="caption" color="muted">
          {actorName ?? t('audit.deletedAccount')}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatDateTime(createdAt)}
        </AppText>
      </Row>
    </Card>
  );
}

export function AuditListScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'common']);
  const { q, sort, renderControls } = useListFilters(TIME_SORTS);
  const query = useListAuditEntriesInfiniteQuery({ q, sort });
  return (
    <Screen title={t('audit.title')} isScrollable={false}>
      <AdminList
        query={query}
        controls={renderControls(t('common:search'))}
        isSearching={Boolean(q)}
        emptyState={{ icon: 'history', title: t('list.emptyTitle'), text: t('audit.emptyText') }}
        keyExtractor={entry => entry.id}
        renderItem={({ item: entry }) => <AuditCard entry={entry} />}
      />
    </Screen>
  );
}
