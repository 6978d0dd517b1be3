import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

export type LocationResult =
  { status: 'found'; lat: number; lng: number } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  /** Prompts for permission if the user has not decided yet. */
  getCurrentLocation(): Promise<LocationResult>;
}

const LOCATION_TIMEOUT_MS = 15_000;
const MAX_LOCATION_AGE_MS = 10 * 60_000;

export const deviceLocation: LocationProvider = {
  async getCurrentLocation() {
    const isAndroid = Platform.OS === 'android';
    if (isAndroid) {
      // The library's own prompt would also ask for precise location, which a radius search does not need.
      const permission = await PermissionsAndroid.request(
        'android.permission.ACCESS_COARSE_LOCATION'
      );
      if (permission !== 'granted') return { status: 'denied' };
    }
    Geolocation.setRNConfiguration({
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ status: 'found', lat: coords.latitude, lng: coords.longitude }),
        error =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { enableHighAccuracy: false, timeout: LOCATION_TIMEOUT_MS, maximumAge: MAX_LOCATION_AGE_MS }
      );
    });
  },
};
