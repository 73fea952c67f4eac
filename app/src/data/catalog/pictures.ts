import { batchesOf, type Fabric, type Motif } from '@pressleaf/core';
import type { PublishedMotif } from '@pressleaf/core/api';
import { DownloadError, services, type Download } from '../../domain/services';
import { absoluteUrl } from '../api/client';
import type { Bundle } from './types';

const DOWNLOADS_AT_ONCE = 6;

/** A new picture has a new address, and so a new name that no cache knows. */
const pictureAt = (url: string, folder: string, kind: Download['kind']): Download => ({
  url,
  name: `catalog/${folder}/${url.slice(1).replace(/[^\w-]+/g, '.')}.${kind}`,
  kind,
});

const lookOf = ({ pieces }: Motif): string =>
  pieces.map(({ pieceId, pathData, defaultFabricId }) => `${pieceId} ${pathData} ${defaultFabricId}`).join();

/** Whether the bundle has this very motif: the same id, outlines and fabrics. */
export function isBundled(bundle: Bundle, motif: Motif): boolean {
  const namesake = bundle.motifGeometry.get(motif.id)?.();
  return namesake !== undefined && lookOf(namesake) === lookOf(motif);
}

/** Null when the bundle has the picture. */
export const thumbnailDownload = (bundle: Bundle, motif: PublishedMotif): Download | null =>
  isBundled(bundle, motif) && !motif.repainted ? null : pictureAt(motif.thumbnailUrl, 'motifs', 'webp');

/** Null when the bundle has the picture. */
export function tileDownload(bundle: Bundle, { id, swatchUrl }: Fabric): Download | null {
  const isPublished = swatchUrl.startsWith('/');
  if (!isPublished && bundle.fabricTiles.has(id)) return null;
  // A newer server can bundle a fabric that this release of the app does not.
  return pictureAt(isPublished ? swatchUrl : `/fabrics/${id}/swatch`, 'tiles', 'jpg');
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
