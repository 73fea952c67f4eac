import { boxCenter, boxOfPoints } from '../geometry/box';
import type { Point } from '../geometry/point';
import { regionArea, type Ring } from '../geometry/region';
import type { Work } from '../work';

/** A point of a traced outline. */
export interface Knot extends Point {
  /** How firmly the photo holds the outline here, from near 0 in soft shading to 1 on a sharp edge. */
  readonly hold: number;
  /** It is on the motif's own edge, which is already smooth. */
  readonly isFixed: boolean;
}

/** A point that moves more pixels is held more firmly, so that no outline draws back past the underlap beneath it. */
const MOST_SHIFT = 2.6;
const ATTEMPTS = 3;
/** On a sharp edge, wobbles of about this many pixels are evened out. */
const SMOOTHING_LENGTH = 3;
const MOST_SMOOTHED_SHARE = 1 / 13;
const CORNER_REACH = 7;
const CORNER_TURN = (64 * Math.PI) / 180;
const SMALL_RING = 60;
const MOST_GROWTH = 1.3;
const FIXED_HOLD = 1e7;

const around = <Item>(ring: readonly Item[], index: number): Item =>
  ring[(index + 8 * ring.length) % ring.length] as Item;

/** A corner turns more than anywhere near it, and far more than a circle of the ring's size would. */
function findCorners(knots: readonly Knot[]): boolean[] {
  const least = CORNER_TURN + (2 * Math.PI * CORNER_REACH) / knots.length;
  const turns = knots.map(({ x, y }, index) => {
    const before = knots[index - CORNER_REACH] ?? around(knots, index - CORNER_REACH);
    const after = knots[index + CORNER_REACH] ?? around(knots, index + CORNER_REACH);
    const cross = (x - before.x) * (after.y - y) - (y - before.y) * (after.x - x);
    return Math.abs(Math.atan2(cross, (x - before.x) * (after.x - x) + (y - before.y) * (after.y - y)));
  });
  return turns.map((turn, index) => {
    if (turn < least) return false;
    for (let step = 1; step <= CORNER_REACH; step++) {
      if (around(turns, index - step) >= turn || around(turns, index + step) > turn) return false;
    }
    return true;
  });
}

/**
 * The line that stays nearest to the points, by their holds, while bending least, by its stiffness at each. This is
 * Whittaker smoothing: five diagonals of equations, solved by Cholesky's method in one sweep each way.
 */
function stiffLine(points: readonly Point[], holds: readonly number[], stiffness: readonly number[]): Point[] {
  const count = points.length;
  const none = { pivot: 1, near: 0, far: 0, x: 0, y: 0 };
  let last = none;
  let older = none;
  let before = 0;
  let here = 0;
  const rows = points.map(({ x, y }, index) => {
    const hold = holds[index] ?? 0;
    const after = index + 2 < count ? (stiffness[index + 1] ?? 0) : 0;
    const pivot =
      hold + before + 4 * here + after - last.near * last.near * last.pivot - older.far * older.far * older.pivot;
    const row = {
      pivot,
      near: (-2 * (here + after) - last.near * last.far * last.pivot) / pivot,
      far: after / pivot,
      x: hold * x - last.near * last.x - older.far * older.x,
      y: hold * y - last.near * last.y - older.far * older.y,
    };
    older = last;
    last = row;
    before = here;
    here = after;
    return row;
  });
  let next: Point = { x: 0, y: 0 };
  let beyond = next;
  const line = rows.reverse().map(({ pivot, near, far, x, y }) => {
    const point = { x: x / pivot - near * next.x - far * beyond.x, y: y / pivot - near * next.y - far * beyond.y };
    beyond = next;
    next = point;
    return point;
  });
  return line.reverse();
}

/** Smoothing shrinks a small ring, such as a pupil, enough to notice. */
function withAreaOf(knots: readonly Knot[], smooth: Ring): Ring {
  if (knots.length > SMALL_RING || knots.some(({ isFixed }) => isFixed)) return smooth;
  const growth = Math.min(MOST_GROWTH, Math.sqrt(Math.abs(regionArea([knots]) / regionArea([smooth]))));
  const center = boxCenter(boxOfPoints(smooth));
  return smooth.map(({ x, y }) => ({ x: center.x + growth * (x - center.x), y: center.y + growth * (y - center.y) }));
}

/** Turns a staircase of pixel corners into long curves that meet at true corners, point for point. */
export function* smoothRing(knots: readonly Knot[]): Work<Ring> {
  yield;
  const corners = findCorners(knots);
  yield;
  // A small ring would shrink away under the stiffness that suits a large one.
  const softest = (SMOOTHING_LENGTH / (knots.length * MOST_SMOOTHED_SHARE)) ** 4;
  // The line runs on past both ends of the ring, so that they meet smoothly.
  const overrun = Math.min(knots.length >> 1, 32);
  const indexes = Array.from({ length: knots.length + 2 * overrun }, (_, index) => index - overrun);
  const line = indexes.map(index => around(knots, index));
  const holds = line.map(({ hold, isFixed }) => (isFixed ? FIXED_HOLD : hold > softest ? hold : softest));
  const stiff = SMOOTHING_LENGTH ** 4;
  const stiffness = line.map(({ isFixed }, index) => (isFixed || around(corners, index - overrun) ? 0 : stiff));
  for (let attempt = 1; ; attempt++) {
    const smooth = stiffLine(line, holds, stiffness);
    let strays = false;
    smooth.forEach((point, index) => {
      const { x, y } = line[index] ?? point;
      const excess = ((point.x - x) * (point.x - x) + (point.y - y) * (point.y - y)) / (MOST_SHIFT * MOST_SHIFT);
      if (excess <= 1) return;
      holds[index] = (holds[index] ?? 0) * 3 * excess;
      strays = true;
    });
    if (!strays || attempt === ATTEMPTS) return withAreaOf(knots, smooth.slice(overrun, overrun + knots.length));
    yield;
  }
}
