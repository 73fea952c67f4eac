import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  LONGEST_PICTURE_SIDE,
  PictureError,
  reportError,
  type Picture,
  type PictureService,
  type PictureSource,
} from '../../domain/services';
import { excludeFromBackup } from './backup';
import { pathOfUri, removePath, replaceFile, storedPath } from './disk';
import { encodeJpeg, readPixels, uprightCopy } from './picturePixels';

const { fs } = BlobUtil;

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: LONGEST_PICTURE_SIDE,
  maxHeight: LONGEST_PICTURE_SIDE,
  // iOS's usual sheet can be swiped away. The picker may then answer twice, and React Native ends the app for that.
  presentationStyle: 'fullScreen',
};
/** The picker copies a photo twice on Android, and a 48-megapixel one takes about 25 MB. */
const ROOM_FOR_A_PHOTO_BYTES = 60_000_000;
/** How the two libraries' names in the cache begin. */
const PICKER_COPY = 'rn_image_picker_lib_temp_';
const MANIPULATOR_FOLDER = 'ImageManipulator';
const TRANSPARENT_TYPE = /png|gif|webp/;

/** The picker ignores a write that fails, so a full device looks like a damaged picture until the disk is asked. */
async function explain(error: unknown): Promise<never> {
  if (error instanceof PictureError) throw error;
  const { free, internal_free: freeOnAndroid } = await fs.df();
  throw new PictureError(Number(free ?? freeOnAndroid) < ROOM_FOR_A_PHOTO_BYTES ? 'deviceFull' : 'unreadable', error);
}

/** On iOS the picker shows a black viewfinder after a refusal. On Android the camera app holds the permission. */
async function askForCamera(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const answer = await request(PERMISSIONS.IOS.CAMERA);
  if (answer !== RESULTS.GRANTED) throw new PictureError(answer === RESULTS.UNAVAILABLE ? 'noCamera' : 'cameraRefused');
}

async function removeFromCache(...prefixes: string[]): Promise<void> {
  for (const name of await fs.ls(fs.dirs.CacheDir)) {
    if (prefixes.some(prefix => name.startsWith(prefix))) await removePath(`${fs.dirs.CacheDir}/${name}`);
  }
}

/** Besides the file that it returns, the picker leaves a whole copy of the original in Android's cache. */
async function removePickerCopies(uri: string): Promise<void> {
  await removePath(pathOfUri(uri));
  await removeFromCache(PICKER_COPY);
}

/**
 * For the start of the app, when no picture is in use. It removes the last run's pictures, and the photo that the camera
 * wrote if Android ended the app behind it.
 */
export const removeTemporaryPictures = (): Promise<void> => removeFromCache(PICKER_COPY, MANIPULATOR_FOLDER);

async function pick(source: PictureSource): Promise<Picture | null> {
  if (source === 'camera') await askForCamera();
  const reply = await (source === 'camera' ? launchCamera : launchImageLibrary)(OPTIONS);
  if (reply.didCancel) return null;
  if (reply.errorCode === 'camera_unavailable') throw new PictureError('noCamera');
  const { uri, type } = reply.assets?.[0] ?? {};
  if (!uri) throw new Error(reply.errorMessage);
  try {
    return await uprightCopy(uri, TRANSPARENT_TYPE.test(type ?? ''));
  } finally {
    await removePickerCopies(uri).catch(reportError);
  }
}

async function keep({ uri }: Picture, name: string): Promise<void> {
  // The library's move is a bare rename, which Android need not allow out of the cache.
  await replaceFile(storedPath(name), path => fs.cp(pathOfUri(uri), path));
  // Marked at once, so that not even a crash lets a photo reach a backup.
  await excludeFromBackup(name);
  await removePath(pathOfUri(uri));
}

export const pictures: PictureService = {
  pick: source => pick(source).catch(explain),
  readPixels: (picture, part, size) => readPixels(picture, part, size).catch(explain),
  encodeJpeg: pixels => encodeJpeg(pixels).catch(explain),
  keep: (picture, name) => keep(picture, name).catch(explain),
};
