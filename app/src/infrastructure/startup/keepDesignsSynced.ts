import { AppState } from 'react-native';
import { designStore } from '../../data/designs';
import { currentUser, watchAccount } from '../../data/session/sessionState';
import { shelfStore } from '../../data/shelves';
import { scheduleSync, shelfSyncEngine, syncEngine, syncNow } from '../../data/sync';
import { services } from '../../domain/services';
import { showToast } from '../../presentation/store/toastStore';
import { syncStrings } from '../../presentation/strings/sync';

/** Also syncs at once at sign-in, on leaving and returning to the app, and when the connection comes or goes. */
export function keepDesignsSynced(): void {
  scheduleSync(designStore(), syncEngine());
  scheduleSync(shelfStore(), shelfSyncEngine());
  watchAccount(() => {
    syncEngine().setOwner(currentUser());
    shelfSyncEngine().setOwner(currentUser());
    void syncNow();
  });
  services().connectivity.subscribe(syncNow);
  AppState.addEventListener('change', syncNow);
  syncEngine().status.subscribe(({ broughtBack }, before) => {
    if (broughtBack && broughtBack !== before.broughtBack) showToast(syncStrings.broughtBack(broughtBack.name));
  });
}
