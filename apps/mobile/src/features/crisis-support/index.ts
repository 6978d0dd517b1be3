import type { AppFeature } from '../../ui/feature';
import { CrisisNumberSync } from './CrisisNumberSync';
import { CrisisSupportScreen } from './CrisisSupportScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    CrisisSupport: undefined;
  }
}

export const crisisSupportFeature: AppFeature = {
  screens: {
    CrisisSupport: { path: 'help-now', access: 'public', getComponent: () => CrisisSupportScreen },
  },
  SessionEffects: CrisisNumberSync,
};
