import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { FILE_KINDS, type FileService, type Outcome, type OutgoingFile } from '../../domain/services';
import { fileUri, outgoingCopy, outgoingFolder, removePath, replaceFile, storedPath } from './disk';
import { download } from './download';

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
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }
}

export const files: FileService = {
  writeBase64: (name, base64) => replaceFile(storedPath(name), path => BlobUtil.fs.writeFile(path, base64, 'base64')),
  download,
  exists: name => BlobUtil.fs.exists(storedPath(name)),
  uri: name => fileUri(storedPath(name)),
  async remove(name) {
    await removePath(storedPath(name));
    await removePath(outgoingFolder(name));
  },
  saveToFiles,
};
