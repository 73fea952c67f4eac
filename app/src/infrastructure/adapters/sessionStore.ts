import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { CrashReports, KeyValueStorage, SessionStore } from '../../domain/services';

const ENTRY = { service: 'com.pressleaf.app.session' };
/** iOS keeps a keychain entry when the app is deleted. This marker goes with the app, so a new install starts as a guest. */
const WRITTEN_BY_THIS_INSTALL = 'keychain/written';

export function createSessionStore(storage: KeyValueStorage, crashReports: CrashReports): SessionStore {
  return {
    async read() {
      try {
        if ((await storage.get(WRITTEN_BY_THIS_INSTALL)) === null) {
          await resetGenericPassword(ENTRY);
          return null;
        }
        const credentials = await getGenericPassword(ENTRY);
        return credentials ? credentials.password : null;
      } catch (error) {
        // A damaged keystore must not keep anyone from their designs: signing in again replaces the entry.
        crashReports.report(error);
        return null;
      }
    },

    async write(token) {
      const options = { ...ENTRY, accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
      if (!(await setGenericPassword('session', token, options))) throw new Error('The keychain refused the session');
      await storage.set(WRITTEN_BY_THIS_INSTALL, 'true');
    },

    async clear() {
      await storage.removeMany([WRITTEN_BY_THIS_INSTALL]);
      // Without its marker the entry is never read again, and the next launch removes it.
      await resetGenericPassword(ENTRY).catch(crashReports.report);
    },
  };
}
