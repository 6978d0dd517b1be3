export interface Payment {
  /** The processor's id. */
  id: string;
  orderId: string;
  status: 'succeeded' | 'declined' | 'pending';
  amountMinor: number;
  currency: string;
}

export interface ChargeRequest {
  /** The idempotency key: an order has at most one payment. */
  orderId: string;
  amountMinor: number;
  currency: string;
  /** Created on the phone by the processor's card field. */
  paymentToken: string;
}

/** Every method rejects when the outcome is unknown, and must time out within 15 s. */
export interface CardProcessor {
  chargeCard(request: ChargeRequest): Promise<Payment>;
  findPayment(orderId: string): Promise<Payment | undefined>;
  /** Refunds the whole payment. Must be idempotent, because a failed attempt is retried. */
  refundPayment(paymentId: string): Promise<void>;
  /** Resolves to undefined unless the request's signature proves that the processor sent it. */
  verifyWebhook(request: { body: string; headers: Headers }): Promise<Payment | undefined>;
}
