import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

export interface LayoutDirection {
  /** The direction of the running app, which changes only on a restart. */
  isRtl(): boolean;
  setRtlAtNextStart(isRtl: boolean): void;
  restartApp(): Promise<void>;
}

export const deviceLayoutDirection: LayoutDirection = {
  isRtl: () => I18nManager.isRTL,
  setRtlAtNextStart(isRtl) {
    // Both flags are needed: `allowRTL` alone would follow the system language.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  restartApp: () => reloadAppAsync(),
};
