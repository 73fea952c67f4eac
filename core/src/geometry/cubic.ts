import { distance, ORIGIN, pointAlong, type Point } from './point';
import type { Ring } from './region';
import { vertexAt } from './vertices';

export type Cubic = readonly [start: Point, first: Point, second: Point, end: Point];

/** A least-squares problem in two unknowns: a for the first handle, b for the second. */
type NormalEquations = Record<'aa' | 'ab' | 'bb' | 'aMiss' | 'bMiss', number>;

const SAMPLES = 24;
/** Keeps a handle still when moving it would hardly change the curve. */
const DAMPING = 1e-4;
/** As a share of the chord. A shorter handle would put a kink beside its anchor. */
const HANDLE = { min: 0.1, max: 1.2 };

function xOn({ 0: a, 1: b, 2: c, 3: d }: Cubic, t: number): number {
  const u = 1 - t;
  return u * u * (u * a.x + 3 * t * b.x) + t * t * (3 * u * c.x + t * d.x);
}

function yOn({ 0: a, 1: b, 2: c, 3: d }: Cubic, t: number): number {
  const u = 1 - t;
  return u * u * (u * a.y + 3 * t * b.y) + t * t * (3 * u * c.y + t * d.y);
}

export const pointOn = (cubic: Cubic, t: number): Point => ({ x: xOn(cubic, t), y: yOn(cubic, t) });

/** A curve and points along it. Fitting tries curves by the thousand, so the same points are moved from one to the next. */
export class SampledCubic {
  readonly points = Array.from({ length: SAMPLES + 1 }, () => ({ x: NaN, y: NaN }));

  constructor(public cubic: Cubic) {
    this.become(cubic);
  }

  become(cubic: Cubic): void {
    this.cubic = cubic;
    this.points.forEach((point, step) => {
      point.x = xOn(cubic, step / SAMPLES);
      point.y = yOn(cubic, step / SAMPLES);
    });
  }

  /** Roughly where the curve comes nearest to a target. It can be a little below 0 or above 1. */
  nearestParameter({ x, y }: Point): number {
    const { cubic, points } = this;
    let nearest = 0;
    let least = Infinity;
    for (let step = 0; step <= SAMPLES; step++) {
      const point = points[step] ?? ORIGIN;
      const gap = (point.x - x) * (point.x - x) + (point.y - y) * (point.y - y);
      if (gap >= least) continue;
      least = gap;
      nearest = step;
    }
    const t = nearest / SAMPLES;
    const hereX = xOn(cubic, t);
    const hereY = yOn(cubic, t);
    const dx = xOn(cubic, t + 0.01) - hereX;
    const dy = yOn(cubic, t + 0.01) - hereY;
    return t + (0.01 * ((x - hereX) * dx + (y - hereY) * dy)) / (dx * dx + dy * dy || 1);
  }
}

/** The ends of chords that stay within a tolerance of the curve, by Wang's bound. Its start is left out. */
export function flattenCubic(cubic: Cubic, tolerance: number): Point[] {
  const { 0: a, 1: b, 2: c, 3: d } = cubic;
  const bend = Math.max(
    Math.hypot(a.x - 2 * b.x + c.x, a.y - 2 * b.y + c.y),
    Math.hypot(b.x - 2 * c.x + d.x, b.y - 2 * c.y + d.y),
  );
  const steps = Math.max(1, Math.ceil(Math.sqrt((0.75 * bend) / tolerance)));
  const points: Point[] = [];
  for (let step = 1; step <= steps; step++) points.push(pointOn(cubic, step / steps));
  return points;
}

export const straightCubic = (start: Point, end: Point): Cubic => [
  start,
  pointAlong(start, end, 1 / 3),
  pointAlong(start, end, 2 / 3),
  end,
];

/** The same curve in two parts, by de Casteljau's construction. */
export function splitCubic([a, b, c, d]: Cubic, t: number): [Cubic, Cubic] {
  const [ab, bc, cd] = [pointAlong(a, b, t), pointAlong(b, c, t), pointAlong(c, d, t)];
  const [before, after] = [pointAlong(ab, bc, t), pointAlong(bc, cd, t)];
  const middle = pointAlong(before, after, t);
  return [
    [a, ab, before, middle],
    [middle, after, cd, d],
  ];
}

/** An estimate: a curve is longer than its chord, and shorter than the way through its controls. */
export const cubicLength = ({ 0: a, 1: b, 2: c, 3: d }: Cubic): number =>
  (distance(a, d) + distance(a, b) + distance(b, c) + distance(c, d)) / 2;

/** The unit vector from one point toward another. */
export function direction(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

const dot = (a: Point, b: Point): number => a.x * b.x + a.y * b.y;
const times = ({ x, y }: Point, factor: number): Point => ({ x: x * factor, y: y * factor });
export const along = (from: Point, way: Point, length: number): Point => ({
  x: from.x + way.x * length,
  y: from.y + way.y * length,
});

/**
 * Whether the handles reach so far past each other that the curve stalls or runs backward in its middle, which makes a
 * loop. There is a margin, since rounding the numbers moves the handles of a short curve a long way for its size.
 */
export function doublesBack({ 0: a, 1: b, 2: c, 3: d }: Cubic): boolean {
  const advance = (from: Point, to: Point): number => (to.x - from.x) * (d.x - a.x) + (to.y - from.y) * (d.y - a.y);
  const middle = advance(b, c);
  return middle < 0 && 2 * middle * middle > advance(a, b) * advance(c, d);
}

/** Schneider's first guess: least-squares lengths for handles that point `out` from the start and `back` from the end. */
export function roughCubic(points: Ring, out: Point, back: Point): Cubic {
  const start = vertexAt(points, 0);
  const end = vertexAt(points, -1);
  const noHandles: Cubic = [start, start, end, end];
  let length = 0;
  const travelled = points.map((point, index) => (length += distance(vertexAt(points, Math.max(0, index - 1)), point)));
  const sum = { aa: 0, ab: 0, bb: 0, aMiss: 0, bMiss: 0 };
  points.forEach((point, index) => {
    const t = (travelled[index] ?? 0) / length;
    const a = times(out, 3 * t * ((1 - t) * (1 - t)));
    const b = times(back, 3 * (1 - t) * (t * t));
    const miss = { x: point.x - xOn(noHandles, t), y: point.y - yOn(noHandles, t) };
    sum.aa += dot(a, a);
    sum.ab += dot(a, b);
    sum.bb += dot(b, b);
    sum.aMiss += dot(a, miss);
    sum.bMiss += dot(b, miss);
  });
  const chord = distance(start, end);
  const { a, b } = solve(sum);
  const isSound = Number.isFinite(a + b) && Math.min(a, b) >= 1e-6 * chord;
  return [start, along(start, out, isSound ? a : chord / 3), along(end, back, isSound ? b : chord / 3), end];
}

function solve({ aa, ab, bb, aMiss, bMiss }: NormalEquations): { a: number; b: number } {
  const determinant = aa * bb - ab * ab;
  return { a: (aMiss * bb - bMiss * ab) / determinant, b: (bMiss * aa - aMiss * ab) / determinant };
}

/** One Gauss-Newton step on the two handles' lengths, toward passing through the targets. */
export function tightenCubic(curve: SampledCubic, targets: Ring): Cubic {
  const { cubic } = curve;
  const { 0: start, 1: first, 2: second, 3: end } = cubic;
  const out = direction(start, first);
  const back = direction(end, second);
  const sum = { aa: DAMPING, ab: 0, bb: DAMPING, aMiss: 0, bMiss: 0 };
  for (const target of targets) {
    const t = curve.nearestParameter(target);
    const dx = xOn(cubic, t + 0.001) - xOn(cubic, t - 0.001);
    const dy = yOn(cubic, t + 0.001) - yOn(cubic, t - 0.001);
    const length = Math.sqrt(dx * dx + dy * dy) || 1;
    const headingX = dx / length;
    const headingY = dy / length;
    const miss = headingX * (target.y - yOn(cubic, t)) - headingY * (target.x - xOn(cubic, t));
    const a = 3 * t * ((1 - t) * (1 - t)) * (headingX * out.y - headingY * out.x);
    const b = 3 * t * t * (1 - t) * (headingX * back.y - headingY * back.x);
    sum.aa += a * a;
    sum.ab += a * b;
    sum.bb += b * b;
    sum.aMiss += a * miss;
    sum.bMiss += b * miss;
  }
  const change = solve(sum);
  const chord = distance(start, end);
  const lengthen = (anchor: Point, control: Point, way: Point, by: number): Point => {
    const length = Math.max(HANDLE.min * chord, Math.min(HANDLE.max * chord, distance(anchor, control) + by));
    return along(anchor, way, length);
  };
  return [start, lengthen(start, first, out, change.a), lengthen(end, second, back, change.b), end];
}
