import type { AppFeature } from '../../ui/feature';
import { TipReminders } from './TipReminders';
import { TipScreen } from './TipScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Tip: { id: string };
  }
}

export const tipsFeature: AppFeature = {
  screens: { Tip: { path: 'tips/:id', getComponent: () => TipScreen } },
  SessionEffects: TipReminders,
};
