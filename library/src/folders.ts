import path from 'node:path';

// This file lies one folder down in both src/ and dist/.
export const LIBRARY_DIR = path.join(__dirname, '..');
export const CATALOG_DIR = path.join(LIBRARY_DIR, 'catalog');
export const PACKS_DIR = path.join(LIBRARY_DIR, 'packs');
export const MOTIF_SOURCES_DIR = path.join(LIBRARY_DIR, 'motifs');
export const DESIGN_SOURCES_DIR = path.join(LIBRARY_DIR, 'designs');
export const CACHE_DIR = path.join(LIBRARY_DIR, '.cache');

/** Where a build reads and writes. */
export interface Folders {
  readonly sources: string;
  readonly catalog: string;
  readonly packs: string;
}

export const FOLDERS: Folders = { sources: MOTIF_SOURCES_DIR, catalog: CATALOG_DIR, packs: PACKS_DIR };
