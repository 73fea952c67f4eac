import { asOwnMotif, itemIdOf, lacksArtwork, OWN_PREFIX, pictureIdsIn, type Design, type Motif } from '@pressleaf/core';
import {
  alphabets,
  fabrics,
  fabricTiles,
  motifGeometry,
  motifSummaries,
  motifThumbnails,
} from '@pressleaf/library/catalog';
import { reportIfUnexpected } from '../api/errors';
import { ownArtwork, shelfStore } from '../shelves';
import { CatalogStore } from './CatalogStore';
import type { AppCatalog } from './types';

export type { AppCatalog, ListedMotif } from './types';

export const catalogStore = new CatalogStore({
  motifSummaries,
  fabrics,
  alphabets,
  motifGeometry: new Map(Object.entries(motifGeometry)),
  motifThumbnails: new Map(Object.entries(motifThumbnails)),
  fabricTiles: new Map(Object.entries(fabricTiles)),
});

export const currentCatalog = (): AppCatalog => catalogStore.state.getState();

/** Loads or fetches the motifs and fabrics that the design names. Never rejects. */
export async function ensureArtwork(design: Design): Promise<void> {
  ownArtwork().learn(design.ownFabrics);
  await Promise.all([catalogStore.ensureArtwork(design), ownArtwork().fetchPictures(design.ownFabrics)]);
}

/** Whether the design would be drawn with placeholders, or with flat color for a picture that has not arrived. */
export const isDrawnIncomplete = (design: Design): boolean =>
  lacksArtwork(design, currentCatalog()) || pictureIdsIn(design).some(id => !currentCatalog().ownPictures.has(id));

/** A listed motif, or one of My motifs, with its outlines. Undefined if they cannot be had. */
export async function loadMotif(id: string): Promise<Motif | undefined> {
  if (!id.startsWith(OWN_PREFIX)) return catalogStore.loadMotif(id);
  const item = await shelfStore().read(itemIdOf(id)).catch(reportIfUnexpected);
  return item?.kind === 'motif' ? asOwnMotif(item) : undefined;
}
