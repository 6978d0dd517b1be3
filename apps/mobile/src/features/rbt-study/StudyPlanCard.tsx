import type { StudyProgress } from '@steadykin/domain/rbt-study';
import { DateTime } from 'luxon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { LabeledBar } from '../../ui/charts/LabeledBar';
import { Chip, ChipBar } from '../../ui/Chip';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { SPACING } from '../../ui/tokens';
import { useSaveStudyPlanMutation } from './endpoints';
import { NumberGrid, type NumberCell } from './NumberGrid';

/** An approved applicant has twelve months to take the exam. */
const SELECTABLE_MONTH_COUNT = 13;

function ExamDateSheet({
  examDate,
  onClose,
}: {
  examDate: string | null;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatDate } = useFormatters();
  const today = DateTime.now().setLocale(useLanguage()).startOf('day');
  const months = Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) =>
    today.startOf('month').plus({ months: index })
  );
  const [month, setMonth] = useState(
    () =>
      months.find(start => examDate?.startsWith(start.toISODate().slice(0, 7))) ??
      today.startOf('month')
  );
  const [savePlan, { error }] = useSaveStudyPlanMutation();

  async function saveDate(date: string | null): Promise<void> {
    const result = await savePlan({ examDate: date });
    if (!result.error) onClose();
  }

  const cells = Array.from({ length: month.daysInMonth }, (_, index) => month.plus({ days: index }))
    .filter(day => day >= today)
    .map((day): NumberCell => {
      const cell = { number: day.day, label: formatDate(day.toISODate()) };
      return day.toISODate() === examDate ? { ...cell, tone: 'primary', icon: 'check' } : cell;
    });

  return (
    <Sheet title={t('plan.examDate')} onClose={onClose}>
      <ChipBar>
        {months.map(start => (
          <Chip
            key={start.toMillis()}
            label={start.toLocaleString({ month: 'short', year: 'numeric' })}
            isSelected={start.hasSame(month, 'month')}
            onPress={() => setMonth(start)}
          />
        ))}
      </ChipBar>
      <ErrorNotice error={error} />
      <NumberGrid cells={cells} onSelect={day => saveDate(month.set({ day }).toISODate())} />
      {examDate && (
        <Button variant="urgentText" label={t('plan.clear')} onPress={() => saveDate(null)} />
      )}
    </Sheet>
  );
}

export function StudyPlanCard({
  progress: { examDate, dailyGoal, answeredTodayCount },
}: {
  progress: StudyProgress;
}): ReactElement {
  const { t } = useTranslation('rbt-study');
  const { formatDate } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Card isFlush>
      <ListRow
        icon="calendar-check-outline"
        title={t('plan.examDate')}
        description={examDate ? formatDate(examDate) : t('plan.prompt')}
        onPress={() => setIsEditing(true)}
      />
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
      {isEditing && <ExamDateSheet examDate={examDate} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
