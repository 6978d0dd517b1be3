import { Dimensions } from 'react-native';

/** A browser has no system font scale, so `Dimensions` reports `fontScale` in place of 1. */
export function injectFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
}
