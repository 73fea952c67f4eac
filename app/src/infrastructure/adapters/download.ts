import BlobUtil from 'react-native-blob-util';
import {
  DOWNLOAD_STALL_MS,
  DownloadError,
  FILE_KINDS,
  hasSignature,
  type Download,
  type FileKind,
} from '../../domain/services';
import { makeFolder, removePath, replaceFile, storedPath } from './disk';

const { fs } = BlobUtil;

/** Numbers restart at each launch, so what a killed app left half done is cleared and does not pile up. */
let downloadsStarted = 0;

/** Resolves with the HTTP status. The library saves the body whatever that is. */
async function receive({ url, headers }: Download, path: string): Promise<number> {
  const request = BlobUtil.config({ path }).fetch('GET', url, { ...headers });
  // Android sets no read timeout on a download to a file.
  const giveUpLater = (): ReturnType<typeof setTimeout> => setTimeout(() => request.cancel(), DOWNLOAD_STALL_MS);
  let stall = giveUpLater();
  request.progress(() => {
    clearTimeout(stall);
    stall = giveUpLater();
  });
  try {
    return (await request).info().status;
  } catch {
    throw new DownloadError(null);
  } finally {
    clearTimeout(stall);
  }
}

async function isOfKind(path: string, kind: FileKind): Promise<boolean> {
  const headPath = `${path}.head`;
  await fs.slice(path, headPath, 0, FILE_KINDS[kind].signature.length);
  // Both phones hand over signed bytes.
  return hasSignature(kind, Uint8Array.from(await fs.readFile(headPath, 'ascii')));
}

export async function download(wanted: Download): Promise<void> {
  const scratchFolder = storedPath(`.incoming/${downloadsStarted++}`);
  const received = `${scratchFolder}/body`;
  try {
    await removePath(scratchFolder);
    await makeFolder(scratchFolder);
    const status = await receive(wanted, received);
    if (status !== 200) throw new DownloadError(status);
    if (wanted.bytes !== undefined && (await fs.stat(received)).size !== wanted.bytes) throw new DownloadError(null);
    // A hotel's Wi-Fi answers 200 too, with its sign-in page.
    if (!(await isOfKind(received, wanted.kind))) throw new DownloadError(null);
    await replaceFile(storedPath(wanted.name), path => fs.mv(received, path));
  } finally {
    await removePath(scratchFolder);
  }
}
