import type { AppFeature } from '../../ui/feature';

declare module '../../ui/navigation' {
  interface RouteParams {
    Store: undefined;
    Orders: undefined;
    Order: { id: string };
  }
}

export const commerceFeature: AppFeature = {};
