import { AppState, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { FABRIC_PICTURES_FOLDER, type CrashReports } from '../../domain/services';
import { storedPath } from './disk';

/** Android backs up only what the rules in its res/xml folder name. iOS backs up every file unless it is told not to. */
export async function excludeFromBackup(name: string): Promise<void> {
  // The library makes a URL of the path without encoding it.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(encodeURI(storedPath(name)));
}

async function excludeAllButFabricPictures(): Promise<void> {
  for (const name of await BlobUtil.fs.ls(BlobUtil.fs.dirs.DocumentDir)) {
    if (name !== FABRIC_PICTURES_FOLDER) await excludeFromBackup(name);
  }
}

/** New folders are marked whenever the app leaves the screen, which is before any backup can start. */
export function keepDownloadsOutOfBackups(crashReports: CrashReports): void {
  if (Platform.OS !== 'ios') return;
  AppState.addEventListener('change', state => {
    if (state !== 'active') excludeAllButFabricPictures().catch(crashReports.report);
  });
}
