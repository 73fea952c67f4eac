import fs from 'node:fs';
import { cuttabilityProblems, isPickable, type Motif, motifSchema } from '@pressleaf/core';
import { LOST_OUTLINES } from '../build/buildMotif';
import { isFresh, repeatsAmong } from '../build/buildMotifs';
import { indexFiles, orphansOf } from '../build/indexes';
import { motifFile, readLedger, readReleased, recipesOf, type Entry, type Library } from '../build/ledger';
import { bundledCatalog } from '../catalog/artCatalog';
import { hasText } from '../catalog/builtText';
import { readChecked } from '../catalog/files';
import { geometryFingerprint } from '../catalog/fingerprint';
import { lookalikes } from './lookalikes';

const REBUILD = 'run `npm run library -- build`';

function staleness(library: Library, ledger: ReadonlyMap<string, Entry>): string[] {
  const recipes = recipesOf(library);
  const sourceless = [...ledger.keys()].filter(id => !recipes.some(recipe => recipe.id === id));
  const released = readReleased(library);
  const outOfDate = [
    ...recipes.filter(recipe => !isFresh(library, recipe, ledger.get(recipe.id))).map(({ id }) => id),
    ...[...indexFiles(library, ledger)].filter(([file, text]) => !hasText(file, text)).map(([file]) => file),
    ...orphansOf(library, ledger),
    ...sourceless.filter(id => !released.has(id)),
  ];
  return [
    ...repeatsAmong(recipes).map(({ id }) => `${id}: two folders have a motif with this id`),
    ...outOfDate.map(name => `${name}: out of date; ${REBUILD}`),
    ...sourceless.filter(id => released.has(id)).map(id => `${id}: released, so keep its source and mark it retired`),
  ];
}

function changesSinceRelease(library: Library, motifs: readonly Motif[]): string[] {
  const fingerprints = new Map(motifs.map(motif => [motif.id, geometryFingerprint(motif)]));
  return [...readReleased(library)]
    .filter(([id, fingerprint]) => fingerprints.get(id) !== fingerprint)
    .map(([id]) => `${id}: ${LOST_OUTLINES}`);
}

function problemsOf(motif: Motif, isNew: boolean): string[] {
  const unknown = motif.pieces.map(piece => piece.defaultFabricId).filter(id => !bundledCatalog().fabric(id));
  const problems = [...(isNew ? cuttabilityProblems(motif) : []), ...unknown.map(id => `there is no fabric "${id}"`)];
  return problems.map(problem => `${motif.id}: ${problem}`);
}

/** Checks what was built, without drawing anything again. */
export function checkMotifs(library: Library): { total: number; problems: string[] } {
  const ledger = new Map(
    [...readLedger(library)].filter(([id, { pack }]) => fs.existsSync(motifFile(library, id, pack))),
  );
  const motifs = [...ledger].map(([id, { pack }]) => readChecked(motifFile(library, id, pack), motifSchema));
  // A "b" is rightly a mirrored "d", and a redraw resembles the motif that it retired.
  const pictures = motifs.filter(isPickable);
  // Released outlines passed these checks when they were released, and their fingerprints show them to be unchanged.
  const released = readReleased(library);
  const isNew = ({ id }: Motif): boolean => !released.has(id);
  return {
    total: motifs.length,
    problems: [
      ...staleness(library, ledger),
      ...motifs.flatMap(motif => problemsOf(motif, isNew(motif))),
      ...lookalikes(
        pictures.filter(isNew),
        pictures.filter(motif => !isNew(motif)),
      ).map(([first, second]) => `${first}: nearly the same drawing as ${second}`),
      ...changesSinceRelease(library, motifs),
    ],
  };
}
