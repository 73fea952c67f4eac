import { boxCenter, boxHeight, boxOfPoints, boxRing, boxWidth, clamp, type Box, type Point } from '@pressleaf/core';

/** A point of the quilt is on screen at its inches times `scale`, plus `x` and `y`. */
export interface Camera extends Point {
  readonly scale: number;
}

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

const FIT_MARGIN = 16;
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

export const boxToScreen = (camera: Camera, box: Box): Box => boxOfPoints(boxRing(box).map(at => toScreen(camera, at)));

export const boxToQuilt = (camera: Camera, box: Box): Box => boxOfPoints(boxRing(box).map(at => toQuilt(camera, at)));

/** The camera that shows a point of the quilt at a point of the screen. */
export const cameraAt = (onQuilt: Point, onScreen: Point, scale: number): Camera => ({
  scale,
  x: onScreen.x - onQuilt.x * scale,
  y: onScreen.y - onQuilt.y * scale,
});

export function fitCamera(box: Box, viewport: Viewport): Camera {
  const room = (side: number): number => Math.max(FIT_MARGIN, side - 2 * FIT_MARGIN);
  const scale = Math.min(room(viewport.width) / boxWidth(box), room(viewport.height) / boxHeight(box));
  return cameraAt(boxCenter(box), boxCenter(viewportBox(viewport)), Math.min(scale, CLOSEST_POINTS_PER_INCH));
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
