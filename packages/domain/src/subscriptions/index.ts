import { z } from 'zod';
import { instantSchema } from '../primitives';

export const planSchema = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof planSchema>;

export const subscriptionStateSchema = z.enum(['active', 'grace', 'expired', 'cancelled']);
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;

export const subscriptionSchema = z.object({
  plan: planSchema,
  state: subscriptionStateSchema,
  expiresAt: instantSchema,
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export function isSubscriptionEntitled(
  subscription: Pick<Subscription, 'state' | 'expiresAt'>,
  now: Date
): boolean {
  const isActive = subscription.state === 'active' || subscription.state === 'grace';
  return isActive && new Date(subscription.expiresAt) > now;
}
