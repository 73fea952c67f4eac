import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while its screen is in front. The latest to take it wins. */
export function useAndroidBack(onBack: () => void, wanted = true): void {
  const back = useEffectEvent(onBack);
  const taken = useIsFocused() && wanted;
  useEffect(() => {
    if (Platform.OS !== 'android' || !taken) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => subscription.remove();
  }, [taken]);
}
