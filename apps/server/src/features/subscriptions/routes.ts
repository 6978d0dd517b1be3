import { premiumStatusSchema, purchaseSchema } from '@steadykin/domain/subscriptions';
import type { ServerContext } from '../../platform/context';
import { defineRoute, type Route } from '../../platform/http/route';
import { getPremiumStatus } from './premium-access';
import { redeemReceipt } from './receipts';

export function createSubscriptionRoutes(context: ServerContext): Route[] {
  return [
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
  ];
}
