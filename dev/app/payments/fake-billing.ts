import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Plan, Purchase } from '@steadykin/domain/subscriptions';
import type { Billing, PlanOffer, PurchaseResult } from '@steadykin/mobile/src/platform/payments';
import axios from 'axios';
import { Linking } from 'react-native';

const STORAGE_KEY = 'dev/billing/purchase';
const PURCHASE_DELAY_MS = 500;
const TIMEOUT_DELAY_MS = 3000;

export type PurchaseOutcome = 'succeed' | 'refuse' | 'time_out';

/** The phone's side of the fake app store, whose server side is in dev/server/commerce. */
export class FakeBilling implements Billing {
  PaywallFooter: Billing['PaywallFooter'];
  private outcome: PurchaseOutcome = 'succeed';

  constructor(private readonly apiUrl: string) {}

  getOutcome(): PurchaseOutcome {
    return this.outcome;
  }

  setOutcome(outcome: PurchaseOutcome): void {
    this.outcome = outcome;
  }

  async getPlans(): Promise<PlanOffer[]> {
    return [
      { plan: 'yearly', priceMinor: 5999, currency: 'USD' },
      { plan: 'monthly', priceMinor: 799, currency: 'USD' },
    ];
  }

  async purchasePlan(plan: Plan): Promise<PurchaseResult> {
    const { outcome } = this;
    await new Promise<void>(resolve =>
      setTimeout(resolve, outcome === 'time_out' ? TIMEOUT_DELAY_MS : PURCHASE_DELAY_MS)
    );
    if (outcome === 'refuse') return { status: 'declined' };
    if (outcome === 'time_out') return { status: 'timed_out' };
    const { data: purchase } = await axios.post<Purchase>(
      `${this.apiUrl}/dev/app-store/purchases`,
      { plan }
    );
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(purchase));
    return { status: 'purchased', purchase };
  }

  restorePurchases(): Promise<Purchase | undefined> {
    return this.getStatus();
  }

  async getStatus(): Promise<Purchase | undefined> {
    const stored = await AsyncStorage.getItem(STORAGE_KEY);
    return stored ? (JSON.parse(stored) as Purchase) : undefined;
  }

  async openSubscriptionSettings(): Promise<void> {
    await Linking.openURL(`${this.apiUrl}/dev/app-store/settings`);
  }

  /** Makes the fake store renew, lapse or otherwise change this device's purchase. */
  async applyStoreEvent(event: string): Promise<void> {
    const purchase = await this.getStatus();
    if (purchase)
      await axios.post(`${this.apiUrl}/dev/app-store/events`, { receipt: purchase.receipt, event });
  }
}
