import { commonest } from '../collections';
import { boxCenter, boxHeight, boxOfBoxes, boxOfPoints, boxWidth } from '../geometry/box';
import { applyMatrix, chainMatrices, pivotMatrix } from '../geometry/matrix';
import { ORIGIN, type Point } from '../geometry/point';
import type { Design, Placement } from '../schema/design';
import { groupOf } from './groups';
import { boundsOf, unitsOf } from './objects';
import type { PlacedPiece } from './placedPieces';

/** The box around a selection, turned with it. */
export interface TurnedBox {
  readonly center: Point;
  readonly widthIn: number;
  readonly heightIn: number;
  readonly angleDeg: number;
}

/** A group that the design does not list has the angle that all its members share, or else none. */
export function groupAngleOf(design: Design, id: string, members: readonly Placement[]): number {
  const first = members[0]?.rotationDeg ?? 0;
  return groupOf(design, id)?.angleDeg ?? (members.every(({ rotationDeg }) => rotationDeg === first) ? first : 0);
}

/**
 * An object stands at the angle of most of its pieces, so a raised wing does not tilt the bird. Several things take
 * the angle of the one at the back, so that turning them always changes their angle by as much.
 */
function angleOf(design: Design, pieces: readonly PlacedPiece[]): number {
  const [unit] = unitsOf(design, pieces);
  if (!unit) return 0;
  const placements = unit.pieces.map(piece => piece.placement);
  const isGroup = placements.some(({ objectId }) => objectId !== unit.pieces[0].placement.objectId);
  if (isGroup) return groupAngleOf(design, unit.id, placements);
  return commonest(placements, placement => placement.rotationDeg)?.rotationDeg ?? 0;
}

/** The box turns with the pieces, so turning them changes neither its size nor its center. */
export function turnedBoxOf(
  design: Design,
  pieces: readonly PlacedPiece[],
  angleDeg = angleOf(design, pieces),
): TurnedBox {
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
