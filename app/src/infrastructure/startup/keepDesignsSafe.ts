import { AppState } from 'react-native';
import { designStore } from '../../data/designs';
import { eraseExpired } from '../../data/designs/recentlyDeleted';
import { watchAccount } from '../../data/session/sessionState';

/**
 * Designs follow whoever is signed in, and are stored before the system can end a backgrounded app. Recently deleted is
 * tidied whenever the app is opened.
 */
export function keepDesignsSafe(): void {
  watchAccount(userId => designStore().setAccount(userId));
  eraseExpired(designStore());
  AppState.addEventListener('change', state => {
    if (state === 'active') eraseExpired(designStore());
    else void designStore().flush();
  });
}
