import { z } from 'zod';
import { instantSchema } from '../primitives';

const planSchema = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof planSchema>;

/**
 * `cancelled` means that the store revoked the purchase. A subscription whose renewal was turned
 * off stays `active`, with `willRenew` false, until the paid period ends.
 */
const subscriptionStateSchema = z.enum(['active', 'grace', 'expired', 'cancelled']);
export type SubscriptionState = z.infer<typeof subscriptionStateSchema>;

export interface Subscription {
  plan: Plan;
  state: SubscriptionState;
  /** The end of the paid period or, in `grace`, of the grace period, as an ISO instant. */
  expiresAt: string;
}

/** The subscription's fields are null for an account that has never subscribed. */
export const premiumStatusSchema = z.object({
  plan: planSchema.nullable(),
  state: subscriptionStateSchema.nullable(),
  expiresAt: instantSchema.nullable(),
  willRenew: z.boolean(),
  /** The end of a current staff grant. */
  grantedUntil: instantSchema.nullable(),
  isPremium: z.boolean(),
});
export type PremiumStatus = z.infer<typeof premiumStatusSchema>;

export const purchaseSchema = z.object({
  plan: planSchema,
  receipt: z.string().min(1).max(100_000),
});
export type Purchase = z.infer<typeof purchaseSchema>;

/** A null `expiresAt` withdraws the grant. */
export const premiumGrantRequestSchema = z.object({ expiresAt: instantSchema.nullable() });
export type PremiumGrantRequest = z.infer<typeof premiumGrantRequestSchema>;

export function isSubscriptionEntitled(
  subscription: Pick<Subscription, 'state' | 'expiresAt'>,
  now: Date
): boolean {
  const isActive = subscription.state === 'active' || subscription.state === 'grace';
  return isActive && new Date(subscription.expiresAt) > now;
}
