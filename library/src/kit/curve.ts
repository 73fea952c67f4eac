import { bearingDeg, direction, distance, vertexAt, type Point } from '@pressleaf/core';
import { mix, parsePoints, range, type GuidePoint, type Points } from './points';

/** A handle's length, as a share of its chord. */
const HANDLE = 0.35;

/** Undefined at a corner and at an open end. */
function tangentAt(before: Point | undefined, point: GuidePoint, after: Point | undefined): Point | undefined {
  if (point.corner || !before || !after) return undefined;
  return direction(direction(point, before), direction(point, after));
}

function reflect(tangent: Point, axis: Point): Point {
  const along = 2 * (tangent.x * axis.x + tangent.y * axis.y);
  return { x: along * axis.x - tangent.x, y: along * axis.y - tangent.y };
}

function cubic(from: number, fromHandle: number, to: number, toHandle: number, t: number): number {
  const u = 1 - t;
  return u ** 3 * from + 3 * u * u * t * (from + fromHandle) + 3 * u * t * t * (to - toHandle) + t ** 3 * to;
}

function sampleSpan(from: GuidePoint, to: GuidePoint, before?: GuidePoint, after?: GuidePoint): GuidePoint[] {
  const chord = direction(from, to);
  const smoothStart = tangentAt(before, from, to);
  const smoothEnd = tangentAt(from, to, after);
  // A free end mirrors the other end's tangent, which makes the span an even arc.
  const start = smoothStart ?? reflect(smoothEnd ?? chord, chord);
  const end = smoothEnd ?? reflect(start, chord);
  const handle = distance(from, to) * HANDLE;
  const startFlare = before ? (to.width - before.width) / 6 : (to.width - from.width) / 3;
  const endFlare = after ? (after.width - from.width) / 6 : (to.width - from.width) / 3;
  const steps = Math.max(12, Math.ceil(6 * Math.sqrt(distance(from, to) + from.width)));
  return range(steps).map(step => ({
    x: cubic(from.x, start.x * handle, to.x, end.x * handle, step / steps),
    y: cubic(from.y, start.y * handle, to.y, end.y * handle, step / steps),
    width: Math.max(Math.min(from.width, to.width), cubic(from.width, startFlare, to.width, endFlare, step / steps)),
    corner: from.corner && step === 0,
  }));
}

/** Closely spaced points on the smooth curve through a guide. */
export function sampleCurve(points: Points, ends: 'open' | 'closed'): GuidePoint[] {
  const guide = parsePoints(points);
  if (ends === 'closed' && guide.length > 1 && distance(vertexAt(guide, 0), vertexAt(guide, -1)) === 0) guide.pop();
  const at = (index: number): GuidePoint | undefined =>
    ends === 'closed' ? guide.at(index % guide.length) : guide[index];
  return guide.flatMap((from, index) => {
    const to = at(index + 1);
    return to ? sampleSpan(from, to, at(index - 1), at(index + 2)) : [from];
  });
}

interface Station extends Point {
  /** The way the curve is heading. */
  readonly degrees: number;
  /** From 0 at the start to 1 at the end. */
  readonly t: number;
}

/** Evenly spaced places on the curve through a guide, both ends included. */
export function along(guide: Points, count: number): Station[] {
  const line = sampleCurve(guide, 'open');
  let total = 0;
  const reach = line.map((point, index) => (total += distance(line[index - 1] ?? point, point)));
  return range(count).map(index => {
    const t = count > 1 ? index / (count - 1) : 0.5;
    const next = reach.findIndex((length, at) => at > 0 && length >= t * total);
    const [from, to] = [vertexAt(line, next - 1), vertexAt(line, next)];
    const share = (t * total - (reach[next - 1] ?? 0)) / (distance(from, to) || 1);
    return { x: mix(from.x, to.x, share), y: mix(from.y, to.y, share), degrees: bearingDeg(from, to), t };
  });
}
