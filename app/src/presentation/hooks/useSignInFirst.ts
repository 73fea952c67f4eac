import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';
import { currentUser } from '../../data/session/sessionState';
import type { SignInReason } from '../../infrastructure/navigation/routes';

/** Runs an action at once for someone signed in. A guest signs in first, and it runs when they come back. */
export function useSignInFirst(): (reason: SignInReason, action: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (reason, action) => {
      if (currentUser()) return action();
      if (!navigation.isFocused()) return undefined;
      const stopWaiting = navigation.addListener('focus', () => {
        stopWaiting();
        if (currentUser()) action();
      });
      Keyboard.dismiss();
      return navigation.navigate('SignIn', { reason });
    },
    [navigation],
  );
}
