import { batchesOf, type Fabric } from '@pressleaf/core';
import type { PublishedMotif } from '@pressleaf/core/api';
import { DownloadError, services, type Download } from '../../domain/services';
import { absoluteUrl } from '../api/client';
import type { Bundle } from './types';

const DOWNLOADS_AT_ONCE = 6;

/** A released motif never changes, so its id is name enough. */
export const thumbnailName = (motifId: string): string => `catalog/motifs/${motifId}.webp`;

/** Null when the bundle has the picture. */
export const thumbnailDownload = (bundle: Bundle, { id, thumbnailUrl }: PublishedMotif): Download | null =>
  bundle.motifThumbnails.has(id) ? null : { url: thumbnailUrl, name: thumbnailName(id), kind: 'webp' };

/** Null when the bundle has the picture. A new tile has a new address, and so a new name that no cache knows. */
export function tileDownload(bundle: Bundle, { id, swatchUrl }: Fabric): Download | null {
  const isPublished = swatchUrl.startsWith('/');
  if (!isPublished && bundle.fabricTiles.has(id)) return null;
  // A newer server can bundle a fabric that this release of the app does not.
  const url = isPublished ? swatchUrl : `/fabrics/${id}/swatch`;
  return { url, name: `catalog/tiles/${url.slice(1).replace(/[^\w-]+/g, '.')}.jpg`, kind: 'jpg' };
}

/** True once the picture is on the device. */
export async function fetchPicture(download: Download | null): Promise<boolean> {
  const { files } = services();
  if (!download || (await files.exists(download.name))) return true;
  try {
    await files.download({ ...download, url: absoluteUrl(download.url) });
    return true;
  } catch (error) {
    if (error instanceof DownloadError) return false;
    throw error;
  }
}

/** The items whose pictures are on the device. It gives up when a whole batch fails, as on a dead connection. */
export async function withPictures<Item>(
  items: readonly Item[],
  downloadOf: (item: Item) => Download | null,
): Promise<Item[]> {
  const ready: Item[] = [];
  for (const batch of batchesOf(items, DOWNLOADS_AT_ONCE)) {
    const arrived = await Promise.all(batch.map(item => fetchPicture(downloadOf(item))));
    if (!arrived.includes(true)) break;
    ready.push(...batch.filter((_, index) => arrived[index]));
  }
  return ready;
}
