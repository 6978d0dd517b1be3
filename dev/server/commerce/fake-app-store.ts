import { randomUUID } from 'node:crypto';
import { mkdirSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type { Plan, Purchase } from '@steadykin/domain/subscriptions';
import type {
  ReceiptVerifier,
  VerifiedPurchase,
} from '@steadykin/server/src/platform/receipt-verifier';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERIOD_DAYS: Record<Plan, number> = { monthly: 30, yearly: 365 };
const GRACE_PERIOD_DAYS = 7;

export type StoreEvent = 'renew' | 'grace' | 'stop_renewal' | 'lapse' | 'revoke';

function addDays(startMs: number, dayCount: number): string {
  return new Date(startMs + dayCount * DAY_MS).toISOString();
}

function getChange(
  { plan, expiresAt }: VerifiedPurchase,
  event: StoreEvent
): Partial<VerifiedPurchase> {
  const nowMs = Date.now();
  switch (event) {
    case 'renew':
      return {
        state: 'active',
        willRenew: true,
        expiresAt: addDays(Math.max(nowMs, Date.parse(expiresAt)), PERIOD_DAYS[plan]),
      };
    case 'grace':
      return { state: 'grace', willRenew: true, expiresAt: addDays(nowMs, GRACE_PERIOD_DAYS) };
    case 'stop_renewal':
      return { willRenew: false };
    case 'lapse':
      return { state: 'expired', willRenew: false, expiresAt: addDays(nowMs, 0) };
    case 'revoke':
      return { state: 'cancelled', willRenew: false };
  }
}

/** An app store's server. A receipt is valid only if this store issued it. */
export class FakeAppStore implements ReceiptVerifier {
  private purchases = new Map<string, VerifiedPurchase>();
  private filePath: string | undefined;

  /** Keeps purchases across restarts of the development server. */
  persistTo(filePath: string): void {
    this.filePath = filePath;
    mkdirSync(dirname(filePath), { recursive: true });
    if (existsSync(filePath)) this.purchases = new Map(JSON.parse(readFileSync(filePath, 'utf8')));
  }

  createPurchase(plan: Plan): Purchase {
    const receipt = `receipt_${randomUUID()}`;
    this.savePurchase(receipt, {
      purchaseId: randomUUID(),
      plan,
      state: 'active',
      willRenew: true,
      expiresAt: addDays(Date.now(), PERIOD_DAYS[plan]),
    });
    return { plan, receipt };
  }

  applyEvent(receipt: string, event: StoreEvent): void {
    const purchase = this.purchases.get(receipt);
    if (purchase) this.savePurchase(receipt, { ...purchase, ...getChange(purchase, event) });
  }

  async verifyReceipt(receipt: string): Promise<VerifiedPurchase | undefined> {
    return this.purchases.get(receipt);
  }

  private savePurchase(receipt: string, purchase: VerifiedPurchase): void {
    this.purchases.set(receipt, purchase);
    if (this.filePath) writeFileSync(this.filePath, JSON.stringify([...this.purchases]));
  }
}
