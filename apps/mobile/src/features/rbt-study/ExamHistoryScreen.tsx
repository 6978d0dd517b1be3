import { READY_SCORE, type ExamSummary } from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { PagedList } from '../../ui/PagedList';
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
      <PagedList
        query={query}
        keyExtractor={attempt => attempt.id}
        renderItem={({ item }) => <AttemptRow attempt={item} />}
        emptyState={{
          icon: 'history',
          title: t('attempts.emptyTitle'),
          text: t('attempts.emptyText'),
          action: { label: t('practice.title'), onPress: () => navigate('Practice') },
        }}
      />
    </Screen>
  );
}
