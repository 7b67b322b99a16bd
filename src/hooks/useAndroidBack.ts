import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Consumes Android's back button, which would otherwise close the app, and calls `onBack` instead. */
export function useAndroidBack(onBack?: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
