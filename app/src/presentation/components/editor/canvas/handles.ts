import {
  applyMatrix,
  boxRing,
  clamp,
  distance,
  growBox,
  pivotMatrix,
  type Point,
  type Ring,
  type Stance,
} from '@pressleaf/core';
import { toScreen, viewportBox, type Camera, type Viewport } from './camera';

export const HANDLE_KINDS = ['rotate', 'resize', 'move'] as const;
export type HandleKind = (typeof HANDLE_KINDS)[number];
export type HandlePlaces = Readonly<Record<HandleKind, Point>>;

export const HANDLE_TARGET = 44;
/** Handles stand this far outside the frame, so that they cover none of the object. */
const STANDOFF = 12;
/** Around a speck they spread this far, which leaves the speck itself free to tap. */
const LEAST_REACH = 34;

/** The strip along the top of the canvas that holds the selection's name. */
const CONTROLS_HEIGHT = 52;

type Corners = ReturnType<typeof boxRing>;

function cornersAround(center: Point, halfWidth: number, halfHeight: number, degrees: number): Corners {
  const turn = pivotMatrix(center, degrees);
  const corner = (across: number, down: number): Point =>
    applyMatrix(turn, { x: center.x + across * halfWidth, y: center.y + down * halfHeight });
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

export const frameCorners = ({ center, widthIn, heightIn, angleDeg }: Stance, camera: Camera): Ring =>
  cornersAround(toScreen(camera, center), (widthIn * camera.scale) / 2, (heightIn * camera.scale) / 2, angleDeg);

function keptInside(point: Point, viewport: Viewport, margin: number): Point {
  const { left, top, right, bottom } = growBox(viewportBox(viewport), -margin);
  return {
    x: clamp(point.x, { min: left, max: right }),
    y: clamp(point.y, { min: top + CONTROLS_HEIGHT, max: bottom }),
  };
}

/** At three corners of the selection, but always on screen and clear of each other. */
export function placeHandles(stance: Stance, camera: Camera, viewport: Viewport): HandlePlaces {
  const center = toScreen(camera, stance.center);
  const reach = (sideIn: number): number => Math.max(LEAST_REACH, (sideIn * camera.scale) / 2 + STANDOFF);
  const edge = HANDLE_TARGET / 2 + 2;
  const at = ([, topRight, bottomRight, bottomLeft]: Corners): HandlePlaces => ({
    rotate: keptInside(topRight, viewport, edge),
    resize: keptInside(bottomRight, viewport, edge),
    move: keptInside(bottomLeft, viewport, edge),
  });
  const places = at(cornersAround(center, reach(stance.widthIn), reach(stance.heightIn), stance.angleDeg));
  const { rotate, resize, move } = places;
  if (Math.min(distance(rotate, resize), distance(resize, move), distance(move, rotate)) >= HANDLE_TARGET)
    return places;
  return at(cornersAround(keptInside(center, viewport, edge + LEAST_REACH), LEAST_REACH, LEAST_REACH, 0));
}

export function handleAt(places: HandlePlaces, point: Point): HandleKind | undefined {
  const gap = (kind: HandleKind): number =>
    Math.max(Math.abs(places[kind].x - point.x), Math.abs(places[kind].y - point.y));
  return HANDLE_KINDS.filter(kind => gap(kind) <= HANDLE_TARGET / 2).sort((a, b) => gap(a) - gap(b))[0];
}
