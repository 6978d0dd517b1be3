import {
  listDueCards,
  MOCK_DURATION_MINUTES,
  MOCK_QUESTION_COUNT,
} from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../ui/AppText';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useOpenMockId } from './exam-session';
import { ReadinessCard } from './ReadinessCard';
import { StudyPlanCard } from './StudyPlanCard';
import { getEndOfTodayMs, useFlashcards } from './use-flashcards';
import { useStudyProgress } from './use-study-progress';

export function RbtStudyScreen(): ReactElement {
  const { t } = useTranslation(['rbt-study', 'rbt-path']);
  const { navigate } = useNavigator();
  const query = useStudyProgress();
  const collection = useFlashcards().currentData;
  const progress = query.currentData;
  const openMockId = useOpenMockId(progress);
  const dueCount = collection
    ? listDueCards(collection.cards, collection.states, getEndOfTodayMs()).length
    : 0;

  return (
    <Screen title={t('title')} onRefresh={query.refetch}>
      <QueryView query={query} isInline>
        {data => <ReadinessCard progress={data} />}
      </QueryView>
      <RowGroup>
        <ListRow
          icon="cards-outline"
          title={t('cards.title')}
          description={dueCount > 0 ? t('cards.dueToday', { dueCount }) : t('cards.intro')}
          onPress={() => navigate('Flashcards')}
        />
        <ListRow
          icon="format-list-checks"
          title={t('practice.title')}
          description={
            progress?.missedCount
              ? t('practice.missedCount', { count: progress.missedCount })
              : t('practice.intro')
          }
          onPress={() => navigate('Practice')}
        />
        <ListRow
          icon="timer-outline"
          tone={openMockId ? 'pending' : 'primary'}
          title={t('modes.mock')}
          description={
            openMockId
              ? t('mock.inProgress')
              : t('mock.format', {
                  questionCount: MOCK_QUESTION_COUNT,
                  minuteCount: MOCK_DURATION_MINUTES,
                })
          }
          onPress={() => (openMockId ? navigate('Exam', { id: openMockId }) : navigate('MockExam'))}
        />
      </RowGroup>
      {progress && <StudyPlanCard progress={progress} />}
      <RowGroup>
        <ListRow
          icon="chart-line"
          title={t('progress.title')}
          description={t('progress.intro')}
          onPress={() => navigate('StudyProgress')}
        />
        <ListRow
          icon="map-marker-path"
          title={t('rbt-path:title')}
          description={t('rbt-path:intro')}
          onPress={() => navigate('RbtPath')}
        />
      </RowGroup>
      <AppText
        variant="caption"
        color="muted"
      >{`${t('contentNote')} ${t('rbt-path:independence')}`}</AppText>
    </Screen>
  );
}
