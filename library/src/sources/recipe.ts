import fs from 'node:fs';
import path from 'node:path';
import type { Glyph, Motif } from '@pressleaf/core';
import { filesIn, readBuilt } from '../catalog/files';
import { hashOf } from '../catalog/fingerprint';
import { CACHE_DIR } from '../folders';
import { messageOf } from '../messageOf';
import { writeWhole } from '../writeWhole';

export interface Made {
  /** Missing when the source could not be drawn at all. */
  readonly motif?: Motif;
  readonly pack?: string;
  readonly glyph?: Glyph;
  /** Broken rules, which keep a motif out of a release. */
  readonly problems: readonly string[];
  /** What finishing left out or could not mend, for the drawer to judge. */
  readonly notes: readonly string[];
}

/** How to make one motif, which costs nothing until it is asked for. */
export interface Recipe {
  readonly id: string;
  /** The category's folder, or the alphabet's id. */
  readonly group: string;
  /** Changes with the motif's own source only, so that an edit to the tools leaves the committed ledger alone. */
  hash(): string;
  make(): Made;
}

/** The same whichever line endings Git checked out. */
export const hashOfFiles = (files: readonly string[]): string =>
  hashOf(...files.map(file => fs.readFileSync(file, 'latin1').replaceAll('\r', '')));

let toolsHash: string | undefined;

function toolFiles(): string[] {
  const core = path.dirname(require.resolve('@pressleaf/core'));
  return [
    ...['kit', 'letters', 'sources'].map(folder => path.join(__dirname, '..', folder)),
    ...['finish', 'geometry'].map(folder => path.join(core, folder)),
  ].flatMap(folder => filesIn(folder, '.ts'));
}

/** The cache is not committed, so it can afford to go stale with any change to the code that draws and finishes. */
const hashOfTools = (): string => (toolsHash ??= hashOfFiles(toolFiles()));

/** Never throws: a source that fails is a problem of that motif alone. */
export async function makeCached(recipe: Recipe): Promise<Made> {
  const file = path.join(CACHE_DIR, 'motifs', `${recipe.id}.json`);
  try {
    const hash = hashOf(recipe.hash(), hashOfTools());
    const cached = fs.existsSync(file) ? readBuilt<{ hash: string; made: Made }>(file) : undefined;
    if (cached?.hash === hash) return cached.made;
    const made = recipe.make();
    await writeWhole(file, JSON.stringify({ hash, made }));
    return made;
  } catch (error) {
    return { problems: [messageOf(error)], notes: [] };
  }
}
