import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** While the component is mounted, Android's Back calls `onBack` instead of navigating. The last mount takes priority. */
export function useHardwareBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
