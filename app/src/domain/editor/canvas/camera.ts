import {
  boxCenter,
  boxHeight,
  boxOfPoints,
  boxRing,
  boxWidth,
  clamp,
  growBox,
  type Box,
  type Point,
} from '@pressleaf/core';

/** A point of the quilt is on screen at its inches times `scale`, plus `x` and `y`. */
export interface Camera extends Point {
  readonly scale: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

const FIT_MARGIN = 12;
/** At this scale a ⅛ in eye is wider than a fingertip. */
const CLOSEST_POINTS_PER_INCH = 400;
/** Far enough out to find artwork that was dragged off the quilt. */
const FARTHEST_SHARE_OF_FIT = 0.3;
/** Room to center the corner of a quilt, or something lying beside it, as a share of the quilt's longer side. */
const ROAMING_SHARE = 0.5;

export const toScreen = (camera: Camera, point: Point): Point => ({
  x: point.x * camera.scale + camera.x,
  y: point.y * camera.scale + camera.y,
});

export const toQuilt = (camera: Camera, point: Point): Point => ({
  x: (point.x - camera.x) / camera.scale,
  y: (point.y - camera.y) / camera.scale,
});

export const viewportBox = ({ width, height }: Viewport): Box => ({ left: 0, top: 0, right: width, bottom: height });

/** The part of a box that lies within a limit. */
export function boxWithin(box: Box, { left, top, right, bottom }: Box): Box {
  const across = { min: left, max: right };
  const down = { min: top, max: bottom };
  return {
    left: clamp(box.left, across),
    top: clamp(box.top, down),
    right: clamp(box.right, across),
    bottom: clamp(box.bottom, down),
  };
}

export const boxToScreen = (camera: Camera, box: Box): Box => boxOfPoints(boxRing(box).map(at => toScreen(camera, at)));

export const boxToQuilt = (camera: Camera, box: Box): Box => boxOfPoints(boxRing(box).map(at => toQuilt(camera, at)));

/** The camera that shows a point of the quilt at a point of the screen. */
export const cameraAt = (onQuilt: Point, onScreen: Point, scale: number): Camera => ({
  scale,
  x: onScreen.x - onQuilt.x * scale,
  y: onScreen.y - onQuilt.y * scale,
});

/** Shows the whole box, in the middle unless that would put its top above `topInset`. */
export function fitCamera(box: Box, viewport: Viewport, topInset = 0): Camera {
  const top = Math.max(topInset, FIT_MARGIN);
  const across = Math.max(FIT_MARGIN, viewport.width - 2 * FIT_MARGIN) / boxWidth(box);
  const down = Math.max(FIT_MARGIN, viewport.height - top - FIT_MARGIN) / boxHeight(box);
  const scale = Math.min(across, down, CLOSEST_POINTS_PER_INCH);
  const { x, y } = boxCenter(viewportBox(viewport));
  return cameraAt(boxCenter(box), { x, y: Math.max(y, top + (boxHeight(box) * scale) / 2) }, scale);
}

/** Pans no further than it takes to show a box of the quilt. One too large to show is centered. */
export function panToShow(camera: Camera, box: Box, viewport: Viewport): Camera {
  const { left, top, right, bottom } = growBox(boxToScreen(camera, box), FIT_MARGIN);
  const shift = (min: number, max: number): number => (min <= max ? clamp(0, { min, max }) : (min + max) / 2);
  return {
    scale: camera.scale,
    x: camera.x + shift(-left, viewport.width - right),
    y: camera.y + shift(-top, viewport.height - bottom),
  };
}

/** Like `cameraAt`, within the zoom limits, and never so far away that the quilt is lost. */
export function boundedCameraAt(
  onQuilt: Point,
  onScreen: Point,
  scale: number,
  quilt: Box,
  viewport: Viewport,
): Camera {
  const range = { min: fitCamera(quilt, viewport).scale * FARTHEST_SHARE_OF_FIT, max: CLOSEST_POINTS_PER_INCH };
  const camera = cameraAt(onQuilt, onScreen, clamp(scale, range));
  const middle = boxCenter(viewportBox(viewport));
  const seen = toQuilt(camera, middle);
  const roam = Math.max(ROAMING_SHARE * Math.max(boxWidth(quilt), boxHeight(quilt)), middle.x / camera.scale);
  const kept = {
    x: clamp(seen.x, { min: quilt.left - roam, max: quilt.right + roam }),
    y: clamp(seen.y, { min: quilt.top - roam, max: quilt.bottom + roam }),
  };
  return cameraAt(kept, middle, camera.scale);
}
