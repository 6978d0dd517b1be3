import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces Android's back action while `onBack` is set. The latest subscriber wins. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isEnabled = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
