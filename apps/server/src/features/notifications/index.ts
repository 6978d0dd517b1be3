import { idSchema } from '@steadykin/domain';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { defineJob } from '../../platform/jobs';
import { deleteExpiredNotifications, signalInboxChange } from './inbox';
import { sendDuePushes } from './push';
import { SEND_PUSHES_JOB, SIGNAL_INBOX_JOB } from './raise-notification';
import { createNotificationRoutes } from './routes';

export function createNotificationsFeature(context: ServerContext): ServerFeature {
  return {
    routes: createNotificationRoutes(context),
    jobs: [
      defineJob({
        name: SIGNAL_INBOX_JOB,
        payload: z.object({ userId: idSchema.optional() }),
        run: async ({ userId }) => signalInboxChange(context, userId),
      }),
      // The schedule sends the pushes that quiet hours postponed.
      { name: SEND_PUSHES_JOB, schedule: '*/5 * * * *', run: () => sendDuePushes(context) },
      {
        name: 'delete_expired_notifications',
        schedule: '41 3 * * *',
        run: () => deleteExpiredNotifications(context),
      },
    ],
  };
}
