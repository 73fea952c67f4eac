import {
  applyMatrix,
  boxCenter,
  boxHeight,
  clamp,
  distance,
  growBox,
  pivotMatrix,
  type Axis,
  type Box,
  type Point,
  type TurnedBox,
} from '@pressleaf/core';
import { toScreen, viewportBox, type Camera } from '../../canvas/camera';
import { CONTROLS_HEIGHT } from '../../canvas/CanvasView';
import type { Editor } from '../../Editor';
import type { Handle } from '../tool';
import { HANDLE_TARGET } from '../touchTargets';

export interface BoxHandle extends Handle {
  readonly kind: 'rotate' | 'resize' | 'move';
}

export interface SideHandle extends Handle {
  readonly kind: 'stretch';
  /** Whether it changes the box's width or its height. */
  readonly axis: Axis;
  readonly degrees: number;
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

function keptInside(point: Point, room: Box): Point {
  const { left, top, right, bottom } = growBox(room, -EDGE_MARGIN);
  return { x: clamp(point.x, { min: left, max: right }), y: clamp(point.y, { min: top, max: bottom }) };
}

const reachOf = (sideIn: number, { scale }: Camera): number => Math.max(LEAST_REACH, (sideIn * scale) / 2 + STANDOFF);

const isClearOf = (others: readonly Handle[], handle: Handle): boolean =>
  others.every(other => other === handle || distance(other.at, handle.at) >= HANDLE_TARGET);

/** The part of the canvas that handles keep within, clear of the buttons that float along its top. */
function roomFor({ view }: Editor): Box {
  const { viewport, fitted, topInset } = view.state;
  return { ...viewportBox(viewport), top: fitted ? topInset : CONTROLS_HEIGHT };
}

/** Handles at three corners of a box on the quilt, moved where need be to stay on screen and clear of each other. */
export function handlesAround(editor: Editor, box: TurnedBox): BoxHandle[] {
  const { camera } = editor.view;
  const room = roomFor(editor);
  // Above a keyboard, what is left of the canvas cannot keep them apart.
  if (boxHeight(room) < 2 * HANDLE_TARGET) return [];
  const center = toScreen(camera, box.center);
  const handles = CORNERS.map(({ kind, across, down }) => {
    const upright = {
      x: center.x + across * reachOf(box.widthIn, camera),
      y: center.y + down * reachOf(box.heightIn, camera),
    };
    return { kind, at: keptInside(applyMatrix(pivotMatrix(center, box.angleDeg), upright), room) };
  });
  return handles.every(handle => isClearOf(handles, handle)) ? handles : inRowBeside(center, room);
}

/** At an edge of the canvas there is no room around the corners, so the handles line up just below or above. */
function inRowBeside(center: Point, room: Box): BoxHandle[] {
  const y = center.y + (center.y < boxCenter(room).y ? LEAST_REACH : -LEAST_REACH);
  const narrowed = { ...room, left: room.left + HANDLE_TARGET, right: room.right - HANDLE_TARGET };
  const middle = keptInside({ x: center.x, y }, narrowed);
  return (['move', 'rotate', 'resize'] as const).map((kind, index) => ({
    kind,
    at: { x: middle.x + (index - 1) * HANDLE_TARGET, y: middle.y },
  }));
}

/** A handle at the middle of each side that is on screen and long enough to keep it clear of the corners' handles. */
export function sideHandles(editor: Editor, box: TurnedBox, corners: readonly BoxHandle[]): SideHandle[] {
  const { camera } = editor.view;
  const center = toScreen(camera, box.center);
  const sides: SideHandle[] = [];
  for (const turn of corners.length > 0 ? [270, 90, 0, 180] : []) {
    const [axis, sideIn] = turn % 180 === 0 ? (['x', box.widthIn] as const) : (['y', box.heightIn] as const);
    const degrees = box.angleDeg + turn;
    const wanted = applyMatrix(pivotMatrix(center, degrees), { x: center.x + reachOf(sideIn, camera), y: center.y });
    const side: SideHandle = { kind: 'stretch', axis, degrees, at: keptInside(wanted, roomFor(editor)) };
    if (distance(side.at, wanted) < HANDLE_TARGET && isClearOf([...corners, ...sides], side)) sides.push(side);
  }
  return sides;
}
