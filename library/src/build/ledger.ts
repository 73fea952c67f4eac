import fs from 'node:fs';
import path from 'node:path';
import type { Glyph } from '@pressleaf/core';
import { readBuilt } from '../catalog/files';
import { SHIPPED_SUFFIX } from '../catalog/packs';
import type { Folders } from '../folders';
import { letterRecipes } from '../letters/letters';
import type { Typeface } from '../letters/typefaces';
import { drawingRecipes } from '../sources/drawings';
import type { Recipe } from '../sources/recipe';

/** What a build makes, and where. */
export interface Library extends Folders {
  readonly typefaces: readonly Typeface[];
}

/** What one built motif was made from. */
export interface Entry {
  readonly sourceHash: string;
  readonly outputHash: string;
  readonly pack?: string;
  readonly glyph?: Glyph;
}

export function recipesOf(library: Library): Recipe[] {
  const released = readReleased(library);
  const idOf = (name: string): string => (released.has(name) ? name : name + SHIPPED_SUFFIX);
  return [
    ...drawingRecipes(library.sources, idOf),
    ...library.typefaces.flatMap(typeface => letterRecipes(typeface, idOf)),
  ];
}

export const ledgerFile = ({ catalog }: Folders): string => path.join(catalog, 'ledger.json');
export const releasedFile = ({ catalog }: Folders): string => path.join(catalog, 'released.json');
export const thumbnailFile = ({ catalog }: Folders, id: string): string =>
  path.join(catalog, 'thumbnails', `${id}.webp`);

export const motifFile = ({ catalog, packs }: Folders, id: string, pack: string | undefined): string =>
  pack ? path.join(packs, pack, `${id}.json`) : path.join(catalog, 'motifs', `${id}.json`);

const readMap = <T>(file: string): Map<string, T> =>
  new Map(fs.existsSync(file) ? Object.entries(readBuilt<Record<string, T>>(file)) : []);

export const readLedger = (folders: Folders): Map<string, Entry> => readMap(ledgerFile(folders));

/** The geometry fingerprint of each released motif, by id. */
export const readReleased = (folders: Folders): Map<string, string> => readMap(releasedFile(folders));
