import {
  applyMatrix,
  boxHeight,
  clamp,
  distance,
  growBox,
  pivotMatrix,
  type Box,
  type Point,
  type TurnedBox,
} from '@pressleaf/core';
import { toScreen, viewportBox } from '../../canvas/camera';
import { CONTROLS_HEIGHT } from '../../canvas/CanvasView';
import type { Editor } from '../../Editor';
import type { Handle } from '../tool';
import { HANDLE_TARGET } from '../touchTargets';

export interface BoxHandle extends Handle {
  readonly kind: 'rotate' | 'resize' | 'move';
}

/** Each handle's corner: -1 is the left or the top, and 1 the right or the bottom. */
const CORNERS = [
  { kind: 'rotate', across: 1, down: -1 },
  { kind: 'resize', across: 1, down: 1 },
  { kind: 'move', across: -1, down: 1 },
] as const;

/** Handles stand this far outside the box, so that they cover none of the object. */
const STANDOFF = 12;
/** Around a tiny object they spread at least this far from its center, which leaves the object free to tap. */
const LEAST_REACH = 34;
const EDGE_MARGIN = HANDLE_TARGET / 2 + 2;

function keptInside(point: Point, room: Box, margin: number): Point {
  const { left, top, right, bottom } = growBox(room, -margin);
  return { x: clamp(point.x, { min: left, max: right }), y: clamp(point.y, { min: top, max: bottom }) };
}

const isClearOf = (others: readonly Handle[], handle: Handle): boolean =>
  others.every(other => other === handle || distance(other.at, handle.at) >= HANDLE_TARGET);

/** Handles at three corners of a box on the quilt, moved where need be to stay on screen and clear of each other. */
export function handlesAround({ view, panels }: Editor, box: TurnedBox): BoxHandle[] {
  const { camera, viewport, fitted } = view.state;
  const room = { ...viewportBox(viewport), top: panels.state.panel && fitted ? 0 : CONTROLS_HEIGHT };
  // Above a keyboard, what is left of the canvas cannot keep them apart.
  if (boxHeight(room) < 2 * HANDLE_TARGET) return [];
  const around = (center: Point, reach: Point, degrees: number): BoxHandle[] =>
    CORNERS.map(({ kind, across, down }) => {
      const upright = { x: center.x + across * reach.x, y: center.y + down * reach.y };
      return { kind, at: keptInside(applyMatrix(pivotMatrix(center, degrees), upright), room, EDGE_MARGIN) };
    });
  const center = toScreen(camera, box.center);
  const reachOf = (sideIn: number): number => Math.max(LEAST_REACH, (sideIn * camera.scale) / 2 + STANDOFF);
  const handles = around(center, { x: reachOf(box.widthIn), y: reachOf(box.heightIn) }, box.angleDeg);
  if (handles.every(handle => isClearOf(handles, handle))) return handles;
  return around(keptInside(center, room, EDGE_MARGIN + LEAST_REACH), { x: LEAST_REACH, y: LEAST_REACH }, 0);
}
