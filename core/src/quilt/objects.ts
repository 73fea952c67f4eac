import { groupBy } from '../collections';
import { boxOfBoxes, type Box } from '../geometry/box';
import type { Design, Placement } from '../schema/design';
import { BACKDROP_TAG, type Motif } from '../schema/motif';
import { unitIdOf } from './groups';
import type { PlacedPiece } from './placedPieces';

/** The pieces that move as one: a placed motif, or one piece of a broken one. */
export interface QuiltObject {
  readonly id: string;
  /** Back to front. */
  readonly pieces: readonly [PlacedPiece, ...PlacedPiece[]];
}

const gather = (pieces: readonly PlacedPiece[], idOf: (placement: Placement) => string): QuiltObject[] =>
  [...groupBy(pieces, piece => idOf(piece.placement))].map(([id, members]) => ({ id, pieces: members }));

/** Back to front. */
export const objectsOf = (pieces: readonly PlacedPiece[]): QuiltObject[] =>
  gather(pieces, placement => placement.objectId);

/** Like objects, but all that is in one outermost group counts as one. */
export const unitsOf = (design: Design, pieces: readonly PlacedPiece[]): QuiltObject[] =>
  gather(pieces, placement => unitIdOf(design, placement));

/** Hills, water and sky, which span the block and belong under the borders. */
export const isBackdrop = ({ motif }: PlacedPiece): boolean => motif.tags.includes(BACKDROP_TAG);

export const boundsOf = (pieces: readonly PlacedPiece[]): Box => boxOfBoxes(pieces.map(piece => piece.bounds));

/** False for a motif that is a single shape, such as a letter, whose title says all that there is to say. */
export const hasNamedPieces = ({ pieces, isPart = false }: Motif): boolean => isPart || pieces.length > 1;

/** "Red Fox", or "Red Fox tail" for a piece broken off it. */
export function objectName({ pieces }: QuiltObject): string {
  const [{ motif, piece }] = pieces;
  return pieces.length === 1 && hasNamedPieces(motif) ? `${motif.title} ${piece.name}` : motif.title;
}
