import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Paywall: { reason?: string } | undefined;
  }
}

export const subscriptionsFeature: AppFeature = {};
