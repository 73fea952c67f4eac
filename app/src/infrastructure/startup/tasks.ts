import { loadPickerChoices } from '../../data/account/pickerChoices';
import { catalogStore } from '../../data/catalog';
import { designStore } from '../../data/designs';
import { forgetFilesNotRestored } from '../../data/restoredDevice';
import { restoreSession, watchAccount } from '../../data/session/sessionState';
import { sendSignOuts } from '../../data/session/signOut';
import { fabricPictures, shelfStore } from '../../data/shelves';
import { loadFonts } from '../../presentation/theme/loadFonts';
import { keepDeletedAccountsOff } from './keepDeletedAccountsOff';
import { keepDesignsSafe } from './keepDesignsSafe';
import { keepDesignsSynced } from './keepDesignsSynced';
import { keepQueriesFresh } from './keepQueriesFresh';
import { keepShelvesReady } from './keepShelvesReady';
import { whenBackInTouch } from './whenBackInTouch';

/** These run together behind the splash. They read the device, and never wait on the network. */
export const hydrations: readonly (() => Promise<unknown>)[] = [
  loadFonts,
  restoreSession,
  () => shelfStore().hydrate(),
  () => fabricPictures().hydrate(),
  async () => {
    await forgetFilesNotRestored();
    await Promise.all([designStore().hydrate(), catalogStore.hydrate()]);
  },
];

/** These start once, in order, just before the first screen, and run for as long as the app does. */
export const backgroundTasks: readonly (() => unknown)[] = [
  keepDesignsSafe,
  keepDesignsSynced,
  keepShelvesReady,
  keepQueriesFresh,
  keepDeletedAccountsOff,
  () => watchAccount(loadPickerChoices),
  () => whenBackInTouch(sendSignOuts),
  () => whenBackInTouch(() => catalogStore.checkForAdditions()),
];
