import fs from 'node:fs';
import path from 'node:path';
import type { Motif } from '@pressleaf/core';
import { listText, mapText } from '../catalog/builtText';
import { readBuilt } from '../catalog/files';
import { geometryFingerprint } from '../catalog/fingerprint';
import { SHIPPED_SUFFIX } from '../catalog/packs';
import type { Folders } from '../folders';
import { inParallel } from '../inParallel';
import { alphabetOf } from '../letters/letters';
import { hashOfFiles, type Recipe } from '../sources/recipe';
import { writeWhole } from '../writeWhole';
import { buildMotif } from './buildMotif';
import { indexFiles, orphansOf, outputsOf } from './indexes';
import {
  ledgerFile,
  motifFile,
  readLedger,
  readReleased,
  recipesOf,
  releasedFile,
  type Entry,
  type Library,
} from './ledger';

interface BuildReport {
  readonly total: number;
  readonly built: number;
  readonly problems: string[];
  readonly notes: string[];
}

export const isFresh = (folders: Folders, recipe: Recipe, entry: Entry | undefined): boolean =>
  entry?.sourceHash === recipe.hash() &&
  outputsOf(folders, recipe.id, entry).every(file => fs.existsSync(file)) &&
  hashOfFiles([motifFile(folders, recipe.id, entry.pack)]) === entry.outputHash;

/** Each recipe whose id an earlier one has taken. */
export const repeatsAmong = (recipes: readonly Recipe[]): Recipe[] =>
  recipes.filter(recipe => recipes.find(other => other.id === recipe.id) !== recipe);

/** Brings the catalog and the packs up to date. A motif that breaks a rule is reported, and left as it was last built. */
export async function buildMotifs(library: Library, { force = false } = {}): Promise<BuildReport> {
  const recipes = recipesOf(library);
  const repeats = repeatsAmong(recipes);
  const [before, released] = [readLedger(library), readReleased(library)];
  const jobs = recipes
    .filter(recipe => !repeats.includes(recipe) && (force || !isFresh(library, recipe, before.get(recipe.id))))
    .map(({ id }) => ({ library, id, released: released.get(id), builtPack: before.get(id)?.pack }));
  const outcomes = await inParallel(require.resolve('./buildMotif'), buildMotif, jobs);

  const isWanted = ([id, { pack }]: [string, Entry]): boolean =>
    (released.has(id) || recipes.some(recipe => recipe.id === id)) && fs.existsSync(motifFile(library, id, pack));
  const ledger = new Map([...before].filter(isWanted));
  for (const { id, entry } of outcomes) if (entry) ledger.set(id, entry);

  for (const orphan of orphansOf(library, ledger)) fs.rmSync(orphan, { recursive: true });
  for (const [file, text] of indexFiles(library, ledger)) await writeWhole(file, text);
  const alphabetsFile = path.join(library.catalog, 'alphabets.json');
  if (!fs.existsSync(alphabetsFile) || outcomes.some(({ entry }) => entry?.glyph)) {
    await writeWhole(
      alphabetsFile,
      listText(
        library.typefaces.map(typeface =>
          alphabetOf(typeface, name => (ledger.get(name) ?? ledger.get(name + SHIPPED_SUFFIX))?.glyph),
        ),
      ),
    );
  }
  await writeWhole(ledgerFile(library), mapText(ledger));

  return {
    total: ledger.size,
    built: outcomes.filter(({ entry }) => entry).length,
    problems: [
      ...repeats.map(({ id, group }) => `${group}/${id}: another folder has a motif with this id`),
      ...outcomes.flatMap(({ id, problems }) => problems.map(problem => `${id}: ${problem}`)),
    ],
    notes: outcomes.flatMap(({ id, notes }) => notes.map(note => `${id}: ${note}`)),
  };
}

/** Records the geometry of each built motif that has no record yet, and returns how many that was. */
export async function releaseMotifs(folders: Folders): Promise<number> {
  const released = readReleased(folders);
  const fresh = [...readLedger(folders)].filter(([id]) => !released.has(id));
  for (const [id, { pack }] of fresh)
    released.set(id, geometryFingerprint(readBuilt<Motif>(motifFile(folders, id, pack))));
  await writeWhole(releasedFile(folders), mapText(released));
  return fresh.length;
}
