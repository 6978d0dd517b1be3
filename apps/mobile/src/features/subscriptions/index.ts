import type { AppFeature } from '../../ui/feature';
import { PaywallScreen } from './PaywallScreen';
import { PurchaseSync } from './PurchaseSync';

declare module '../../ui/navigation' {
  interface RouteParams {
    Paywall: { reason?: string } | undefined;
  }
}

export const subscriptionsFeature: AppFeature = {
  screens: { Paywall: { path: 'premium', getComponent: () => PaywallScreen } },
  SessionEffects: PurchaseSync,
};
