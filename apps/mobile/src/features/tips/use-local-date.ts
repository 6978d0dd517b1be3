import { getNextLocalMidnight } from '@steadykin/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getDeviceDate, getDeviceTimeZone } from '../../platform/device-locale';

function subscribeToDateChanges(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkDate(): void {
    onChange();
    clearTimeout(timer);
    const midnight = getNextLocalMidnight(new Date(), getDeviceTimeZone());
    timer = setTimeout(checkDate, midnight.getTime() - Date.now());
  }
  checkDate();
  // Timers do not run in the background, where the time zone can also change.
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** The device's date as YYYY-MM-DD, which changes at local midnight. */
export function useLocalDate(): string {
  return useSyncExternalStore(subscribeToDateChanges, getDeviceDate);
}
