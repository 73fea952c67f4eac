import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { motifSchema, slugSchema, type Motif } from '@pressleaf/core';
import { z } from 'zod';
import { CATALOG_DIR, PACKS_DIR } from '../folders';
import { filesIn, readBuilt, readChecked } from './files';

export const PACK_FILE = 'pack.json';
export const EDITIONS_FILE = 'pack-editions.json';

/**
 * Ends the id of each motif that we have drawn since release 1.0.0. A quilt names its motifs by id alone, so ours must
 * never match one that a publisher's staff have used, and no file's name gives an id with an underscore.
 */
export const SHIPPED_SUFFIX = '_pl';

export const packDetailsSchema = z.object({
  id: slugSchema,
  title: z.string().trim().min(1).max(80),
  releaseDate: z.iso.date('Write the date as YYYY-MM-DD'),
  artistCredit: motifSchema.shape.artistCredit,
  license: motifSchema.shape.license,
});
export type PackDetails = z.infer<typeof packDetailsSchema>;

export interface Pack extends PackDetails {
  readonly motifs: Motif[];
}

const motifFilesIn = (dir: string): string[] => filesIn(dir, '.json').filter(file => path.basename(file) !== PACK_FILE);

/** Every motif JSON in a folder. Throws an error that names the file and the cause. */
export const readMotifs = (dir: string): Motif[] => motifFilesIn(dir).map(file => readChecked(file, motifSchema));

/** A folder of pack.json and one JSON file for each motif. */
export const readPack = (dir: string): Pack => ({
  ...readChecked(path.join(dir, PACK_FILE), packDetailsSchema),
  motifs: readMotifs(dir),
});

/** A hash of all that a pack holds, as `readPack` gives it. Servers store it, and publish the pack again whenever it differs. */
export const editionOf = (pack: Pack): string => createHash('sha256').update(JSON.stringify(pack)).digest('hex');

/** The edition of each shipped pack, by its id. The build records them, so that a server can start without reading the packs. */
export const shippedEditions = (): Map<string, string> =>
  new Map(Object.entries(readBuilt<Record<string, string>>(path.join(CATALOG_DIR, EDITIONS_FILE))));

export function shippedPack(id: string): Pack {
  const dir = path.join(PACKS_DIR, id);
  return { ...readBuilt<PackDetails>(path.join(dir, PACK_FILE)), motifs: motifFilesIn(dir).map(readBuilt<Motif>) };
}

/** The monthly packs that come with the server, oldest first. */
export const shippedPacks = (): Pack[] => [...shippedEditions().keys()].map(shippedPack);

export const isInShippedPack = (motifId: string): boolean =>
  filesIn(PACKS_DIR).some(dir => fs.existsSync(path.join(dir, `${motifId}.json`)));
