import { AppState } from 'react-native';
import { catalogStore } from '../../data/catalog';
import { services } from '../../domain/services';

export const hydrateCatalog = (): Promise<void> => catalogStore.hydrate();

/** Asks for new artwork at launch, on reconnecting and on returning to the app. */
export function keepCatalogCurrent(): void {
  // The first report comes soon after subscribing, which makes the check at launch.
  services().connectivity.subscribe(online => {
    if (online) void catalogStore.checkForAdditions();
  });
  AppState.addEventListener('change', state => {
    if (state === 'active') void catalogStore.checkForAdditions();
  });
}
