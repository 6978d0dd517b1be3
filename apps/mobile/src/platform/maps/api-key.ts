import { Platform } from 'react-native';

/** Google's SDKs crash when a map is mounted without a key. */
export function hasGoogleMapsKey(): boolean {
  return Boolean(
    Platform.select({
      android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
      ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    })
  );
}
