import { groupBy } from '../collections';
import { boxCenter, boxHeight, boxOfBoxes, boxOfPoints, boxWidth, type Box } from '../geometry/box';
import { applyMatrix, chainMatrices, pivotMatrix } from '../geometry/matrix';
import { ORIGIN, type Point } from '../geometry/point';
import type { Placement } from '../schema/design';
import type { PlacedPiece } from './placedPieces';

/** The pieces that move as one: a placed motif, or one piece of a broken one. */
export interface QuiltObject {
  readonly id: string;
  /** Back to front. */
  readonly pieces: readonly [PlacedPiece, ...PlacedPiece[]];
}

const gather = (pieces: readonly PlacedPiece[], idOf: (placement: Placement) => string): QuiltObject[] =>
  [...groupBy(pieces, piece => idOf(piece.placement))].map(([id, members]) => ({ id, pieces: members }));

export const unitIdOf = ({ groupId, objectId }: Placement): string => groupId ?? objectId;

/** Back to front. */
export const objectsOf = (pieces: readonly PlacedPiece[]): QuiltObject[] =>
  gather(pieces, placement => placement.objectId);

/** Like objects, but a group counts as one. */
export const unitsOf = (pieces: readonly PlacedPiece[]): QuiltObject[] => gather(pieces, unitIdOf);

export const boundsOf = (pieces: readonly PlacedPiece[]): Box => boxOfBoxes(pieces.map(piece => piece.bounds));

/** "Red Fox", or "Red Fox tail" for a piece broken off it. */
export function objectName({ pieces }: QuiltObject): string {
  const [{ motif, piece }] = pieces;
  return pieces.length === 1 && motif.pieces.length > 1 ? `${motif.title} ${piece.name}` : motif.title;
}

/** The box around a selection, turned with it. */
export interface TurnedBox {
  readonly center: Point;
  readonly widthIn: number;
  readonly heightIn: number;
  readonly angleDeg: number;
}

/** Pieces at one angle get a box at that angle, so that turning them does not move their centre. */
export function turnedBoxOf(pieces: readonly PlacedPiece[]): TurnedBox {
  const firstAngle = pieces[0]?.placement.rotationDeg ?? 0;
  const angleDeg = pieces.every(piece => piece.placement.rotationDeg === firstAngle) ? firstAngle : 0;
  const upright = pivotMatrix(ORIGIN, -angleDeg);
  const box =
    angleDeg === 0
      ? boundsOf(pieces)
      : boxOfBoxes(pieces.map(({ shape, matrix }) => boxOfPoints(shape.hull, chainMatrices(matrix, upright))));
  const center = applyMatrix(pivotMatrix(ORIGIN, angleDeg), boxCenter(box));
  return { center, widthIn: boxWidth(box), heightIn: boxHeight(box), angleDeg };
}

/** Clockwise from the corner that is at the top left when the box is upright. */
export function cornersOf({ center, widthIn, heightIn, angleDeg }: TurnedBox): [Point, Point, Point, Point] {
  const turn = pivotMatrix(center, angleDeg);
  const corner = (across: number, down: number): Point =>
    applyMatrix(turn, { x: center.x + (across * widthIn) / 2, y: center.y + (down * heightIn) / 2 });
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}
