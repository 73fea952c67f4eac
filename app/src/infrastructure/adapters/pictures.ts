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
import { pathOfUri, removePath, replaceFile, storedPath } from './disk';
import { encodeJpeg, readPixels, uprightCopy } from './picturePixels';

const { fs } = BlobUtil;

const OPTIONS: OptionsCommon = { mediaType: 'photo', maxWidth: LONGEST_PICTURE_SIDE, maxHeight: LONGEST_PICTURE_SIDE };
/** The picker copies a photo twice on Android, and a 48-megapixel one takes about 25 MB. */
const ROOM_FOR_A_PHOTO_BYTES = 60_000_000;
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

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

/** Besides the file that it returns, the picker leaves a whole copy of the original in Android's cache. */
async function removePickerCopies(uri: string): Promise<void> {
  await removePath(pathOfUri(uri));
  for (const name of await fs.ls(fs.dirs.CacheDir)) {
    if (name.startsWith(ANDROID_COPY_PREFIX)) await removePath(`${fs.dirs.CacheDir}/${name}`);
  }
}

async function pick(source: PictureSource): Promise<Picture | null> {
  if (source === 'camera') await askForCamera();
  const reply = await (source === 'camera' ? launchCamera : launchImageLibrary)(OPTIONS);
  if (reply.didCancel) return null;
  if (reply.errorCode === 'camera_unavailable') throw new PictureError('noCamera');
  const { uri, type } = reply.assets?.[0] ?? {};
  if (!uri) throw new Error(reply.errorMessage);
  try {
    return await uprightCopy(uri, !/jpe?g/.test(type ?? ''));
  } finally {
    await removePickerCopies(uri).catch(reportError);
  }
}

async function keep({ uri }: Picture, name: string): Promise<void> {
  const path = storedPath(name);
  await replaceFile(path, copy => fs.cp(pathOfUri(uri), copy));
  // Marked at once, so that not even a crash lets a photo reach a backup. Android's backup rules leave it out.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(path);
}

export const pictures: PictureService = {
  pick: source => pick(source).catch(explain),
  readPixels: (picture, part, size) => readPixels(picture, part, size).catch(explain),
  encodeJpeg: pixels => encodeJpeg(pixels).catch(explain),
  keep: (picture, name) => keep(picture, name).catch(explain),
};
