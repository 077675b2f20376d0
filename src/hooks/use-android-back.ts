import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `enabled`, Android's Back calls `onBack` and does not navigate. The last one enabled wins. */
export function useAndroidBack(enabled: boolean, onBack?: () => void): void {
  const handleBack = useEffectEvent((): boolean => {
    onBack?.();
    return true;
  });
  useEffect(() => {
    if (!enabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [enabled]);
}
