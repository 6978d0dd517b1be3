import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { REMINDER_SCHEDULE } from '../notifications/daily-notifications';
import { expireOverdueAttempts } from './attempt-state';
import { raiseCardReminders } from './reminders';
import { createExamRoutes, createFlashcardRoutes } from './routes';
import { seedStudyContent } from './seed';

export function createRbtStudyFeature(context: ServerContext): ServerFeature {
  return {
    routes: [...createExamRoutes(context), ...createFlashcardRoutes(context)],
    jobs: [
      {
        name: 'expire_exam_attempts',
        schedule: '* * * * *',
        run: () => expireOverdueAttempts(context),
      },
      {
        name: 'raise_card_reminders',
        schedule: REMINDER_SCHEDULE,
        run: () => raiseCardReminders(context),
      },
    ],
    seedContent: seedStudyContent,
  };
}
