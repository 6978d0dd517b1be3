import {
  countAnswered,
  DOWNLOAD_QUESTION_COUNT,
  listDomainReadiness,
  PRACTICE_QUESTION_COUNT,
} from '@steadykin/domain/rbt-study';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { selectIsOnline } from '../../sync/connection';
import { useAppDispatch, useAppSelector } from '../../sync/store-types';
import { Button, IconButton } from '../../ui/Button';
import { useConfirm } from '../../ui/confirm';
import { Column, Row, Section } from '../../ui/layout';
import { ListRow, RowGroup } from '../../ui/ListRow';
import { useNavigator } from '../../ui/navigation';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/toast';
import { submitAttempt, useOpenAttempts, useStartAttempt } from './exam-session';
import { PremiumNotice } from './parts';
import { useStudyProgress } from './use-study-progress';

function StoredSets(): ReactElement | null {
  const { t } = useTranslation('rbt-study');
  const { formatDateTime } = useFormatters();
  const { navigate } = useNavigator();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const sets = useOpenAttempts().filter(({ attempt }) => attempt.mode === 'practice');
  if (sets.length === 0) return null;

  async function endSet(id: string): Promise<void> {
    if (
      await requestConfirmation({
        title: t('practice.endSet'),
        message: t('practice.endSetText'),
        confirmLabel: t('finish'),
      })
    )
      dispatch(submitAttempt(id));
  }

  return (
    <Section title={t('practice.stored')}>
      <RowGroup>
        {sets.map(({ attempt, answers }) => (
          <Row key={attempt.id} gap="none">
            <Column grows>
              <ListRow
                icon="cellphone-check"
                tone="correct"
                title={t('answeredCount', {
                  answeredCount: countAnswered(answers),
                  totalCount: answers.length,
                })}
                description={formatDateTime(attempt.startedAt)}
                trailing={null}
                onPress={() => navigate('Exam', { id: attempt.id })}
              />
            </Column>
            <IconButton
              icon="close"
              label={t('practice.endSet')}
              onPress={() => endSet(attempt.id)}
            />
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatPercent } = useFormatters();
  const showToast = useToast();
  const { startAttempt, isStarting } = useStartAttempt();
  const progress = useStudyProgress().currentData;
  const isOnline = useAppSelector(selectIsOnline);
  const domains = listDomainReadiness(progress?.tasks ?? []);

  function downloadSet(): void {
    startAttempt({ mode: 'practice', questionCount: DOWNLOAD_QUESTION_COUNT }, () =>
      showToast(t('practice.downloaded'))
    );
  }

  return (
    <Screen
      title={t('practice.title')}
      footer={
        <Button
          label={t('practice.mixed', { questionCount: PRACTICE_QUESTION_COUNT })}
          isBusy={isStarting}
          onPress={() => startAttempt({ mode: 'practice' })}
        />
      }
    >
      {!isOnline && <Notice icon="cloud-off-outline" text={t('practice.offline')} />}
      <RowGroup>
        <ListRow
          icon="target"
          title={t('practice.weakest')}
          description={t('practice.weakestText')}
          onPress={() => startAttempt({ mode: 'practice', focus: 'weakest' })}
        />
        <ListRow
          icon="replay"
          title={t('practice.missed')}
          description={
            progress &&
            (progress.missedCount > 0
              ? t('practice.missedCount', { count: progress.missedCount })
              : t('practice.noneMissed'))
          }
          onPress={
            progress?.missedCount
              ? () => startAttempt({ mode: 'practice', focus: 'missed' })
              : undefined
          }
        />
        <ListRow
          icon="download-outline"
          title={t('practice.download')}
          description={t('practice.downloadText', { questionCount: DOWNLOAD_QUESTION_COUNT })}
          trailing={null}
          onPress={downloadSet}
        />
      </RowGroup>
      <StoredSets />
      <Section title={t('practice.byDomain')}>
        <RowGroup>
          {domains.map(({ domain, readiness }) => (
            <ListRow
              key={domain}
              title={t(`domains.${domain}`)}
              description={
                readiness === null
                  ? progress && t('notEnoughAnswers')
                  : t('progress.firstTry', { percent: formatPercent(readiness / 100) })
              }
              onPress={() => startAttempt({ mode: 'practice', domain })}
            />
          ))}
        </RowGroup>
      </Section>
      {progress && progress.lockedPracticeCount > 0 && (
        <PremiumNotice
          reason="questions"
          text={t('practice.premium', { questionCount: progress.lockedPracticeCount })}
        />
      )}
    </Screen>
  );
}
