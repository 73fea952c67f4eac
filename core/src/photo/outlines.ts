import { regionArea, type Region, type Ring } from '../geometry/region';
import { vertexAt } from '../geometry/vertices';
import type { Work } from '../work';
import { MARGIN, OUTSIDE, type Grid, type Labels } from './grid';
import { squaredStep, STEPS, type LabImage } from './labImage';
import type { Subject } from './plan';
import { smoothRing, type Knot } from './smoothRing';
import type { Stack } from './stacking';
import type { PhotoStudy } from './study';
import { traceRings, type Side } from './traceRings';

/** How far a piece runs on under those above it, in pixels. It is more than smoothing can take from both edges. */
const UNDERLAP = 7;
/** A covered hole of fewer pixels is not worth cutting. */
const SMALLEST_HOLE = 500;
const SHARP_EDGE = 16 * STEPS;
const LEAST_HOLD = 0.03;
/** A point is left out if the outline has bent by less than this many pixels since the last one. */
const FLATNESS = 0.2;

function thinned(ring: Ring): Ring {
  let from = vertexAt(ring, 0);
  return ring.filter((point, index) => {
    const next = vertexAt(ring, index + 1);
    const dx = next.x - point.x;
    const dy = next.y - point.y;
    const bend = (point.x - from.x) * dy - (point.y - from.y) * dx;
    if (index > 0 && bend * bend <= FLATNESS * FLATNESS * (dx * dx + dy * dy)) return false;
    from = point;
    return true;
  });
}

function knotOf(image: LabImage, { corner, inside, outside }: Side, importance: number): Knot {
  const { stride, width, height } = image.grid;
  const x = (corner % stride) - MARGIN;
  const y = ((corner / stride) | 0) - MARGIN;
  const sharpness = importance && (importance * squaredStep(image, inside, outside)) / (SHARP_EDGE * SHARP_EDGE);
  return {
    x,
    y,
    hold: Math.min(1, LEAST_HOLD + sharpness),
    isFixed: x === 0 || y === 0 || x === width || y === height,
  };
}

/** The motif's own edge, by pixel corner. It is smoothed once, so that it runs on unbroken from piece to piece. */
function* smoothSilhouette(image: LabImage, { pieces, levels }: Stack): Work<Map<number, Knot>> {
  const { grid } = image;
  const marks = levels.map(level => (level === OUTSIDE ? 0 : 1));
  const tops = pieces.flatMap(({ rim }) => rim.filter(at => !marks[at - grid.stride]));
  const knots = new Map<number, Knot>();
  for (const sides of traceRings(grid, marks, 1, tops)) {
    const smooth = yield* smoothRing(sides.map(side => knotOf(image, side, 1)));
    sides.forEach(({ corner }, index) => {
      const { x, y } = vertexAt(smooth, index);
      knots.set(corner, { x, y, hold: 1, isFixed: true });
    });
  }
  return knots;
}

/**
 * Gives a function that is called for each piece, back to front. It marks the piece's pixels and those where it runs on
 * under higher pieces, and returns its rim with that underlap. The underlap keeps off pixels that are nearer to a lower
 * piece, where it could peep out.
 */
function underlapper(
  { stride, length }: Grid,
  levels: Labels,
  marks: Int32Array,
): (level: number, rim: readonly number[]) => number[] {
  const nearestPiece = new Uint8Array(length).fill(UNDERLAP + 1);
  const steps = [1, -1, stride, -stride];
  return (level, rim) => {
    const reached = [...rim];
    rim.forEach(first => {
      if (levels[first - 1] !== level) for (let at = first; levels[at] === level; at++) marks[at] = level;
    });
    for (let depth = 1, next = 0; depth <= UNDERLAP; depth++) {
      for (const end = reached.length; next < end; next++) {
        const from = reached[next] ?? 0;
        for (let way = 0; way < 4; way++) {
          const at = from + (steps[way] ?? 0);
          if ((levels[at] ?? 0) <= level || (nearestPiece[at] ?? 0) <= depth) continue;
          nearestPiece[at] = depth;
          marks[at] = level;
          reached.push(at);
        }
      }
    }
    return reached;
  };
}

/**
 * Each piece's whole outline, in pixels. As in cloth, every edge that shows belongs to the upper piece alone, and the
 * lower one runs on beneath it. So each outline can be smoothed by itself without opening a gap.
 */
export function* pieceOutlines(image: LabImage, stack: Stack, importanceAt: (at: number) => number): Work<Region[]> {
  const { pieces, levels } = stack;
  const silhouette = yield* smoothSilhouette(image, stack);
  const marks = new Int32Array(levels.length).fill(OUTSIDE);
  const withUnderlap = underlapper(image.grid, levels, marks);
  const regions: Region[] = [];
  for (const [level, { rim }] of pieces.entries()) {
    const rings: Ring[] = [];
    for (const sides of traceRings(image.grid, marks, level, withUnderlap(level, rim))) {
      const knots = sides.map(
        side =>
          silhouette.get(side.corner) ??
          knotOf(image, side, levels[side.inside] === level ? importanceAt(side.inside) : 0),
      );
      const area = regionArea([knots]);
      if (area < 0 && -area < SMALLEST_HOLE && sides.every(({ outside }) => (levels[outside] ?? 0) > level)) continue;
      rings.push(thinned(yield* smoothRing(knots)));
    }
    regions.push(rings);
    yield level / pieces.length;
  }
  return regions;
}

/** The edge of the subject, in pixels, to show over the photo. */
export function* subjectOutline({ image, cellLabels }: PhotoStudy, subject: Subject): Work<Region> {
  const marks = cellLabels.map(cell => subject[cell] ?? 0);
  const tops: number[] = [];
  yield;
  marks.forEach((mark, at) => mark && !marks[at - image.grid.stride] && tops.push(at));
  const rings: Ring[] = [];
  for (const sides of traceRings(image.grid, marks, 1, tops)) {
    rings.push(thinned(yield* smoothRing(sides.map(side => knotOf(image, side, 1)))));
  }
  return rings;
}
