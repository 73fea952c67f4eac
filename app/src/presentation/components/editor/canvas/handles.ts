import {
  applyMatrix,
  boxHeight,
  boxRing,
  clamp,
  distance,
  growBox,
  pivotMatrix,
  stanceOf,
  type Box,
  type Point,
  type Ring,
  type Stance,
} from '@pressleaf/core';
import { isAuditionPanel, isLocked, type EditorState } from '../../../store/editorStore';
import { toScreen, viewportBox, type Camera } from './camera';
import type { StageState } from './Stage';

export const HANDLE_KINDS = ['rotate', 'resize', 'move'] as const;
export type HandleKind = (typeof HANDLE_KINDS)[number];
type HandlePlaces = Readonly<Record<HandleKind, Point>>;

export const HANDLE_TARGET = 44;
/** Handles stand this far outside the frame, so that they cover none of the object. */
const STANDOFF = 12;
/** Around a speck they spread this far, which leaves the speck itself free to tap. */
const LEAST_REACH = 34;

/** The strip along the top of the canvas that holds the selection's name, and the way back to the whole quilt. */
export const CONTROLS_HEIGHT = 52;

type Corners = ReturnType<typeof boxRing>;

function cornersAround(center: Point, halfWidth: number, halfHeight: number, degrees: number): Corners {
  const turn = pivotMatrix(center, degrees);
  const corner = (across: number, down: number): Point =>
    applyMatrix(turn, { x: center.x + across * halfWidth, y: center.y + down * halfHeight });
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

export const frameCorners = ({ center, widthIn, heightIn, angleDeg }: Stance, camera: Camera): Ring =>
  cornersAround(toScreen(camera, center), (widthIn * camera.scale) / 2, (heightIn * camera.scale) / 2, angleDeg);

function keptInside(point: Point, room: Box, margin: number): Point {
  const { left, top, right, bottom } = growBox(room, -margin);
  return { x: clamp(point.x, { min: left, max: right }), y: clamp(point.y, { min: top, max: bottom }) };
}

/** At three corners of a selection that can be changed, but always within reach and clear of each other. */
export function placeHandles(
  { selected, mode, panel }: EditorState,
  { camera, viewport, fitted }: StageState,
): HandlePlaces | undefined {
  if (selected.length === 0 || isLocked(selected) || mode !== 'edit' || isAuditionPanel(panel)) return undefined;
  const room = { ...viewportBox(viewport), top: panel && fitted ? 0 : CONTROLS_HEIGHT };
  // Above a keyboard, what is left of the canvas cannot keep them apart.
  if (boxHeight(room) < 2 * HANDLE_TARGET) return undefined;
  const stance = stanceOf(selected);
  const center = toScreen(camera, stance.center);
  const reach = (sideIn: number): number => Math.max(LEAST_REACH, (sideIn * camera.scale) / 2 + STANDOFF);
  const edge = HANDLE_TARGET / 2 + 2;
  const at = ([, topRight, bottomRight, bottomLeft]: Corners): HandlePlaces => ({
    rotate: keptInside(topRight, room, edge),
    resize: keptInside(bottomRight, room, edge),
    move: keptInside(bottomLeft, room, edge),
  });
  const places = at(cornersAround(center, reach(stance.widthIn), reach(stance.heightIn), stance.angleDeg));
  const { rotate, resize, move } = places;
  if (Math.min(distance(rotate, resize), distance(resize, move), distance(move, rotate)) >= HANDLE_TARGET)
    return places;
  return at(cornersAround(keptInside(center, room, edge + LEAST_REACH), LEAST_REACH, LEAST_REACH, 0));
}

export function handleAt(places: HandlePlaces, point: Point): HandleKind | undefined {
  const gap = (kind: HandleKind): number =>
    Math.max(Math.abs(places[kind].x - point.x), Math.abs(places[kind].y - point.y));
  return HANDLE_KINDS.filter(kind => gap(kind) <= HANDLE_TARGET / 2).sort((a, b) => gap(a) - gap(b))[0];
}
