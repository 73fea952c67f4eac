import { boxHeight, boxWidth, type Box } from '../geometry/box';
import type { Point } from '../geometry/point';
import type { PlacedPiece } from './placedPieces';

/** The grid of swatch tiles that covers a piece, in the motif's own inches, so that the print travels with it. */
export interface ClothLayout {
  readonly origin: Point;
  readonly tileSide: number;
}

/**
 * Each piece is cut from its own spot of the cloth, chosen by its id, and from one tile when it fits in one. Larger
 * `bounds` make room for other pieces that are cut beside it.
 */
export function clothLayout(
  { placement, shape }: PlacedPiece,
  repeatIn: number,
  bounds: Box = shape.bounds,
): ClothLayout {
  const tileSide = repeatIn / placement.scale;
  const width = boxWidth(bounds);
  const height = boxHeight(bounds);
  const columns = Math.max(1, Math.ceil(width / tileSide));
  const rows = Math.max(1, Math.ceil(height / tileSide));
  const spot = parseInt(placement.id.slice(-4), 16);
  const origin = {
    x: bounds.left - ((columns * tileSide - width) * (spot >> 8)) / 255,
    y: bounds.top - ((rows * tileSide - height) * (spot & 255)) / 255,
  };
  return { origin, tileSide };
}
