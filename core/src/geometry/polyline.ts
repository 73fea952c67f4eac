import { boxContainsPoint, sidesBeyond, type Box } from './box';
import { pointAlong, type Point } from './point';
import type { Region, Ring } from './region';

/** Open, unless its last point repeats its first. */
export type Polyline = readonly Point[];

export const closeRing = (ring: Ring): Polyline => [...ring, ...ring.slice(0, 1)];

/** The shares of a segment at which it enters and leaves a box, or null if it misses. */
function spanInBox(start: Point, end: Point, box: Box): [number, number] | null {
  if (sidesBeyond(start, box) & sidesBeyond(end, box)) return null;
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  let enter = 0;
  let leave = 1;
  if (dx !== 0) {
    enter = Math.max(enter, ((dx > 0 ? box.left : box.right) - start.x) / dx);
    leave = Math.min(leave, ((dx > 0 ? box.right : box.left) - start.x) / dx);
  }
  if (dy !== 0) {
    enter = Math.max(enter, ((dy > 0 ? box.top : box.bottom) - start.y) / dy);
    leave = Math.min(leave, ((dy > 0 ? box.bottom : box.top) - start.y) / dy);
  }
  return enter <= leave ? [enter, leave] : null;
}

/** Whether the line from `start` through the points touches a box. */
function runTouchesBox(start: Point | undefined, points: readonly Point[], box: Box): boolean {
  if (!start) return false;
  let startSides = sidesBeyond(start, box);
  for (const end of points) {
    const endSides = sidesBeyond(end, box);
    if (!(startSides & endSides) && spanInBox(start, end, box)) return true;
    start = end;
    startSides = endSides;
  }
  return false;
}

export const polylineTouchesBox = (line: Polyline, box: Box): boolean => runTouchesBox(line[0], line, box);

export const edgeTouchesBox = (region: Region, box: Box): boolean =>
  region.some(ring => runTouchesBox(ring.at(-1), ring, box));

/** The stretches of a line that lie in a box. */
export function clipPolyline(line: Polyline, box: Box): Polyline[] {
  if (line.every(point => boxContainsPoint(box, point))) return [line];
  const stretches: Point[][] = [];
  let open: Point[] | null = null;
  let start: Point | undefined;
  for (const end of line) {
    const span = start && spanInBox(start, end, box);
    if (start && span) {
      if (!open) stretches.push((open = [pointAlong(start, end, span[0])]));
      open.push(span[1] < 1 ? pointAlong(start, end, span[1]) : end);
    }
    if (!span || span[1] < 1) open = null;
    start = end;
  }
  return stretches;
}
