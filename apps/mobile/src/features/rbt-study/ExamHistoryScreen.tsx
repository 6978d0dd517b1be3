import { READY_SCORE, type ExamSummary } from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useListExamsInfiniteQuery } from './endpoints';

function AttemptRow({
  attempt: { id, mode, score, startedAt },
}: {
  attempt: ExamSummary;
}): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatDateTime, formatPercent } = useFormatters();
  const { navigate } = useNavigator();
  return (
    <Card isFlush>
      <ListRow
        icon={mode === 'mock' ? 'timer-outline' : 'format-list-checks'}
        tone={score !== null && score >= READY_SCORE ? 'correct' : 'primary'}
        title={`${t(`modes.${mode}`)} · ${score === null ? t('attempts.inProgress') : formatPercent(score / 100)}`}
        description={formatDateTime(startedAt)}
        onPress={() => navigate('Exam', { id })}
      />
    </Card>
  );
}

export function ExamHistoryScreen(): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { navigate } = useNavigator();
  const query = useListExamsInfiniteQuery();
  return (
    <Screen title={t('attempts.title')} isScrollable={false}>
      <List
        data={query.currentData?.pages.flatMap(page => page.items) ?? []}
        keyExtractor={attempt => attempt.id}
        renderItem={({ item }) => <AttemptRow attempt={item} />}
        pagination={query}
        onRefresh={query.refetch}
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <EmptyState
                icon="history"
                title={t('attempts.emptyTitle')}
                text={t('attempts.emptyText')}
                action={{ label: t('practice.title'), onPress: () => navigate('Practice') }}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}
