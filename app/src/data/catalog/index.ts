import type { Design, Motif } from '@pressleaf/core';
import {
  alphabets,
  fabrics,
  fabricTiles,
  motifGeometry,
  motifSummaries,
  motifThumbnails,
} from '@pressleaf/library/catalog';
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
export const ensureArtwork = (design: Design): Promise<void> => catalogStore.ensureArtwork(design);

export const loadMotif = (id: string): Promise<Motif | undefined> => catalogStore.loadMotif(id);
