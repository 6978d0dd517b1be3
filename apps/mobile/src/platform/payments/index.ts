import type { Plan, Purchase } from '@steadykin/domain/subscriptions';
import type { ComponentType, Ref } from 'react';

export interface PlanOffer {
  plan: Plan;
  /** The amount billed each period. */
  priceMinor: number;
  currency: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  /** `cancelled`: the user closed the store's sheet. `pending`: the store awaits an approval. */
  | { status: 'cancelled' | 'declined' | 'pending' | 'timed_out' };

/** The app store's billing. A method rejects when the store cannot be reached. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  purchasePlan(plan: Plan): Promise<PurchaseResult>;
  /** Asks the store for the user's latest purchase. The store may prompt for a sign-in. */
  restorePurchases(): Promise<Purchase | undefined>;
  /** The latest purchase that this device knows of, whatever its state. Never prompts. */
  getStatus(): Promise<Purchase | undefined>;
  /** Opens the store's page for changing or cancelling a subscription. */
  openSubscriptionSettings(): Promise<void>;
  /** Rendered below the plans, for terms that the store requires. */
  PaywallFooter?: ComponentType;
}

export interface CardFieldHandle {
  /** Resolves to undefined when the card details are invalid; the field then shows why. */
  createPaymentToken(): Promise<string | undefined>;
}

export interface PaymentServices {
  /** Without it, the Paywall says that plans are not on sale. */
  billing?: Billing;
  /** The card processor's own input, so that card numbers reach only the processor. */
  CardField?: ComponentType<{ ref: Ref<CardFieldHandle> }>;
}
