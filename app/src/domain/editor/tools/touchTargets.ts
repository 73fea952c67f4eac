import { hitTest, pieceAt, type Hit, type PlacedPiece, type Point } from '@pressleaf/core';
import { toQuilt } from '../canvas/camera';
import type { Editor } from '../Editor';

/** A finger this near to a piece touches it, unless it is right on another. */
const HIT_MARGIN_POINTS = 8;
/** The side of the square around a handle that a finger can grab. */
export const HANDLE_TARGET = 44;
/** Something this near to a line that it could rest on goes there. */
export const SNAP_POINTS = 8;

/** The part of the quilt under a point of the screen. */
export function hitAt({ state, view: { camera } }: Editor, point: Point): Hit {
  return hitTest(state.design, state.pieces, toQuilt(camera, point), HIT_MARGIN_POINTS / camera.scale);
}

/** Of these pieces alone, the one under a point of the screen. */
export function touchedAmong(
  { view: { camera } }: Editor,
  pieces: readonly PlacedPiece[],
  point: Point,
): PlacedPiece | undefined {
  return pieceAt(pieces, toQuilt(camera, point), HIT_MARGIN_POINTS / camera.scale);
}

/** The nearest handle that a finger at this point can grab. */
export function handleAt<Each extends { readonly at: Point }>(
  handles: readonly Each[],
  point: Point,
): Each | undefined {
  const gap = ({ at }: Each): number => Math.max(Math.abs(at.x - point.x), Math.abs(at.y - point.y));
  return handles.filter(handle => gap(handle) <= HANDLE_TARGET / 2).sort((a, b) => gap(a) - gap(b))[0];
}
