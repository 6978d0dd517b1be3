import { idSchema } from '@steadykin/domain';
import { premiumStatusSchema, purchaseSchema } from '@steadykin/domain/subscriptions';
import { z } from 'zod';
import type { ServerContext } from '../../platform/context';
import type { ServerFeature } from '../../platform/feature';
import { defineRoute } from '../../platform/http/route';
import { defineJob } from '../../platform/jobs';
import { getPremiumStatus } from './premium-access';
import {
  enqueueDueRefreshes,
  redeemReceipt,
  REFRESH_SUBSCRIPTION_JOB,
  refreshSubscription,
} from './receipts';

export function createSubscriptionsFeature(context: ServerContext): ServerFeature {
  return {
    routes: [
      defineRoute({
        method: 'get',
        path: '/subscription',
        summary: 'Get the subscription and premium access',
        access: 'member',
        response: premiumStatusSchema,
        handle: ({ user }) => getPremiumStatus(context, user.id),
      }),
      defineRoute({
        method: 'post',
        path: '/subscription',
        summary: "Verify an app store's receipt and store its subscription",
        access: 'member',
        body: purchaseSchema,
        response: premiumStatusSchema,
        rateLimit: { name: 'receipt checks', maxCount: 60, windowSec: 3600 },
        async handle({ user, body }) {
          await redeemReceipt(context, user.id, body.receipt);
          return getPremiumStatus(context, user.id);
        },
      }),
    ],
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
