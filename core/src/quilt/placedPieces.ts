import svgpath from 'svgpath';
import { cached } from '../cached';
import { boxesOverlap, boxContainsBox, boxContainsPoint, boxOfPoints, boxRing, type Box } from '../geometry/box';
import { intersect } from '../geometry/clipping';
import type { Matrix } from '../geometry/matrix';
import { transformRegion, type Region } from '../geometry/region';
import { shapeOf, type Shape } from '../geometry/shape';
import type { Design, Placement } from '../schema/design';
import type { Motif, Piece } from '../schema/motif';
import { motifOf, type Catalog } from './catalog';
import { showingBox } from './frame';

const WELL_INSIDE_IN = 0.05;

/** A placement with its artwork looked up. */
export interface PlacedPiece {
  readonly placement: Placement;
  readonly motif: Motif;
  /** Its outline already has the placement's stretch. The matrix has none, so the cloth is never stretched. */
  readonly piece: Piece;
  /** The piece's outline, in the motif's own inches. */
  readonly shape: Shape;
  /** From the motif's inches to the quilt's. */
  readonly matrix: Matrix;
  /** The smallest box around the whole piece, in the quilt's inches. */
  readonly bounds: Box;
}

export type Transform = Pick<Placement, 'x' | 'y' | 'scale' | 'rotationDeg' | 'flipH' | 'flipV'>;

/** Flip, scale, turn clockwise, then move. */
export function placementMatrix({ x, y, scale, rotationDeg, flipH, flipV }: Transform): Matrix {
  const radians = (rotationDeg * Math.PI) / 180;
  const cos = Math.cos(radians);
  const sin = Math.sin(radians);
  const scaleX = flipH ? -scale : scale;
  const scaleY = flipV ? -scale : scale;
  return [cos * scaleX, sin * scaleX, -sin * scaleY, cos * scaleY, x, y];
}

/** Back to front: tucked pieces by z, then the rest by z. The borders lie between the two. */
export const inStackOrder = cached((placements: readonly Placement[]): readonly Placement[] =>
  [...placements].sort((a, b) => (a.underBorders === b.underBorders ? a.z - b.z : a.underBorders ? -1 : 1)),
);

// Copies of an object have the same stretch, and so share one outline.
const lastStretched = new WeakMap<Piece, { stretch: number; piece: Piece }>();

export function stretched(original: Piece, stretch: number): Piece {
  if (stretch === 1) return original;
  let last = lastStretched.get(original);
  if (last?.stretch !== stretch) {
    const pathData = svgpath(original.pathData).scale(1, stretch).round(4).toString();
    lastStretched.set(original, (last = { stretch, piece: { ...original, pathData } }));
  }
  return last.piece;
}

// Edits keep the placements that they leave alone, so only changed pieces are measured again.
const placedCache = new WeakMap<Placement, PlacedPiece>();

/** Undefined while the catalog lacks the artwork. */
function placeFrom(motif: Motif | undefined, placement: Placement): PlacedPiece | undefined {
  const known = placedCache.get(placement);
  if (known && known.motif === motif) return known;
  const original = motif?.pieces.find(candidate => candidate.pieceId === placement.pieceId);
  if (!motif || !original) return undefined;
  const piece = stretched(original, placement.stretch);
  const shape = shapeOf(piece);
  const matrix = placementMatrix(placement);
  const extremes = placement.rotationDeg % 90 === 0 ? boxRing(shape.bounds) : shape.hull;
  const placed = { placement, motif, piece, shape, matrix, bounds: boxOfPoints(extremes, matrix) };
  placedCache.set(placement, placed);
  return placed;
}

/** The placement at another height in the stack. One step can renumber hundreds, so none is measured again. */
export function restacked(old: Placement, z: number, underBorders: boolean): Placement {
  const placement = { ...old, z, underBorders };
  const placed = placedCache.get(old);
  if (placed) placedCache.set(placement, { ...placed, placement });
  return placement;
}

/** Every piece whose artwork is known, back to front. */
export function placedPieces(design: Design, catalog: Catalog): PlacedPiece[] {
  const pieces: PlacedPiece[] = [];
  let motif: Motif | undefined;
  inStackOrder(design.placements).forEach(placement => {
    if (placement.motifId !== motif?.id) motif = motifOf(design, catalog, placement.motifId);
    const placed = placeFrom(motif, placement);
    if (placed) pieces.push(placed);
  });
  return pieces;
}

/** The piece's whole outline on the quilt. */
export const outlineOf = ({ shape, matrix }: PlacedPiece): Region => transformRegion(shape.region, matrix);

/** The whole piece's square inches, holes out. */
export const areaOf = ({ shape, placement }: PlacedPiece): number => shape.area * placement.scale ** 2;

export const largestPiecesFirst = (pieces: readonly PlacedPiece[]): PlacedPiece[] =>
  [...pieces].sort((a, b) => areaOf(b) - areaOf(a));

/** True when no part of the piece is on the quilt, or for a tucked piece, on the block. */
export function isOffQuilt(design: Design, placed: PlacedPiece): boolean {
  const box = showingBox(design, placed.placement.underBorders);
  if (boxContainsBox(box, placed.bounds)) return false;
  if (!boxesOverlap(box, placed.bounds)) return true;
  const outline = outlineOf(placed);
  // One point well inside settles nearly every piece that crosses the edge, without any clipping.
  const reachesIn = outline.some(ring => ring.some(point => boxContainsPoint(box, point, -WELL_INSIDE_IN)));
  return !reachesIn && intersect(outline, [boxRing(box)]).length === 0;
}
