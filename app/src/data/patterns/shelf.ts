import { patternSchema, type Pattern } from '@pressleaf/core/api';
import { DownloadError, services, type Download } from '../../domain/services';
import { accountFolder, keysUnder, signedInUserId } from '../account/accountFolder';
import { absoluteUrl, bearerHeaders } from '../api/client';
import { reportIfUnexpected } from '../api/errors';
import type { Source } from '../api/source';
import { currentUser } from '../session/sessionState';
import { readJson, writeJson } from '../storedJson';
import { fetchPattern, whenMade } from './making';

/** A pattern whose PDF and cut files are on this device. */
export interface ShelvedPattern extends Pattern {
  readonly localPath: string;
  readonly cutFilesPath: string;
  /** Null until its picture has arrived too. */
  readonly thumbnailPath: string | null;
}

export const isShelved = (pattern: Pattern): pattern is ShelvedPattern => 'localPath' in pattern;

const shelfFolder = (): string => `${accountFolder(signedInUserId())}/patterns`;

/** Both the folder of its files and the key of its record. */
export const placeOf = (patternId: string): string => `${shelfFolder()}/${patternId}`;

type PatternFile = Pick<Download, 'name' | 'kind'> & { readonly url: string | null; readonly bytes: number | null };

const filesOf = (pattern: Pattern, place: string): Record<'pdf' | 'cutFiles' | 'thumbnail', PatternFile> => ({
  pdf: { url: pattern.pdfUrl, name: `${place}/pattern.pdf`, kind: 'pdf', bytes: pattern.pdfBytes },
  cutFiles: { url: pattern.svgZipUrl, name: `${place}/cut-files.zip`, kind: 'zip', bytes: pattern.svgZipBytes },
  thumbnail: { url: pattern.thumbnailUrl, name: `${place}/thumbnail.jpg`, kind: 'jpg', bytes: null },
});

async function withPaths(pattern: Pattern, place: string): Promise<ShelvedPattern> {
  const { pdf, cutFiles, thumbnail } = filesOf(pattern, place);
  const thumbnailPath = (await services().files.exists(thumbnail.name)) ? thumbnail.name : null;
  return { ...pattern, localPath: pdf.name, cutFilesPath: cutFiles.name, thumbnailPath };
}

async function readShelved(place: string): Promise<ShelvedPattern | null> {
  const record = await readJson(place, patternSchema);
  const shelved = record && (await withPaths(record, place));
  return shelved && (await services().files.exists(shelved.localPath)) ? shelved : null;
}

/** A file that is already there is replaced only by a whole new one. */
export async function download({ url, bytes, ...file }: PatternFile): Promise<void> {
  if (url === null) throw new DownloadError(null);
  const userId = signedInUserId();
  const source = { url: absoluteUrl(url), headers: bearerHeaders() };
  await services().files.download({ ...file, ...source, bytes: bytes ?? undefined });
  // The account may have been deleted meanwhile, and its folder already removed.
  if (currentUser()?.id !== userId) await services().files.remove(file.name);
}

async function shelve(patternId: string, place: string): Promise<Pattern> {
  const userId = signedInUserId();
  const { files, storage } = services();
  const pattern = await whenMade(await fetchPattern(patternId));
  if (pattern.status === 'failed') return pattern;
  try {
    const { pdf, cutFiles } = filesOf(pattern, place);
    for (const file of [pdf, cutFiles]) if (!(await files.exists(file.name))) await download(file);
    // Written last, so that a record always has its files.
    await writeJson(place, pattern);
    return await withPaths(pattern, place);
  } finally {
    // As in `download`, nothing may be left in the folder of an account that has gone.
    if (currentUser()?.id !== userId) await Promise.all([storage.removeMany([place]), files.remove(place)]);
  }
}

/** From the device when it is there, and otherwise downloaded to it. Only a failed pattern comes back unshelved. */
export const shelvedPattern = (patternId: string): Source<ShelvedPattern | Pattern> => ({
  queryKey: ['shelf', patternId],
  async queryFn() {
    const place = placeOf(patternId);
    const pattern = (await readShelved(place)) ?? (await shelve(patternId, place));
    // The PDF does not wait for its thumbnail, which is tried again at each opening until it has come.
    if (isShelved(pattern) && !pattern.thumbnailPath) {
      download(filesOf(pattern, place).thumbnail).catch(reportIfUnexpected);
    }
    return pattern;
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

/** For a PDF that will not open. The copy on the device stays unless a fresh one arrives. */
export async function downloadPdfAgain(patternId: string): Promise<void> {
  await download(filesOf(await fetchPattern(patternId), placeOf(patternId)).pdf);
}
