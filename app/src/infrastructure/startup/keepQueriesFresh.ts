import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { account } from '../../data/account/account';
import { queryClient } from '../../data/api/queryClient';
import { currentUser, watchAccount } from '../../data/session/sessionState';
import { services } from '../../domain/services';

function refreshAccount(): void {
  if (currentUser()) void queryClient.prefetchQuery(account);
}

/** Screens reload when the app returns or the connection changes, and one account never sees another's data. */
export function keepQueriesFresh(): void {
  AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'));
  watchAccount(() => {
    void queryClient.resetQueries();
    refreshAccount();
  });
  services().connectivity.subscribe(online => {
    void queryClient.invalidateQueries();
    if (online) refreshAccount();
  });
}
