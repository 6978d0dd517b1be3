import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOnline } from '../../sync/connection';
import { useAppSelector } from '../../sync/store-types';
import { EmptyState } from '../../ui/EmptyState';
import { useRouteParams } from '../../ui/navigation';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useGetExamQuery } from './endpoints';
import { scorePracticeLocally, selectExamSession, useHasUnsentAnswers } from './exam-session';
import { ExamResult } from './ExamResult';
import { MockRunner } from './MockRunner';
import { LockedAttempt } from './parts';
import { PracticeRunner } from './PracticeRunner';

function ScoringScreen(): ReactElement {
  const { t } = useTranslation('rbt-study');
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <Screen title={t('result.title')}>
      <EmptyState
        icon="cloud-sync-outline"
        title={t('result.saved')}
        text={t(isOnline ? 'result.scoring' : 'result.waiting')}
      />
    </Screen>
  );
}

/** One attempt from its first question to its result. */
export function ExamScreen(): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { id } = useRouteParams<'Exam'>();
  const query = useGetExamQuery(id);
  const storedAttempt = useAppSelector(state => state.openAttempts[id]);
  const session = useAppSelector(state => selectExamSession(state, id));
  const hasUnsentAnswers = useHasUnsentAnswers(id);
  const attempt = storedAttempt ?? query.currentData;

  if (attempt && attempt.state !== 'in_progress')
    return hasUnsentAnswers ? <ScoringScreen /> : <ExamResult attempt={attempt} />;
  if (!attempt || attempt.isLocked) {
    return (
      <Screen title={t('title')}>
        <QueryView query={query}>{() => <LockedAttempt />}</QueryView>
      </Screen>
    );
  }
  if (attempt.mode === 'mock')
    return session.isSubmitted ? (
      <ScoringScreen />
    ) : (
      <MockRunner attempt={attempt} session={session} />
    );
  return session.isSubmitted ? (
    <ExamResult attempt={scorePracticeLocally(attempt, session)} />
  ) : (
    <PracticeRunner attempt={attempt} session={session} />
  );
}
