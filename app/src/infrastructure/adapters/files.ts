import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { FILE_KINDS, type FileService, type Outcome, type OutgoingFile, type PickedFile } from '../../domain/services';
import { fileUri, outgoingCopy, outgoingFolder, pathOfUri, removePath, replaceFile, storedPath } from './disk';
import { download } from './download';

const isCancelled = (error: unknown): boolean => isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;

async function saveToFiles(file: OutgoingFile): Promise<Outcome> {
  try {
    const [saved] = await saveDocuments({
      sourceUris: [fileUri(await outgoingCopy(file))],
      mimeType: FILE_KINDS[file.kind].mimeType,
      fileName: file.shownName,
      copy: true,
    });
    if (saved.error) throw new Error(`The file was not saved: ${saved.error}`);
    return 'done';
  } catch (error) {
    if (isCancelled(error)) return 'cancelled';
    throw error;
  }
}

async function pickSvg(mostBytes: number): Promise<PickedFile | 'tooLarge' | null> {
  const type = Platform.OS === 'ios' ? 'public.svg-image' : 'image/svg+xml';
  const [picked] = await pick({ type }).catch((error: unknown) => (isCancelled(error) ? [] : Promise.reject(error)));
  if (!picked) return null;
  if ((picked.size ?? 0) > mostBytes) return 'tooLarge';
  // On Android the picker gives an address in another app, which may first have to download the file.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked.svg' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`The file could not be read: ${copy.copyError}`);
  const path = pathOfUri(copy.localUri);
  try {
    // That app need not say how large the file is.
    if ((await BlobUtil.fs.stat(path)).size > mostBytes) return 'tooLarge';
    return { name: picked.name ?? '', base64: await BlobUtil.fs.readFile(path, 'base64') };
  } finally {
    await removePath(path);
  }
}

export const files: FileService = {
  writeBase64: (name, base64) => replaceFile(storedPath(name), path => BlobUtil.fs.writeFile(path, base64, 'base64')),
  readBase64: name => BlobUtil.fs.readFile(storedPath(name), 'base64'),
  download,
  exists: name => BlobUtil.fs.exists(storedPath(name)),
  uri: name => fileUri(storedPath(name)),
  async remove(name) {
    await removePath(storedPath(name));
    await removePath(outgoingFolder(name));
  },
  saveToFiles,
  pickSvg,
};
