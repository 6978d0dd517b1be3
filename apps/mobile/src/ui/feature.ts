import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { FeatureSlice } from '../sync/create-store';
import type { OutboxHandler } from '../sync/outbox';
import type { AppState, AppStore, ThunkExtra } from '../sync/store-types';
import type { RouteName } from './navigation';

export type ScreenAccess = 'public' | 'signedOut' | 'onboarding' | 'member' | 'staff';

export interface ScreenDefinition {
  /** The deep link's path, such as `guides/:id`. Parameters arrive as strings. */
  path: string;
  /** Defaults to `member`. */
  access?: ScreenAccess;
  /** A function, so that inline requires evaluate the screen's module only when it opens. */
  getComponent(): ComponentType;
  options?: NativeStackNavigationOptions;
}

/** What a feature contributes to the app. */
export interface AppFeature {
  screens?: Partial<Record<RouteName, ScreenDefinition>>;
  /** Stored on the device for the account. */
  persistedSlices?: FeatureSlice[];
  transientSlices?: FeatureSlice[];
  getOutboxHandlers?(): OutboxHandler[];
  /** Whether a slice holds saved data that is not in the outbox yet. Sign-out warns about it. */
  selectHasUnqueuedWrites?(state: AppState): boolean;
  /** Runs once stored state has loaded. Returns a function that removes its listeners. */
  startListeners?(store: AppStore, extra: ThunkExtra): () => void;
  /** The same, but after the first frame and before the socket connects. */
  startSocketListeners?(store: AppStore, extra: ThunkExtra): () => void;
  /** Mounted after the first frame while an onboarded user is signed in, for work that needs hooks. */
  SessionEffects?: ComponentType;
}
