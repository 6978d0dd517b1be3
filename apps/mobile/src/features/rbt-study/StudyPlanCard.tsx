import type { StudyProgress } from '@steadykin/domain/rbt-study';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../i18n/error-text';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LabeledBar } from '../../ui/charts/LabeledBar';
import { DateRow } from '../../ui/date-time-rows';
import { Column, Row } from '../../ui/layout';
import { useToast } from '../../ui/toast';
import { SPACING } from '../../ui/tokens';
import { useSaveStudyPlanMutation } from './endpoints';

export function StudyPlanCard({
  progress: { examDate, dailyGoal, answeredTodayCount },
}: {
  progress: StudyProgress;
}): ReactElement {
  const { t } = useTranslation('rbt-study');
  const showToast = useToast();
  const getErrorText = useErrorText();
  const [savePlan] = useSaveStudyPlanMutation();

  async function saveExamDate(date: string | null): Promise<void> {
    const { error } = await savePlan({ examDate: date });
    if (error) showToast(getErrorText(error));
  }

  return (
    <Card isFlush>
      <Row gap="none">
        <Column grows>
          <DateRow
            title={t('plan.examDate')}
            value={examDate}
            placeholder={t('plan.prompt')}
            minDate={DateTime.now().toISODate()}
            onChange={saveExamDate}
          />
        </Column>
        {examDate && (
          <IconButton icon="close" label={t('plan.clear')} onPress={() => saveExamDate(null)} />
        )}
      </Row>
      {dailyGoal !== null && (
        <Column style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg }}>
          <LabeledBar
            label={t('plan.dailyGoal')}
            valueText={
              answeredTodayCount >= dailyGoal
                ? t('plan.goalMet')
                : t('ratio', { part: answeredTodayCount, total: dailyGoal })
            }
            fraction={answeredTodayCount / dailyGoal}
            color={answeredTodayCount >= dailyGoal ? 'correct' : 'primary'}
          />
        </Column>
      )}
    </Card>
  );
}
