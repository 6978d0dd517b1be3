import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import type {
  CardProcessor,
  ChargeRequest,
  Payment,
} from '@steadykin/server/src/platform/card-processor';

const SIGNATURE_HEADER = 'x-fake-signature';

const STATUS_BY_TOKEN: Record<string, Payment['status']> = {
  tok_succeeds: 'succeeded',
  tok_times_out: 'succeeded',
  tok_confirms_late: 'pending',
  tok_never_confirms: 'pending',
};

/** Keeps payments in memory. It does not deduplicate charges, so that tests can count them. */
export class FakeCardProcessor implements CardProcessor {
  readonly payments: Payment[] = [];
  readonly refundedPaymentIds = new Set<string>();
  onCharge?: (request: ChargeRequest) => void;
  private readonly signingKey = randomBytes(32);

  async chargeCard(request: ChargeRequest): Promise<Payment> {
    const { paymentToken, ...charge } = request;
    const payment = {
      ...charge,
      id: `pay_${randomUUID()}`,
      status: STATUS_BY_TOKEN[paymentToken] ?? 'declined',
    };
    this.payments.push(payment);
    this.onCharge?.(request);
    if (paymentToken === 'tok_times_out')
      throw new Error(`The charge of order ${request.orderId} timed out`);
    return { ...payment };
  }

  async findPayment(orderId: string): Promise<Payment | undefined> {
    return this.payments.find(payment => payment.orderId === orderId);
  }

  async refundPayment(paymentId: string): Promise<void> {
    this.refundedPaymentIds.add(paymentId);
  }

  async verifyWebhook({
    body,
    headers,
  }: {
    body: string;
    headers: Headers;
  }): Promise<Payment | undefined> {
    return headers.get(SIGNATURE_HEADER) === this.signBody(body)
      ? (JSON.parse(body) as Payment)
      : undefined;
  }

  /** Changes an order's payment without telling the server. */
  settlePayment(orderId: string, change: Partial<Payment> = {}): Payment {
    const payment = this.payments.find(candidate => candidate.orderId === orderId);
    if (!payment) throw new Error(`Order ${orderId} has no payment`);
    return Object.assign(payment, { status: 'succeeded' }, change);
  }

  sendWebhook(serverUrl: string, payment: Payment): Promise<Response> {
    const body = JSON.stringify(payment);
    return fetch(`${serverUrl}/api/payments/webhook`, {
      method: 'POST',
      body,
      headers: { [SIGNATURE_HEADER]: this.signBody(body) },
    });
  }

  private signBody(body: string): string {
    return createHmac('sha256', this.signingKey).update(body).digest('hex');
  }
}
