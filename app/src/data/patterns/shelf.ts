import { patternSchema, type Pattern } from '@pressleaf/core/api';
import { DownloadError, services, type FileKind } from '../../domain/services';
import { accountFolder, keysUnder, signedInUserId } from '../account/accountFolder';
import { absoluteUrl, bearerHeaders } from '../api/client';
import type { Source } from '../api/source';
import { currentUser } from '../session/sessionState';
import { readJson, writeJson } from '../storedJson';
import { fetchPattern, whenMade } from './making';

/** A pattern whose files are all on this device. */
export interface ShelvedPattern extends Pattern {
  readonly localPath: string;
  readonly cutFilesPath: string;
  readonly thumbnailPath: string;
}

const shelfFolder = (): string => `${accountFolder(signedInUserId())}/patterns`;

/** Both the folder of its files and the key of its record. */
const placeOf = (patternId: string): string => `${shelfFolder()}/${patternId}`;

const atPlace = (pattern: Pattern, place: string): ShelvedPattern => ({
  ...pattern,
  localPath: `${place}/pattern.pdf`,
  cutFilesPath: `${place}/cut-files.zip`,
  thumbnailPath: `${place}/thumbnail.jpg`,
});

async function readShelved(place: string): Promise<ShelvedPattern | null> {
  const record = await readJson(place, patternSchema);
  const shelved = record && atPlace(record, place);
  return shelved && (await services().files.exists(shelved.localPath)) ? shelved : null;
}

async function downloadOnce(url: string | null, name: string, kind: FileKind, bytes: number | null): Promise<void> {
  if (url === null) throw new DownloadError(null);
  const { files } = services();
  if (await files.exists(name)) return;
  await files.download({ url: absoluteUrl(url), name, kind, bytes: bytes ?? undefined, headers: bearerHeaders() });
}

async function shelve(patternId: string, place: string): Promise<ShelvedPattern> {
  const pattern = await whenMade(await fetchPattern(patternId));
  const shelved = atPlace(pattern, place);
  await downloadOnce(pattern.pdfUrl, shelved.localPath, 'pdf', pattern.pdfBytes);
  await downloadOnce(pattern.svgZipUrl, shelved.cutFilesPath, 'zip', pattern.svgZipBytes);
  await downloadOnce(pattern.thumbnailUrl, shelved.thumbnailPath, 'jpg', null);
  // Written last, so that a record always has its files.
  await writeJson(place, pattern);
  return shelved;
}

async function clear(place: string): Promise<void> {
  await services().storage.removeMany([place]);
  await services().files.remove(place);
}

/** From the device when it is there, and otherwise downloaded to it. */
export const shelvedPattern = (patternId: string): Source<ShelvedPattern> => ({
  queryKey: ['shelf', patternId],
  async queryFn() {
    const [userId, place] = [signedInUserId(), placeOf(patternId)];
    const found = await readShelved(place);
    if (found) return found;
    try {
      return await shelve(patternId, place);
    } finally {
      // The account may have been deleted meanwhile, and its folder already removed.
      if (currentUser()?.id !== userId) await clear(place);
    }
  },
});

/** Newest first. */
export const shelvedPatterns: Source<ShelvedPattern[]> = {
  queryKey: ['shelf'],
  async queryFn() {
    const found = await Promise.all((await keysUnder(shelfFolder())).map(readShelved));
    return found.filter(pattern => pattern !== null).sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  },
};

/** For a copy that will not open, so that the next try downloads a fresh one. */
export const unshelve = async (patternId: string): Promise<void> => clear(placeOf(patternId));
