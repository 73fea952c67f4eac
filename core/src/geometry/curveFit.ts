import { simplify, simplifyLine } from './clipping';
import { direction, doublesBack, roughCubic, SampledCubic, straightCubic, tightenCubic } from './cubic';
import { distance, distanceToSegment, ORIGIN, type Point } from './point';
import type { Region, Ring } from './region';
import { turnAt, vertexAt } from './vertices';

/** A line has no controls. */
interface Segment {
  readonly controls?: readonly [Point, Point];
  readonly end: Point;
  readonly endsAtCorner?: boolean;
}

const SHARP_TURN = (50 * Math.PI) / 180;
const LONE_TURN = (15 * Math.PI) / 180;
const MOST_TURN = (200 * Math.PI) / 180;
/** An edge is a straight side, not part of a curve, if it makes up this share of its own and the next edge's length. */
const STRAIGHT_SHARE = 0.85;
const TARGETS_PER_CURVE = 10;
const TIGHTENING_STEPS = 3;
/** A curve that misses by this many times the tolerance is not worth refining. */
const HOPELESS = 2.5;
/** A handle this long keeps its direction well enough with one decimal fewer. */
const LONG_HANDLE_IN = { smooth: 0.25, corner: 0.08 };

/** Both lines run the same way, so the nearest edge only moves forward. */
function staysNear(points: Ring, line: Ring, tolerance: number): boolean {
  let edge = 1;
  let start = vertexAt(line, 0);
  let end = vertexAt(line, 1);
  for (const point of points) {
    while (distanceToSegment(point, start, end) > tolerance) {
      if (++edge >= line.length) return false;
      start = end;
      end = vertexAt(line, edge);
    }
  }
  return true;
}

/** About `count` of a span's points, evenly spread, with both ends. */
function thinOut(span: Ring, count: number): Ring {
  const lengthBefore = (index: number): number => distance(vertexAt(span, index - 1), vertexAt(span, index));
  let length = 0;
  for (let index = 1; index < span.length; index++) length += lengthBefore(index);
  const spacing = length / count;
  const kept = [vertexAt(span, 0)];
  for (let index = 1, gap = lengthBefore(1); index < span.length - 1; index++) {
    const next = lengthBefore(index + 1);
    if (gap + next / 2 >= spacing) {
      kept.push(vertexAt(span, index));
      gap = 0;
    }
    gap += next;
  }
  kept.push(vertexAt(span, -1));
  return kept;
}

class RingFitter {
  private readonly ring: Ring;
  private readonly twiceAround: Ring;
  private readonly tolerance: number;
  /** How far the ring turns at each vertex. */
  private readonly turns: readonly number[];
  private readonly corners: readonly boolean[];
  private readonly trial = new SampledCubic(straightCubic(ORIGIN, ORIGIN));

  constructor(ring: Ring, tolerance: number, ends: readonly number[] = []) {
    this.ring = ring;
    this.twiceAround = ring.concat(ring);
    this.tolerance = tolerance;
    this.turns = ring.map((_, index) => turnAt(ring, index));
    this.corners = ring.map((_, index) => ends.includes(index) || this.isCorner(index));
  }

  /** The last segment ends where the first starts. */
  segments(): Segment[] {
    const [first = 0, ...others] = [...this.ring.keys()].filter(
      index => this.hasCornerAt(index) || this.isStraightSide(index - 1) || this.isStraightSide(index),
    );
    const segments: Segment[] = [];
    let from = first;
    for (const stop of [...others, first + this.ring.length]) {
      while (from < stop) {
        const { to, segment } = this.longestSegment(from, this.reach(from, stop));
        segments.push({ ...segment, endsAtCorner: this.hasCornerAt(to) });
        from = to;
      }
    }
    return segments;
  }

  private turnAt(index: number): number {
    return this.turns.at(index % this.ring.length) ?? 0;
  }

  private lengthAfter(index: number): number {
    return distance(vertexAt(this.ring, index), vertexAt(this.ring, index + 1));
  }

  /** A corner turns sharply, or far more than its neighbours, or between edges too long to be chords of one curve. */
  private isCorner(index: number): boolean {
    const turn = Math.abs(this.turnAt(index));
    const beside = Math.max(Math.abs(this.turnAt(index - 1)), Math.abs(this.turnAt(index + 1)));
    const edge = Math.min(this.lengthAfter(index - 1), this.lengthAfter(index));
    return turn > SHARP_TURN || (turn > LONE_TURN && turn > 3 * beside) || turn * edge > 5 * this.tolerance;
  }

  /** Whether the edge after a vertex is far too long to be a chord of the curves that it joins. */
  private isStraightSide(index: number): boolean {
    const length = this.lengthAfter(index);
    if (length <= 50 * this.tolerance) return false;
    return length / (length + Math.min(this.lengthAfter(index - 1), this.lengthAfter(index + 1))) >= STRAIGHT_SHARE;
  }

  /** The farthest vertex that is worth trying for one curve. */
  private reach(from: number, stop: number): number {
    let to = from + 1;
    for (let turned = 0; to < stop && Math.abs(turned) < MOST_TURN; to++) turned += this.turnAt(to);
    return Math.min(to, from + this.ring.length - 1);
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
  private tangent(index: number, step: 1 | -1): Point {
    const at = (steps: number): Point => vertexAt(this.ring, index + steps * step);
    if (!this.hasCornerAt(index)) return direction(at(-1), at(1));
    // A curve leaves a corner a little outside its first chord.
    const share = distance(at(0), at(1)) / (distance(at(0), at(1)) + distance(at(1), at(2)));
    const isCurved = !this.hasCornerAt(index + step) && share < STRAIGHT_SHARE;
    const outward = isCurved ? -step * share * this.turnAt(index + step) : 0;
    const angle = Math.atan2(at(1).y - at(0).y, at(1).x - at(0).x) + outward;
    return { x: Math.cos(angle), y: Math.sin(angle) };
  }

  private hasCornerAt(index: number): boolean {
    return this.corners[index % this.ring.length] === true;
  }

  private fitSpan(from: number, to: number): Segment | undefined {
    const span = this.twiceAround.slice(from, to + 1);
    const start = vertexAt(span, 0);
    const end = vertexAt(span, -1);
    if (staysNear(span, [start, end], Math.min(this.tolerance / 3, distance(start, end) / 60))) return { end };
    const targets = thinOut(span, TARGETS_PER_CURVE);
    // The full tolerance would make an eye lumpy.
    const allowed = Math.max(this.tolerance / 4, Math.min(this.tolerance, distance(start, end) / 60));
    const { trial } = this;
    trial.become(roughCubic(thinOut(targets, 3), this.tangent(from, 1), this.tangent(to, -1)));
    for (let step = 0; step < TIGHTENING_STEPS; step++) {
      trial.become(tightenCubic(trial, targets));
      const { cubic, points: samples } = trial;
      if (!staysNear(targets, samples, HOPELESS * allowed)) break;
      // A loop can be smaller than the tolerance, so staying near is not enough.
      if (staysNear(span, samples, allowed) && staysNear(samples, span, allowed) && !doublesBack(cubic)) {
        return { controls: [cubic[1], cubic[2]], end };
      }
    }
    return undefined;
  }
}

const formatPoint = ({ x, y }: Point, decimals = 3): string =>
  `${Number(x.toFixed(decimals))} ${Number(y.toFixed(decimals))}`;

const formatControl = (control: Point, { end, endsAtCorner }: Segment): string =>
  formatPoint(control, distance(control, end) > LONG_HANDLE_IN[endsAtCorner ? 'corner' : 'smooth'] ? 2 : 3);

function formatRing(segments: readonly Segment[]): string {
  const last = segments[segments.length - 1];
  if (!last) return '';
  const commands = segments.map((segment, index) => {
    const { controls, end } = segment;
    if (!controls) return segment === last ? '' : `L${formatPoint(end)}`;
    const before = segments[index - 1] ?? last;
    return `C${formatControl(controls[0], before)} ${formatControl(controls[1], segment)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(last.end)}${commands.join('')}Z`.replace(/ -/g, '-');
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

/** Like `fitPathData`, for an open line: the L and C commands that lead on from its first point. */
export function fitLineData(points: readonly Point[], toleranceIn: number): string {
  const line = simplifyLine(points, toleranceIn / 40);
  const segments = new RingFitter(line, toleranceIn, [0, line.length - 1]).segments();
  return segments
    .slice(0, -1)
    .map(
      ({ controls, end }) =>
        (controls ? 'C' : 'L') + [...(controls ?? []), end].map(point => formatPoint(point, 4)).join(' '),
    )
    .join('');
}
