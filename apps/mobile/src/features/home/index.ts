import type { AppFeature } from '../../ui/feature';
import { HomeScreen } from './HomeScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    Tools: undefined;
  }
}

export const homeFeature: AppFeature = {
  screens: { Home: { path: '', getComponent: () => HomeScreen } },
};
