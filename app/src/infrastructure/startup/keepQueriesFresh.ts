import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { queryClient } from '../../data/api/queryClient';
import { watchAccount } from '../../data/session/sessionState';
import { services } from '../../domain/services';

/** Screens reload when the app returns or the connection changes, and one account never sees another's data. */
export function keepQueriesFresh(): void {
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
  services().connectivity.subscribe(() => void queryClient.invalidateQueries());
  watchAccount(() => void queryClient.resetQueries());
}
