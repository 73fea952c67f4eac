import { Mutex } from 'async-mutex';
import BlobUtil from 'react-native-blob-util';
import type { OutgoingFile } from '../../domain/services';

const { fs } = BlobUtil;

export const storedPath = (name: string): string => `${fs.dirs.DocumentDir}/${name}`;

/** On Android, other apps can be handed files only from the cache. */
export const outgoingFolder = (name: string): string => `${fs.dirs.CacheDir}/outgoing/${name}`;

export const fileUri = (path: string): string => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const pathOfUri = (uri: string): string => decodeURIComponent(uri.replace('file://', ''));

export async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // Android rejects a path that is already gone.
    if (await fs.exists(path)) throw error;
  }
}

export async function makeFolder(folder: string): Promise<void> {
  try {
    await fs.mkdir(folder);
  } catch (error) {
    if (!(await fs.isDir(folder))) throw error;
  }
}

const oneAtATime = new Mutex();

/** Clears the way for `write`: iOS refuses to move or copy onto an older file. */
export function replaceFile(path: string, write: (path: string) => Promise<unknown>): Promise<void> {
  return oneAtATime.runExclusive(async () => {
    await makeFolder(path.slice(0, path.lastIndexOf('/')));
    await removePath(path);
    await write(path);
  });
}

/** The path of a copy that has the shown name: the share sheet and iOS's Files take a name only from the file itself. */
export async function outgoingCopy({ name, shownName }: OutgoingFile): Promise<string> {
  const path = `${outgoingFolder(name)}/${shownName}`;
  await replaceFile(path, copy => fs.cp(storedPath(name), copy));
  return path;
}
