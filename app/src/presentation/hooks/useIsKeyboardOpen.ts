import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach(listener => listener.remove());
}

export const useIsKeyboardOpen = (): boolean => useSyncExternalStore(subscribe, () => Keyboard.isVisible());
