import { coarsenRing, direction, distance, turnAt, type CutPiece, type Point, type Size } from '@pressleaf/core';
import { printUpOf, upToEighth } from '@pressleaf/core/yardage';

const STRAIGHT_IN = 0.004;
/** In radians. */
const SQUARE_WITHIN = 0.002;
/** A side that is no more than this over a whole eighth is not rounded up. */
const ROUNDING_SLACK_IN = 0.01;

const measure = (from: Point, to: Point): number => upToEighth(distance(from, to) - ROUNDING_SLACK_IN);

/**
 * The size of a piece that is a plain rectangle, up to the next ⅛ in, with its height in the direction of its print.
 * Undefined for any other shape, and for one that has to lie askew on a directional fabric.
 */
export function rectangleSizeOf({ outline, placed }: CutPiece, directional: boolean): Size | undefined {
  const [ring, hole] = outline;
  if (!ring || hole) return undefined;
  const coarse = coarsenRing(ring, STRAIGHT_IN);
  const corners = coarse.filter((_, index) => Math.abs(turnAt(coarse, index)) > SQUARE_WITHIN);
  const isSquare = (index: number): boolean => Math.abs(turnAt(corners, index) - Math.PI / 2) < SQUARE_WITHIN;
  const [a, b, c] = corners;
  if (!a || !b || !c || corners.length !== 4 || !corners.every((_, index) => isSquare(index))) return undefined;

  const [up, side] = [printUpOf(placed), direction(a, b)];
  const slant = Math.acos(Math.min(1, Math.abs(up.x * side.x + up.y * side.y)));
  if (directional && Math.min(slant, Math.PI / 2 - slant) > 10 * SQUARE_WITHIN) return undefined;
  return slant < Math.PI / 4
    ? { widthIn: measure(b, c), heightIn: measure(a, b) }
    : { widthIn: measure(a, b), heightIn: measure(b, c) };
}
