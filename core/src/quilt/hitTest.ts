import { boxContainsPoint } from '../geometry/box';
import { applyMatrix, invertMatrix } from '../geometry/matrix';
import type { Point } from '../geometry/point';
import { distanceToEdge, regionContains } from '../geometry/region';
import type { Design } from '../schema/design';
import { bindingRing, blockBox, borderRings } from './frame';
import type { PlacedPiece } from './placedPieces';

export type Hit =
  | { readonly kind: 'piece'; readonly piece: PlacedPiece }
  | { readonly kind: 'border'; readonly borderId: string }
  | { readonly kind: 'background' }
  | { readonly kind: 'binding' }
  | { readonly kind: 'none' };

/** The top piece whose true outline holds the point, or else the nearest one within the margin. */
export function pieceAt(pieces: readonly PlacedPiece[], point: Point, marginIn: number): PlacedPiece | undefined {
  const candidates = pieces
    .filter(piece => boxContainsPoint(piece.bounds, point, marginIn))
    .reverse()
    .map(piece => ({ piece, local: applyMatrix(invertMatrix(piece.matrix), point) }));
  const exact = candidates.find(({ piece, local }) => regionContains(piece.shape.region, local));
  if (exact || marginIn === 0) return exact?.piece;

  let nearest: PlacedPiece | undefined;
  let nearestIn = marginIn;
  for (const { piece, local } of candidates) {
    const gapIn = distanceToEdge(piece.shape.region, local) * piece.placement.scale;
    if (gapIn < nearestIn) [nearest, nearestIn] = [piece, gapIn];
  }
  return nearest;
}

/** A chosen binding is far narrower than a finger, so it takes touches just outside the quilt too. */
function isOnBinding(design: Design, point: Point, marginIn: number): boolean {
  const { inner, outer } = bindingRing(design);
  return design.bindingFabricId !== null && boxContainsPoint(outer, point, marginIn) && !boxContainsPoint(inner, point);
}

/** What a finger at this point means. `pieces` run back to front. */
export function hitTest(design: Design, pieces: readonly PlacedPiece[], point: Point, marginIn: number): Hit {
  if (isOnBinding(design, point, 0)) return { kind: 'binding' };
  const onBlock = boxContainsPoint(blockBox(design), point);
  const ring = onBlock ? undefined : borderRings(design).find(({ outer }) => boxContainsPoint(outer, point));
  const piece = pieceAt(ring ? pieces.filter(({ placement }) => !placement.underBorders) : pieces, point, marginIn);
  if (piece) return { kind: 'piece', piece };
  if (ring) return { kind: 'border', borderId: ring.border.id };
  if (onBlock) return { kind: 'background' };
  return { kind: isOnBinding(design, point, 2 * marginIn) ? 'binding' : 'none' };
}

/** The fabric of the piece or border at a point, or else the background's. */
export function fabricIdAt(design: Design, pieces: readonly PlacedPiece[], point: Point): string {
  const hit = hitTest(design, pieces, point, 0);
  if (hit.kind === 'piece') return hit.piece.placement.fabricId;
  const border = design.borders.find(({ id }) => hit.kind === 'border' && id === hit.borderId);
  return border?.fabricId ?? design.backgroundFabricId;
}
