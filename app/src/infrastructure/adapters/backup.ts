import { AppState, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { FABRIC_PICTURES_FOLDER, type CrashReports } from '../../domain/services';
import { storedPath } from './disk';

async function excludeAllButFabricPictures(): Promise<void> {
  for (const name of await BlobUtil.fs.ls(BlobUtil.fs.dirs.DocumentDir)) {
    if (name !== FABRIC_PICTURES_FOLDER) await BlobUtil.ios.excludeFromBackupKey(storedPath(name));
  }
}

/**
 * iOS backs up every file unless it is told not to, so it is told whenever the app leaves the screen. Android backs up
 * only what the rules in its res/xml folder name.
 */
export function keepDownloadsOutOfBackups(crashReports: CrashReports): void {
  if (Platform.OS !== 'ios') return;
  AppState.addEventListener('change', state => {
    if (state !== 'active') excludeAllButFabricPictures().catch(crashReports.report);
  });
}
