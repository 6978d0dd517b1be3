import {
  MOCK_DURATION_MINUTES,
  MOCK_QUESTION_COUNT,
  READY_SCORE,
} from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useOpenMockId, useStartAttempt } from './exam-session';
import { PremiumNotice } from './parts';
import { useStudyProgress } from './use-study-progress';

export function MockExamScreen(): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatPercent } = useFormatters();
  const { replace } = useNavigator();
  const { startAttempt, isStarting } = useStartAttempt();
  const progress = useStudyProgress().currentData;
  const openMockId = useOpenMockId(progress);
  const hasRepeats =
    progress !== undefined && !openMockId && progress.unseenMockQuestionCount < MOCK_QUESTION_COUNT;

  function openExam(): void {
    if (openMockId) replace('Exam', { id: openMockId });
    else startAttempt({ mode: 'mock' }, ({ id }) => replace('Exam', { id }));
  }

  return (
    <Screen
      title={t('modes.mock')}
      footer={
        <Button
          label={t(openMockId ? 'mock.resume' : 'mock.start')}
          isBusy={isStarting}
          onPress={openExam}
        />
      }
    >
      <EmptyState
        icon="timer-outline"
        title={t('mock.format', {
          questionCount: MOCK_QUESTION_COUNT,
          minuteCount: MOCK_DURATION_MINUTES,
        })}
        text={t('mock.intro')}
      />
      {hasRepeats &&
        (progress.lockedMockQuestionCount > 0 ? (
          <PremiumNotice reason="mock_exam" text={t('mock.premium')} />
        ) : (
          <Notice text={t('mock.repeats')} />
        ))}
      <RowGroup>
        <ListRow
          icon="clock-outline"
          title={t('mock.clockTitle')}
          description={t('mock.clockText')}
        />
        <ListRow
          icon="content-save-outline"
          title={t('mock.savedTitle')}
          description={t('mock.savedText')}
        />
        <ListRow icon="flag-outline" title={t('mock.flagTitle')} description={t('mock.flagText')} />
      </RowGroup>
      <AppText variant="caption" color="muted">
        {t('targetNote', { target: formatPercent(READY_SCORE / 100) })}
      </AppText>
    </Screen>
  );
}
