import { boxContainsBox, boxesOverlap, growBox, type Box, type PlacedPiece } from '@pressleaf/core';
import { boxToQuilt, boxWithin, fitCamera, viewportBox, type Camera, type Viewport } from './camera';

/** The view that the layers are painted for. They are moved and scaled to show the real one. */
export interface PaintedView {
  readonly camera: Camera;
  /** How much is painted, in that camera's points. */
  readonly area: Box;
}

export interface CanvasSize {
  readonly viewport: Viewport;
  /** The height of the strip along the top that a fitted quilt stays out of. */
  readonly topInset: number;
}

interface Needs {
  readonly camera: Camera;
  readonly viewport: Viewport;
  /** The canvas with no panel or keyboard open. */
  readonly fullSize: CanvasSize;
  readonly quilt: Box;
  readonly pieces: readonly PlacedPiece[];
}

/** How far past each side of the canvas is painted. Each point costs a phone memory in every layer. */
const PAN_MARGIN = 64;
/** Layers that are scaled by less than this share still look sharp. */
const UNSEEN_ZOOM = 0.05;

function showsAllInView(painted: PaintedView, { camera, viewport, quilt, pieces }: Needs): boolean {
  const visible = boxToQuilt(camera, viewportBox(viewport));
  const covered = boxToQuilt(painted.camera, painted.area);
  const isShown = (box: Box): boolean =>
    boxContainsBox(covered, box) || !boxesOverlap(box, visible) || boxContainsBox(covered, boxWithin(box, visible));
  return boxContainsBox(covered, visible) || (isShown(quilt) && pieces.every(piece => isShown(piece.bounds)));
}

/** It is painted for the canvas at its full size, so that closing a panel or the keyboard paints nothing again. */
function bestView(needs: Needs): PaintedView {
  const { camera, viewport, fullSize, quilt } = needs;
  const area = growBox(viewportBox(fullSize.viewport), PAN_MARGIN);
  const whole = { camera: fitCamera(quilt, fullSize.viewport, fullSize.topInset), area };
  if (whole.camera.scale > camera.scale && showsAllInView(whole, needs)) return whole;
  const rise = Math.round((fullSize.viewport.height - viewport.height) / 2);
  return { camera, area: { ...area, top: area.top - rise, bottom: area.bottom - rise } };
}

/** Keeps what is painted for as long as it covers the canvas and looks sharp, since a phone paints slowly. */
export function viewToPaint(painted: PaintedView, needs: Needs): PaintedView {
  const best = bestView(needs);
  const isSharp = Math.abs(best.camera.scale / painted.camera.scale - 1) < UNSEEN_ZOOM;
  return isSharp && showsAllInView(painted, needs) ? painted : best;
}
