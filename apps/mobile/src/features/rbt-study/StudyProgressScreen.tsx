import {
  getTaskDomain,
  getTaskReadiness,
  listDomainReadiness,
  READY_SCORE,
  TASK_CODES,
  TASK_TOPICS,
  type ExamDomain,
  type StudyProgress,
} from '@steadykin/domain/rbt-study';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { LineChart } from '../../ui/charts/LineChart';
import { Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { useStartAttempt } from './exam-session';
import { useStudyProgress } from './use-study-progress';

function ScoreHistory({ mockScores }: Pick<StudyProgress, 'mockScores'>): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatPercent } = useFormatters();
  const locale = useLanguage();
  const formatScore = (score: number): string => formatPercent(score / 100);
  const data = mockScores.map(({ score, startedAt }) => ({
    label: DateTime.fromISO(startedAt, { locale }).toLocaleString({
      month: 'numeric',
      day: 'numeric',
    }),
    value: score,
  }));
  return (
    <Card>
      <AppText variant="heading">{t('progress.mockScores')}</AppText>
      {data.length > 0 && (
        <LineChart
          title={t('progress.mockScores')}
          data={data}
          formatValue={formatScore}
          maxValue={100}
          targetValue={READY_SCORE}
        />
      )}
      <AppText variant="caption" color="muted">
        {data.length > 0
          ? t('progress.targetLine', { target: formatScore(READY_SCORE) })
          : t('progress.noMocks')}
      </AppText>
    </Card>
  );
}

function ReadinessList({ tasks }: Pick<StudyProgress, 'tasks'>): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatPercent } = useFormatters();
  const { startAttempt } = useStartAttempt();
  const [openDomain, setOpenDomain] = useState<ExamDomain>();
  const describeReadiness = (readiness: number | null): string =>
    readiness === null
      ? t('notEnoughAnswers')
      : t('progress.firstTry', { percent: formatPercent(readiness / 100) });

  function practiceTask(taskCode: string): void {
    setOpenDomain(undefined);
    startAttempt({ mode: 'practice', taskCode });
  }

  return (
    <Section title={t('progress.readiness')}>
      <AppText variant="caption" color="muted">
        {t('progress.readinessText')}
      </AppText>
      <RowGroup>
        {listDomainReadiness(tasks).map(({ domain, readiness }) => (
          <ListRow
            key={domain}
            title={t(`domains.${domain}`)}
            description={describeReadiness(readiness)}
            onPress={() => setOpenDomain(domain)}
          />
        ))}
      </RowGroup>
      {openDomain && (
        <Sheet title={t(`domains.${openDomain}`)} onClose={() => setOpenDomain(undefined)}>
          <AppText color="muted">{t('progress.chooseTask')}</AppText>
          <RowGroup>
            {TASK_CODES.filter(taskCode => getTaskDomain(taskCode) === openDomain).map(taskCode => (
              <ListRow
                key={taskCode}
                title={`${taskCode} ${TASK_TOPICS[taskCode]}`}
                description={describeReadiness(getTaskReadiness(tasks, taskCode))}
                onPress={() => practiceTask(taskCode)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </Section>
  );
}

export function StudyProgressScreen(): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { navigate } = useNavigator();
  const query = useStudyProgress();
  return (
    <Screen title={t('progress.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ mockScores, tasks }) => (
          <>
            <ScoreHistory mockScores={mockScores} />
            <RowGroup>
              <ListRow
                icon="history"
                title={t('attempts.title')}
                onPress={() => navigate('ExamHistory')}
              />
            </RowGroup>
            <ReadinessList tasks={tasks} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
