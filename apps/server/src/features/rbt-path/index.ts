import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { REMINDER_SCHEDULE } from '../notifications/daily-notifications';
import { raisePathReminders } from './reminders';
import { createPathRoutes } from './routes';
import { seedPathSteps } from './seed';

export function createRbtPathFeature(context: ServerContext): ServerFeature {
  return {
    routes: createPathRoutes(context),
    jobs: [
      {
        name: 'raise_path_reminders',
        schedule: REMINDER_SCHEDULE,
        run: () => raisePathReminders(context),
      },
    ],
    seedContent: seedPathSteps,
  };
}
