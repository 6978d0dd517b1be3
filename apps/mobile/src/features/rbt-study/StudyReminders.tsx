import { isPathReminderDate, selectNextPathStep } from '@steadykin/domain/rbt-path';
import { listDueCards } from '@steadykin/domain/rbt-study';
import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../../sync/session';
import { useAppSelector, type AppState } from '../../sync/store-types';
import { useScheduledReminders } from '../notifications/use-scheduled-reminders';
import { useListPathStepsQuery } from '../rbt-path/endpoints';
import { useFlashcards } from './use-flashcards';

const SCHEDULED_DAY_COUNT = 7;

function selectIsApplicant(state: AppState): boolean {
  return selectUser(state)?.role === 'rbt_applicant';
}

/** Also keeps an applicant's flashcards and path steps downloaded before their screens are opened. */
function ApplicantReminders(): null {
  const { t } = useTranslation('rbt-study');
  const collection = useFlashcards().currentData;
  const nextStepTitle = selectNextPathStep(useListPathStepsQuery().currentData ?? [])?.step.title;
  const days = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    DateTime.now().plus({ days: index })
  );
  const reminders =
    collection &&
    days.flatMap(day => {
      const date = day.toISODate();
      if (
        listDueCards(collection.cards, collection.states, day.endOf('day').toMillis()).length > 0
      ) {
        return [
          {
            date,
            title: t('reminders.cardsTitle'),
            body: t('reminders.cardsBody'),
            path: 'rbt/flashcards',
          },
        ];
      }
      return nextStepTitle && isPathReminderDate(date)
        ? [{ date, title: t('reminders.pathTitle'), body: nextStepTitle, path: 'rbt/path' }]
        : [];
    });
  useScheduledReminders('path', reminders);
  return null;
}

/** Cancels what was scheduled under an earlier role. */
function NoReminders(): null {
  useScheduledReminders('path', []);
  return null;
}

export function StudyReminders(): ReactElement {
  return useAppSelector(selectIsApplicant) ? <ApplicantReminders /> : <NoReminders />;
}
