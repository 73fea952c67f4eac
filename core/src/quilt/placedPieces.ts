import { boxesOverlap, boxOfPoints, boxContainsBox, boxRing, type Box } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import { applyMatrix, type Matrix } from '../geometry/matrix';
import { transformRegion, type Region } from '../geometry/region';
import { shapeOf, type Shape } from '../geometry/shape';
import type { Design, Placement } from '../schema/design';
import type { Motif, Piece } from '../schema/motif';
import { motifOf, type Catalog } from './catalog';
import { showingBox } from './frame';

/** A placement with its artwork looked up. */
export interface PlacedPiece {
  readonly placement: Placement;
  readonly motif: Motif;
  readonly piece: Piece;
  /** In the motif's own inches. */
  readonly shape: Shape;
  /** From the motif's inches to the quilt's. */
  readonly matrix: Matrix;
  /** Tight, on the quilt, and untrimmed. */
  readonly bounds: Box;
}

/** Flip, scale, turn clockwise, then move. */
export function placementMatrix({ x, y, scale, rotationDeg, flipH, flipV }: Placement): Matrix {
  const radians = (rotationDeg * Math.PI) / 180;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  const scaleX = flipH ? -scale : scale;
  const scaleY = flipV ? -scale : scale;
  return [cos * scaleX, sin * scaleX, -sin * scaleY, cos * scaleY, x, y];
}

/** Back to front: tucked pieces by z, then the rest by z. The borders lie between the two. */
export const inStackOrder = (placements: readonly Placement[]): Placement[] =>
  [...placements].sort((a, b) => (a.underBorders === b.underBorders ? a.z - b.z : a.underBorders ? -1 : 1));

// Edits keep the placements that they leave alone, so only changed pieces are measured again.
const placedCache = new WeakMap<Placement, PlacedPiece>();

/** Undefined while the catalog lacks the artwork. */
export function placePiece(design: Design, catalog: Catalog, placement: Placement): PlacedPiece | undefined {
  const motif = motifOf(design, catalog, placement.motifId);
  const cached = placedCache.get(placement);
  if (cached && cached.motif === motif) return cached;
  const piece = motif?.pieces.find(candidate => candidate.pieceId === placement.pieceId);
  if (!motif || !piece) return undefined;
  const shape = shapeOf(piece);
  const matrix = placementMatrix(placement);
  const extremes = placement.rotationDeg % 90 === 0 ? boxRing(shape.bounds) : shape.hull;
  const bounds = boxOfPoints(extremes.map(point => applyMatrix(matrix, point)));
  const placed = { placement, motif, piece, shape, matrix, bounds };
  placedCache.set(placement, placed);
  return placed;
}

/** Every piece whose artwork is known, back to front. */
export function placedPieces(design: Design, catalog: Catalog): PlacedPiece[] {
  const pieces: PlacedPiece[] = [];
  for (const placement of inStackOrder(design.placements)) {
    const placed = placePiece(design, catalog, placement);
    if (placed) pieces.push(placed);
  }
  return pieces;
}

/** The piece's whole outline on the quilt. */
export const outlineOf = ({ shape, matrix }: PlacedPiece): Region => transformRegion(shape.region, matrix);

/** The whole piece's square inches, holes out. */
export const areaOf = ({ shape, placement }: PlacedPiece): number => shape.area * placement.scale ** 2;

/** True when no part of the piece is on the quilt, or for a tucked piece, on the block. */
export function isOffQuilt(design: Design, placed: PlacedPiece): boolean {
  const box = showingBox(design, placed.placement.underBorders);
  if (boxContainsBox(box, placed.bounds)) return false;
  return !boxesOverlap(box, placed.bounds) || intersect(outlineOf(placed), [boxRing(box)]).length === 0;
}
