import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { REMINDER_SCHEDULE } from '../notifications/daily-notifications';
import { raiseMorningTips } from './morning-tip';
import { createTipRoutes } from './routes';
import { seedTips } from './seed';

export function createTipsFeature(context: ServerContext): ServerFeature {
  return {
    routes: createTipRoutes(context),
    jobs: [
      {
        name: 'raise_morning_tips',
        schedule: REMINDER_SCHEDULE,
        run: () => raiseMorningTips(context),
      },
    ],
    seedContent: seedTips,
  };
}
