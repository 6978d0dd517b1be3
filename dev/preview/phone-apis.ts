import { AccessibilityInfo, Dimensions, Linking } from 'react-native';

/** A browser has no system font scale, so `Dimensions` reports `fontScale` in place of 1. */
export function injectFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
}

/** Adds the React Native APIs that React Native for Web or Safari lacks. */
export function injectMissingApis(): void {
  AccessibilityInfo.sendAccessibilityEvent ??= () => undefined;
  // React Native for Web always reports a screen reader.
  AccessibilityInfo.isScreenReaderEnabled = async () => false;
  Linking.openSettings ??= async () =>
    alert("On a phone this opens Settings. Here, use the browser's site permissions.");
  window.requestIdleCallback ??= callback => window.setTimeout(callback);
  window.cancelIdleCallback ??= handle => window.clearTimeout(handle);
}
