import { sumOf } from '../collections';
import { simplify } from '../geometry/clipping';
import { distanceToSegment, midpoint, type Point } from '../geometry/point';
import { regionArea, regionContains, type Ring } from '../geometry/region';
import { vertexAt } from '../geometry/vertices';
import { clamp } from '../limits';
import { asStage, mapInSteps, type Work } from '../work';
import type { Area } from './areas';
import { indexAt, OUTSIDE, type Grid } from './grid';
import { squaredDifference, type Shade } from './labImage';
import { ownersAfter } from './merging';
import { minCut, newVertex, tie } from './minCut';
import { mergesDownTo, type PhotoPlan, type Subject } from './plan';
import type { PhotoStudy } from './study';

const ROUNDS = 3;
/** A loop that comes within this share of the picture's side was meant to run off it. */
const EDGE_SHARE = 0.03;
/** How far a loose loop may stand off the subject, as a share of the loop's size. */
const LOOSENESS = 0.1;
/** How far the subject may stick out where a finger cut across it, in units of that looseness. */
const SLIP = 0.45;
const BIN = { lightness: 14, color: 5, hue: 0.25 };
const BINS_PER_AXIS = 40;
/** The cost of a pixel's length of outline, between cells of one color and between very different ones. */
const OUTLINE_COST = { alike: 25, unlike: 2 };
const UNLIKE_CONTRAST = 5;
const RAREST_COLOR = 0.0005;
const COLOR_ODDS = { min: 1 / 40, max: 40 };
/** The deeper inside the loop, the likelier a cell is the subject, whatever its color. */
const DEPTH_ODDS = { slope: 0.8, evenAt: 0.8, mostAt: 4 };
/** A tap adds or drops one of about this many areas. */
const TAP_AREAS = 80;
const SPECK_PIXELS = 40;

/** How far a point is inside the loop, in units of its looseness. Negative for one outside. */
function depthIn({ width, height }: Grid, drawn: Ring): (point: Point) => number {
  const pushed = (value: number, side: number): number =>
    value < EDGE_SHARE * side ? -1 : value > (1 - EDGE_SHARE) * side ? side + 1 : value;
  const [loop = []] = simplify([drawn.map(({ x, y }) => ({ x: pushed(x, width), y: pushed(y, height) }))], 2);
  const isInPicture = ({ x, y }: Point): boolean => x > 0 && y > 0 && x < width && y < height;
  const sides = loop
    .map((start, index) => ({ start, end: vertexAt(loop, index + 1) }))
    .filter(({ start, end }) => isInPicture(midpoint(start, end)));
  const unit = 1 + LOOSENESS * Math.sqrt(Math.abs(regionArea([loop])));
  return point => {
    const nearest = sides.reduce(
      (least, { start, end }) => Math.min(least, distanceToSegment(point, start, end)),
      width,
    );
    return (regionContains([loop], point) ? nearest : -nearest) / unit;
  };
}

/**
 * A shade's bins in three color histograms. Two are fine and half a bin apart, so that a shade near a bin's wall is not
 * alone. The third is of hue only, so that dark leaves outside the loop speak for a bright one inside.
 */
function binsOf({ l, a, b }: Shade): number[] {
  const fine = [0, 1].map(half => {
    const step = (value: number, size: number): number => Math.floor(value / size + (half + BINS_PER_AXIS) / 2);
    return (step(l, BIN.lightness) * BINS_PER_AXIS + step(a, BIN.color)) * BINS_PER_AXIS + step(b, BIN.color);
  });
  const hue = Math.hypot(a, b) < BIN.color ? BINS_PER_AXIS : Math.round(Math.atan2(b, a) / BIN.hue);
  return [...fine, hue].map((bin, histogram) => 3 * bin + histogram);
}

interface Guess {
  readonly cell: Area;
  readonly bins: readonly number[];
  readonly depth: number;
  /** How surely it is the subject, from 0 to 1. */
  share: number;
}

/** Gives the share of the cells that is in a bin, with each cell counted by its weight. */
function colorFrequency(guesses: readonly Guess[], weightOf: (guess: Guess) => number): (bin: number) => number {
  const counts = new Map<number, number>();
  let total = 1;
  for (const guess of guesses) {
    const count = guess.cell.size * weightOf(guess);
    total += count;
    if (count > 0) guess.bins.forEach(bin => counts.set(bin, (counts.get(bin) ?? 0) + count));
  }
  return bin => RAREST_COLOR + (counts.get(bin) ?? 0) / total;
}

/** Drops crumbs that lie apart from the subject, and fills pinholes in it. */
function withoutSpecks(cells: readonly Area[], subject: Subject): Subject {
  const unseen = new Set(cells);
  for (const first of unseen) {
    const patch = new Set([first]);
    for (const cell of patch) {
      unseen.delete(cell);
      cell.borders.forEach((_, neighbor) => subject[neighbor.id] === subject[first.id] && patch.add(neighbor));
    }
    if (sumOf([...patch], ({ size }) => size) < SPECK_PIXELS)
      patch.forEach(({ id }) => (subject[id] = Number(!subject[id])));
  }
  return subject;
}

/**
 * Finds the subject's edge inside a loop drawn loosely round it, in the manner of GrabCut: it learns the colors inside
 * and outside, takes the cheapest outline that parts them along the photo's edges, and learns again from that.
 */
export function* findSubject({ image, cells }: PhotoStudy, loop: Ring): Work<Subject> {
  const depthOf = depthIn(image.grid, loop);
  const guesses = yield* asStage(
    0,
    0.2,
    mapInSteps(cells, (cell): Guess => {
      const depth = depthOf(cell);
      return { cell, bins: binsOf(cell), depth, share: depth < 0 ? 0 : Math.min(1, depth / 2) ** 2 };
    }),
  );
  const inside = guesses.filter(({ depth }) => depth >= -SLIP);
  for (let round = 1; round <= ROUNDS; round++) {
    const inSubject = colorFrequency(inside, ({ share }) => share);
    const inBackground = colorFrequency(guesses, ({ share }) => Number(share < 0.02));
    const [subject, background] = [newVertex(), newVertex()];
    const vertices = new Map(inside.map(({ cell }) => [cell, newVertex()]));
    const vertexOf = (cell: Area): typeof subject => vertices.get(cell) ?? background;
    for (const { cell, bins, depth } of inside) {
      const byColor = sumOf(bins, bin => Math.log(clamp(inSubject(bin) / inBackground(bin), COLOR_ODDS))) / bins.length;
      const leaning =
        cell.size * (byColor + DEPTH_ODDS.slope * (Math.min(depth, DEPTH_ODDS.mostAt) - DEPTH_ODDS.evenAt));
      tie(vertexOf(cell), leaning > 0 ? subject : background, Math.abs(leaning));
      cell.borders.forEach(({ length, contrast }, neighbor) => {
        if (neighbor.id < cell.id && vertices.has(neighbor)) return;
        const unlikeness = ((contrast / length) * Math.sqrt(squaredDifference(cell, neighbor))) / UNLIKE_CONTRAST ** 2;
        tie(vertexOf(cell), vertexOf(neighbor), length * (OUTLINE_COST.unlike + OUTLINE_COST.alike / (1 + unlikeness)));
      });
      yield;
    }
    const isSubject = yield* minCut(subject, background, [...vertices.values()]);
    for (const guess of inside) guess.share = Number(isSubject(vertexOf(guess.cell)));
    yield 0.2 + (0.8 * round) / ROUNDS;
  }
  // Where no edge can be found, the loop itself is the best outline.
  const isFound = inside.some(({ share }) => share > 0);
  return withoutSpecks(
    cells,
    Uint8Array.from(guesses, ({ share, depth }) => (isFound ? share : Number(depth >= 0))),
  );
}

/** Adds the area at a point to the subject, or drops it. `whole` is a plan of all of the photo. */
export function toggleArea(whole: PhotoPlan, subject: Subject, point: Point): Subject {
  const { image, cells, cellLabels } = whole.study;
  const tapped = cellLabels[indexAt(image.grid, point)] ?? OUTSIDE;
  const owners = ownersAfter(mergesDownTo(whole, TAP_AREAS), subject.length);
  const toggled = subject.map((kept, id) => (owners[id] === owners[tapped] ? Number(!subject[tapped]) : kept));
  return withoutSpecks(cells, toggled);
}
