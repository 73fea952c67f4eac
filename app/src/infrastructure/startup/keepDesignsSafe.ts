import { AppState } from 'react-native';
import { designStore } from '../../data/designs';
import { watchAccount } from '../../data/session/sessionState';

/** Designs follow whoever is signed in, and are stored before the system can end a backgrounded app. */
export function keepDesignsSafe(): void {
  watchAccount(userId => designStore().setAccount(userId));
  AppState.addEventListener('change', state => {
    if (state !== 'active') void designStore().flush();
  });
}
