import { distance, type Point } from './point';
import type { Ring } from './region';

export type Cubic = readonly [start: Point, first: Point, second: Point, end: Point];

const SAMPLES = 24;
/** Keeps a handle still when moving it would hardly change the curve. */
const DAMPING = 1e-4;
/** As a share of the chord. A shorter handle would put a kink beside its anchor. */
const HANDLE = { min: 0.1, max: 1.2 };

function pointOn([a, b, c, d]: Cubic, t: number): Point {
  const u = 1 - t;
  return {
    x: u * u * (u * a.x + 3 * t * b.x) + t * t * (3 * u * c.x + t * d.x),
    y: u * u * (u * a.y + 3 * t * b.y) + t * t * (3 * u * c.y + t * d.y),
  };
}

export const sampleCubic = (cubic: Cubic): Ring =>
  Array.from({ length: SAMPLES + 1 }, (_, step) => pointOn(cubic, step / SAMPLES));

/** The unit vector from one point toward another. */
export function direction(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

function nearestParameter(cubic: Cubic, samples: Ring, target: Point): number {
  const gaps = samples.map(({ x, y }) => (x - target.x) ** 2 + (y - target.y) ** 2);
  const t = gaps.indexOf(Math.min(...gaps)) / SAMPLES;
  const [here, ahead] = [pointOn(cubic, t), pointOn(cubic, t + 0.01)];
  const [dx, dy] = [ahead.x - here.x, ahead.y - here.y];
  return t + (0.01 * ((target.x - here.x) * dx + (target.y - here.y) * dy)) / (dx * dx + dy * dy || 1);
}

/** One Gauss-Newton step on the two handles' lengths, toward passing through the targets. */
export function tightenCubic(cubic: Cubic, targets: Ring): Cubic {
  const [start, first, second, end] = cubic;
  const [out, back] = [direction(start, first), direction(end, second)];
  const samples = sampleCubic(cubic);
  const sum = { aa: DAMPING, ab: 0, bb: DAMPING, aMiss: 0, bMiss: 0 };
  for (const target of targets) {
    const t = nearestParameter(cubic, samples, target);
    const foot = pointOn(cubic, t);
    const heading = direction(pointOn(cubic, t - 0.001), pointOn(cubic, t + 0.001));
    const miss = heading.x * (target.y - foot.y) - heading.y * (target.x - foot.x);
    const a = 3 * t * (1 - t) ** 2 * (heading.x * out.y - heading.y * out.x);
    const b = 3 * t * t * (1 - t) * (heading.x * back.y - heading.y * back.x);
    sum.aa += a * a;
    sum.ab += a * b;
    sum.bb += b * b;
    sum.aMiss += a * miss;
    sum.bMiss += b * miss;
  }
  const determinant = sum.aa * sum.bb - sum.ab ** 2;
  const chord = distance(start, end);
  const lengthen = (anchor: Point, control: Point, way: Point, by: number): Point => {
    const length = Math.max(HANDLE.min * chord, Math.min(HANDLE.max * chord, distance(anchor, control) + by));
    return { x: anchor.x + way.x * length, y: anchor.y + way.y * length };
  };
  return [
    start,
    lengthen(start, first, out, (sum.aMiss * sum.bb - sum.bMiss * sum.ab) / determinant),
    lengthen(end, second, back, (sum.bMiss * sum.aa - sum.aMiss * sum.ab) / determinant),
    end,
  ];
}
