import { boxHeight, boxWidth } from '../geometry/box';
import type { Point } from '../geometry/point';
import type { PlacedPiece } from './placedPieces';

/** The grid of swatch tiles that covers a piece, in the motif's own inches, so that the print travels with it. */
export interface ClothLayout {
  readonly origin: Point;
  readonly tileSide: number;
  readonly columns: number;
  readonly rows: number;
}

/** Each piece is cut from its own spot of the cloth, chosen by its id, and from one tile when it fits in one. */
export function clothLayout({ placement, shape }: PlacedPiece, repeatIn: number): ClothLayout {
  const tileSide = repeatIn / placement.scale;
  const width = boxWidth(shape.bounds);
  const height = boxHeight(shape.bounds);
  const columns = Math.max(1, Math.ceil(width / tileSide));
  const rows = Math.max(1, Math.ceil(height / tileSide));
  const spot = parseInt(placement.id.slice(-4), 16);
  const origin = {
    x: shape.bounds.left - ((columns * tileSide - width) * (spot >> 8)) / 255,
    y: shape.bounds.top - ((rows * tileSide - height) * (spot & 255)) / 255,
  };
  return { origin, tileSide, columns, rows };
}
