import { idSchema } from '@steadykin/domain';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { defineJob } from '../../platform/jobs';
import { enqueueDueRefreshes, REFRESH_SUBSCRIPTION_JOB, refreshSubscription } from './receipts';
import { createSubscriptionRoutes } from './routes';

export function createSubscriptionsFeature(context: ServerContext): ServerFeature {
  return {
    routes: createSubscriptionRoutes(context),
    jobs: [
      {
        name: 'enqueue_subscription_refreshes',
        schedule: '*/15 * * * *',
        run: () => enqueueDueRefreshes(context),
      },
      defineJob({
        name: REFRESH_SUBSCRIPTION_JOB,
        payload: z.object({ userId: idSchema }),
        run: ({ userId }) => refreshSubscription(context, userId),
      }),
    ],
  };
}
