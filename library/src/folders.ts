import path from 'node:path';

// This file lies one folder down in both src/ and dist/.
export const LIBRARY_DIR = path.join(__dirname, '..');
export const CATALOG_DIR = path.join(LIBRARY_DIR, 'catalog');
export const PACKS_DIR = path.join(LIBRARY_DIR, 'packs');
export const MOTIF_SOURCES_DIR = path.join(LIBRARY_DIR, 'motifs');
export const CACHE_DIR = path.join(LIBRARY_DIR, '.cache');
