import type { AppFeature } from '../../ui/feature';
import { stepProgressWrite } from './endpoints';
import { RbtPathScreen } from './RbtPathScreen';

declare module '../../ui/navigation' {
  interface RouteParams {
    RbtPath: undefined;
  }
}

export const rbtPathFeature: AppFeature = {
  screens: { RbtPath: { path: 'rbt/path', getComponent: () => RbtPathScreen } },
  getOutboxHandlers: () => [stepProgressWrite],
};
