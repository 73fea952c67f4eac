import { createTangent, fitCubic } from 'fit-curve';
import { simplify } from './clipping';
import { distance, distanceToSegment, type Point } from './point';
import type { Region, Ring } from './region';

type Pair = [number, number];

/** A line has no controls. */
interface Segment {
  readonly controls?: readonly [Point, Point];
  readonly end: Point;
}

const SHARP_TURN = (50 * Math.PI) / 180;
const LONE_TURN = (15 * Math.PI) / 180;
const CURVE_SAMPLES = 24;
/** A handle this long keeps its direction with one decimal fewer. */
const LONG_HANDLE_IN = 0.3;

const toPair = ({ x, y }: Point): Pair => [x, y];
const toPoint = ([x, y]: Pair): Point => ({ x, y });

/** Indexes wrap around, both ways. */
export function vertexAt(ring: Ring, index: number): Point {
  const point = ring[((index % ring.length) + ring.length) % ring.length];
  if (!point) throw new RangeError('A ring needs at least one point');
  return point;
}

/** How far the outline turns at a vertex, in radians clockwise. */
export function turnAt(ring: Ring, index: number): number {
  const [a, b, c] = [vertexAt(ring, index - 1), vertexAt(ring, index), vertexAt(ring, index + 1)];
  const cross = (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
  return Math.atan2(cross, (b.x - a.x) * (c.x - b.x) + (b.y - a.y) * (c.y - b.y));
}

/** A corner turns sharply, or far more than its neighbours, or between edges too long to be chords of one curve. */
function isCorner(ring: Ring, index: number, tolerance: number): boolean {
  const turn = Math.abs(turnAt(ring, index));
  const beside = Math.max(Math.abs(turnAt(ring, index - 1)), Math.abs(turnAt(ring, index + 1)));
  const point = vertexAt(ring, index);
  const edge = Math.min(distance(point, vertexAt(ring, index - 1)), distance(point, vertexAt(ring, index + 1)));
  return turn > SHARP_TURN || (turn > LONE_TURN && turn > 3 * beside) || turn * edge > 5 * tolerance;
}

/** Both lines run the same way, so the nearest edge only moves forward. */
function staysNear(points: Ring, line: Ring, tolerance: number): boolean {
  let edge = 0;
  return points.every(point => {
    while (distanceToSegment(point, vertexAt(line, edge), vertexAt(line, edge + 1)) > tolerance) {
      if (++edge > line.length - 2) return false;
    }
    return true;
  });
}

function sampleCubic(a: Point, b: Point, c: Point, d: Point): Ring {
  return Array.from({ length: CURVE_SAMPLES + 1 }, (_, step) => {
    const t = step / CURVE_SAMPLES;
    const u = 1 - t;
    return {
      x: u * u * (u * a.x + 3 * t * b.x) + t * t * (3 * u * c.x + t * d.x),
      y: u * u * (u * a.y + 3 * t * b.y) + t * t * (3 * u * c.y + t * d.y),
    };
  });
}

class RingFitter {
  private readonly ring: Ring;
  private readonly tolerance: number;
  private readonly corners: Set<number>;

  constructor(ring: Ring, tolerance: number) {
    this.ring = ring;
    this.tolerance = tolerance;
    this.corners = new Set([...ring.keys()].filter(index => isCorner(ring, index, tolerance)));
  }

  /** The last segment ends where the first starts. */
  segments(): Segment[] {
    const [first = 0, ...others] = this.corners;
    const segments: Segment[] = [];
    let from = first;
    for (const stop of [...others, first + this.ring.length]) {
      while (from < stop) {
        const { to, segment } = this.longestSegment(from, Math.min(stop, from + this.ring.length - 1));
        segments.push(segment);
        from = to;
      }
    }
    return segments;
  }

  private longestSegment(from: number, limit: number): { to: number; segment: Segment } {
    let best: { to: number; segment: Segment } = { to: from + 1, segment: { end: vertexAt(this.ring, from + 1) } };
    let tooFar = limit + 1;
    for (let to = limit; to > best.to; to = (best.to + tooFar) >> 1) {
      const segment = this.fitSpan(from, to);
      if (segment) best = { to, segment };
      else tooFar = to;
    }
    return best;
  }

  /** Both sides of a smooth vertex share one tangent, so joins have no kink at any scale. */
  private tangent(index: number, step: 1 | -1): Pair {
    const behind = this.corners.has(index % this.ring.length) ? index : index - step;
    return createTangent(toPair(vertexAt(this.ring, index + step)), toPair(vertexAt(this.ring, behind)));
  }

  private fitSpan(from: number, to: number): Segment | undefined {
    const span = Array.from({ length: to - from + 1 }, (_, index) => vertexAt(this.ring, from + index));
    const [start, end] = [vertexAt(span, 0), vertexAt(span, -1)];
    if (staysNear(span, [start, end], this.tolerance / 3)) return { end };
    // fit-curve overstates its error and would split too often, so ask it for one curve and measure that here.
    const [curve] = fitCubic(span.map(toPair), this.tangent(from, 1), this.tangent(to, -1), Infinity);
    if (!curve) return undefined;
    const controls = [toPoint(curve[1]), toPoint(curve[2])] as const;
    const samples = sampleCubic(start, ...controls, end);
    // The full tolerance would make an eye lumpy.
    const allowed = Math.max(this.tolerance / 3, Math.min(this.tolerance, distance(start, end) / 70));
    return staysNear(span, samples, allowed) && staysNear(samples, span, allowed) ? { controls, end } : undefined;
  }
}

const formatPoint = ({ x, y }: Point, decimals = 3): string =>
  `${Number(x.toFixed(decimals))} ${Number(y.toFixed(decimals))}`;

const formatControl = (control: Point, anchor: Point): string =>
  formatPoint(control, distance(control, anchor) > LONG_HANDLE_IN ? 2 : 3);

function formatRing(segments: readonly Segment[]): string {
  const ends = segments.map(({ end }) => end);
  const commands = segments.map(({ controls, end }, index) => {
    if (!controls) return index === segments.length - 1 ? '' : `L${formatPoint(end)}`;
    const start = vertexAt(ends, index - 1);
    return `C${formatControl(controls[0], start)} ${formatControl(controls[1], end)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(vertexAt(ends, -1))}${commands.join('')}Z`;
}

/**
 * A region in inches as absolute M/L/C/Z: corners and straight edges are kept, and the rest becomes smooth curves.
 * Rings keep their winding. Rounding the numbers adds up to 0.005 in to the tolerance.
 */
export function fitPathData(region: Region, toleranceIn: number): string {
  return simplify(region, toleranceIn / 40)
    .filter(ring => ring.length > 2)
    .map(ring => formatRing(new RingFitter(ring, toleranceIn).segments()))
    .join('');
}
