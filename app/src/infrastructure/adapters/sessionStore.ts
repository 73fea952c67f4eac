import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { CrashReports, KeyValueStorage, SessionStore } from '../../domain/services';

/** iOS keeps a keychain entry when the app is deleted. Its marker goes with the app, so a new install starts as a guest. */
const ENTRIES = {
  session: { service: 'com.pressleaf.app.session', marker: 'keychain/written' },
  signOuts: { service: 'com.pressleaf.app.signOuts', marker: 'keychain/signOuts' },
};

export function createSessionStore(
  storage: KeyValueStorage,
  crashReports: CrashReports,
  entry: keyof typeof ENTRIES,
): SessionStore {
  const { service, marker } = ENTRIES[entry];
  return {
    async read() {
      try {
        if ((await storage.get(marker)) === null) {
          await resetGenericPassword({ service });
          return null;
        }
        const credentials = await getGenericPassword({ service });
        return credentials ? credentials.password : null;
      } catch (error) {
        // A damaged keystore must not keep anyone from their designs: signing in again replaces the entry.
        crashReports.report(error);
        return null;
      }
    },

    async write(token) {
      const options = { service, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
      if (!(await setGenericPassword(entry, token, options))) throw new Error('The keychain refused the session');
      await storage.set(marker, 'true');
    },

    async clear() {
      await storage.removeMany([marker]);
      // Without its marker the entry is never read again, and the next launch removes it.
      await resetGenericPassword({ service }).catch(crashReports.report);
    },
  };
}
