import { groupBy } from '../collections';
import type { Catalog } from '../quilt/catalog';
import { fabricIdsOf } from '../quilt/counts';
import { givenName, groupIdsAround } from '../quilt/groups';
import { placedPieces, type PlacedPiece } from '../quilt/placedPieces';
import type { Design } from '../schema/design';
import { LETTERS_CATEGORY } from '../schema/motif';
import { cutName, frameNeeds, type FrameNeed } from './cuts';

/**
 * The name that the quilter gave a piece's object or group, or else its motif's title. Every letter is a motif of its
 * own, but a list of pieces reads better with all of them under one title.
 */
export function listTitleOf(design: Design, { motif, placement }: PlacedPiece): string {
  const [given] = [placement.objectId, ...groupIdsAround(design, placement)].flatMap(id => givenName(design, id) ?? []);
  return given ?? (motif.category === LETTERS_CATEGORY ? 'Lettering' : motif.title);
}

/** Pieces are named for the side of the picture that they lie on, which a flip or a half turn changes. */
export const nameOnQuilt = ({ piece, matrix }: PlacedPiece): string =>
  matrix[0] < 0 ? piece.name.replace(/\b(left|right)\b/g, side => (side === 'left' ? 'right' : 'left')) : piece.name;

/** "1–3, 7". */
export function numberList(numbers: readonly number[]): string {
  const runs: [number, number][] = [];
  for (const number of [...numbers].sort((a, b) => a - b)) {
    const run = runs[runs.length - 1];
    if (run?.[1] === number - 1) run[1] = number;
    else runs.push([number, number]);
  }
  return runs.map(([first, last]) => (first === last ? `${first}` : `${first}–${last}`)).join(', ');
}

/** In alphabetical order, with "bough 1", "bough 2" and "bough 3" said as "bough 1–3". */
function nameList(names: ReadonlySet<string>): string {
  const entries: string[] = [];
  const numbersByStem = new Map<string, number[]>();
  for (const name of names) {
    const [, stem, digits] = /^(.+) (\d+)$/.exec(name) ?? [];
    if (stem) numbersByStem.set(stem, [...(numbersByStem.get(stem) ?? []), Number(digits)]);
    else entries.push(name);
  }
  numbersByStem.forEach((numbers, stem) => entries.push(`${stem} ${numberList(numbers)}`));
  return entries.sort().join(', ');
}

/** Such as "Great Blue Heron: beak, eye". */
function pieceUses(design: Design, pieces: readonly PlacedPiece[]): string[] {
  const namesByTitle = new Map<string, Set<string>>();
  for (const placed of pieces) {
    const title = listTitleOf(design, placed);
    let names = namesByTitle.get(title);
    if (!names) namesByTitle.set(title, (names = new Set()));
    names.add(nameOnQuilt(placed));
  }
  const uses: string[] = [];
  namesByTitle.forEach((names, title) => {
    const list = nameList(names);
    uses.push(list.toLowerCase() === title.toLowerCase() ? title : `${title}: ${list}`);
  });
  return uses;
}

export const usesOf = (design: Design, needs: readonly FrameNeed[], pieces: readonly PlacedPiece[]): string[] => [
  ...needs.map(need => cutName(need.cut)),
  ...pieceUses(design, pieces),
];

/** Every fabric that the info box counts, and where it is, whether or not it shows. This trims nothing, so it is quick. */
export function fabricUses(design: Design, catalog: Catalog): { fabricId: string; uses: string[] }[] {
  const frame = groupBy(frameNeeds(design), need => need.fabricId);
  const applique = groupBy(placedPieces(design, catalog), placed => placed.placement.fabricId);
  return fabricIdsOf(design).map(fabricId => ({
    fabricId,
    uses: usesOf(design, frame.get(fabricId) ?? [], applique.get(fabricId) ?? []),
  }));
}
