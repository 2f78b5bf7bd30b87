import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's Back while the component is mounted. `onBack` returns true to consume it.
 * The handler that was mounted last is asked first.
 */
export function useAndroidBack(onBack: () => boolean): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
