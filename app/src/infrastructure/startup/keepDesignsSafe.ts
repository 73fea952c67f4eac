import { AppState } from 'react-native';
import { designStore } from '../../data/designs';
import { eraseExpired } from '../../data/designs/recentlyDeleted';
import { watchAccount } from '../../data/session/sessionState';
import { shelfStore } from '../../data/shelves';

/**
 * Designs and shelves follow whoever is signed in, and are stored before the system can end a backgrounded app.
 * Recently deleted is tidied whenever the app is opened.
 */
export function keepDesignsSafe(): void {
  for (const store of [designStore(), shelfStore()]) {
    watchAccount(userId => store.setAccount(userId));
    eraseExpired(store);
    AppState.addEventListener('change', state => {
      if (state === 'active') eraseExpired(store);
      else void store.flush();
    });
  }
}
