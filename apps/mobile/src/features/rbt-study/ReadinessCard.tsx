import {
  countDaysUntil,
  getOverallReadiness,
  listDomainReadiness,
  MIN_DOMAIN_ANSWER_COUNT,
  READY_SCORE,
  type StudyProgress,
} from '@steadykin/domain/rbt-study';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { useStartAttempt } from './exam-session';
import { getScoreLevel, ScoreBar, ScoreHeader } from './parts';

export function ReadinessCard({ progress }: { progress: StudyProgress }): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatPercent } = useFormatters();
  const { startAttempt, isStarting } = useStartAttempt();
  const overall = getOverallReadiness(progress.tasks);
  const domains = listDomainReadiness(progress.tasks);
  const hasAnswers = progress.tasks.length > 0;
  const weakestDomain = hasAnswers
    ? [...domains].sort((left, right) => (left.readiness ?? -1) - (right.readiness ?? -1))[0]
        ?.domain
    : undefined;
  const dayCount = progress.examDate
    ? countDaysUntil(DateTime.now().toISODate(), progress.examDate)
    : -1;
  const sentences = [
    overall === null
      ? t('readiness.needAnswers', { minCount: MIN_DOMAIN_ANSWER_COUNT })
      : t('readiness.aim', { target: formatPercent(READY_SCORE / 100) }),
    dayCount === 0 && t('readiness.examToday'),
    dayCount > 0 && t('readiness.examInDays', { count: dayCount }),
  ];

  return (
    <Card>
      <Column>
        <ScoreHeader
          score={overall}
          title={t(overall === null ? 'notEnoughAnswers' : `levels.${getScoreLevel(overall)}`)}
          text={sentences.filter(Boolean).join(' ')}
        />
        {hasAnswers &&
          domains.map(({ domain, readiness }) => (
            <ScoreBar key={domain} label={t(`domains.${domain}`)} score={readiness} />
          ))}
        <Button
          label={
            weakestDomain
              ? t('practice.domainAction', { domain: t(`domains.${weakestDomain}`) })
              : t('readiness.start')
          }
          isBusy={isStarting}
          onPress={() => startAttempt({ mode: 'practice', domain: weakestDomain })}
        />
      </Column>
    </Card>
  );
}
