import type { Subscription } from '@steadykin/domain/subscriptions';

export interface VerifiedPurchase extends Subscription {
  /** The store's id of the subscription. It must stay the same through renewals. */
  purchaseId: string;
  willRenew: boolean;
}

/** Checks an app store's receipt with that store. */
export interface ReceiptVerifier {
  /**
   * Resolves to the subscription's current state, even for an old receipt, or to undefined for a
   * receipt that the store does not recognize. Rejects when the store cannot be reached.
   */
  verifyReceipt(receipt: string): Promise<VerifiedPurchase | undefined>;
}
