import { READY_SCORE, type ExamAttempt } from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { outboxEntryRemoved } from '../../sync/outbox';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { getScoreLevel, ScoreBar, ScoreHeader } from './parts';
import { answerWrite } from './writes';

function RejectedAnswersNotice({ attemptId }: { attemptId: string }): ReactElement | null {
  const { t } = useTranslation(['rbt-study', 'common']);
  const dispatch = useAppDispatch();
  const entries = useAppSelector(answerWrite.selectEntries).filter(
    entry => entry.rejection && entry.payload.attemptId === attemptId
  );
  if (entries.length === 0) return null;
  return (
    <Notice
      tone="urgent"
      icon="alert-circle-outline"
      text={t('result.notCounted', { answerCount: entries.length })}
    >
      <Button
        variant="outlined"
        label={t('common:close')}
        onPress={() => entries.forEach(entry => dispatch(outboxEntryRemoved(entry.id)))}
      />
    </Notice>
  );
}

export function ExamResult({ attempt }: { attempt: ExamAttempt }): ReactElement {
  const { t } = useTranslation(['rbt-study', 'common']);
  const { formatDateTime, formatPercent } = useFormatters();
  const { navigate, goBack } = useNavigator();
  const isMock = attempt.mode === 'mock';
  const score = attempt.score ?? 0;
  const domainScores = attempt.domainScores ?? [];
  const totalCorrectCount = domainScores.reduce((sum, { correctCount }) => sum + correctCount, 0);

  return (
    <Screen
      title={t('result.title')}
      footer={
        <>
          <Button
            label={t('result.review')}
            onPress={() => navigate('ExamReview', { id: attempt.id })}
          />
          <Button variant="outlined" label={t('common:done')} onPress={goBack} />
        </>
      }
    >
      <Card>
        <Column gap="lg">
          <AppText
            variant="caption"
            color="muted"
          >{`${t(`modes.${attempt.mode}`)} · ${formatDateTime(attempt.startedAt)}`}</AppText>
          <ScoreHeader
            score={score}
            title={t(isMock ? `levels.${getScoreLevel(score)}` : 'result.practiceDone')}
            text={t('result.correctCount', {
              correctCount: totalCorrectCount,
              totalCount: attempt.answers.length,
            })}
          />
          {domainScores.map(({ domain, correctCount, questionCount }) => (
            <ScoreBar
              key={domain}
              label={t(`domains.${domain}`)}
              score={(100 * correctCount) / questionCount}
              valueText={t('ratio', { part: correctCount, total: questionCount })}
            />
          ))}
        </Column>
      </Card>
      {attempt.state === 'expired' && (
        <Notice tone="pending" icon="timer-sand-complete" text={t('result.expired')} />
      )}
      {attempt.lateAnswerCount > 0 && (
        <Notice icon="cloud-check-outline" text={t('result.syncedLate')} />
      )}
      <RejectedAnswersNotice attemptId={attempt.id} />
      {isMock && (
        <AppText variant="caption" color="muted">
          {t('targetNote', { target: formatPercent(READY_SCORE / 100) })}
        </AppText>
      )}
    </Screen>
  );
}
