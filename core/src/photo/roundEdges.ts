import { distance, type Point } from '../geometry/point';
import { mapInSteps, withoutProgress, type Work } from '../work';
import { centrality, eachRow, indexAt, MARGIN, type Grid } from './grid';
import { STEPS, type LabImage } from './labImage';
import { unitCircle, type Oval } from './ovals';

export interface RoundEdge extends Oval {
  /** 1 if a clear edge of the photo follows all of it, and about 0 for an oval laid down at random. */
  readonly roundness: number;
}

/** The way that lightness changes at each pixel, as a doubled angle so that both sides of a line agree. */
interface Slopes {
  readonly grid: Grid;
  readonly cosines: Int8Array;
  readonly sines: Int8Array;
}

const UNIT = 100;
const RADII = [5, 6.5, 8, 10, 12.5, 15.5, 19, 23];
/** An edge of this step in lightness counts half. Less will do in the dark, so that an eye shows in black fur. */
const FAINT_EDGE = { inBlack: 2 * STEPS, shareOfLightness: 0.16 };
/** The middle of an eye is darker than this. */
const LIGHTEST_MIDDLE = 55 * STEPS;
const LEAST_ROUNDNESS = 0.22;
const MOST_FITTED = 28;
const MOST_STRETCH = 0.3;
const SMALLEST_RADIUS = 3.5;
const NUDGE_SIZES = [2, 1.4, 1, 0.7];
/** Out of order, so that the first few already lie all round the circle. */
const SCAN_WAYS = unitCircle(16).flatMap((_, step, ways) => ways[(7 * step) % 16] ?? []);
/** In radii. Light comes from above, so a glint is in the upper half of an eye. */
const GLINT_TO_CENTER = [-0.35, 0, 0.35].flatMap(x => [0.1, 0.45].map(y => ({ x, y })));
const FIT_WAYS = unitCircle(28);

function* measureSlopes({ grid, l }: LabImage): Work<Slopes> {
  const { stride, length } = grid;
  const [cosines, sines] = [new Int8Array(length), new Int8Array(length)];
  const { inBlack, shareOfLightness } = FAINT_EDGE;
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const falling = (l[at + stride + 1] ?? 0) - (l[at - stride - 1] ?? 0);
      const rising = (l[at - stride + 1] ?? 0) - (l[at + stride - 1] ?? 0);
      const across = 2 * ((l[at + 1] ?? 0) - (l[at - 1] ?? 0)) + falling + rising;
      const down = 2 * ((l[at + stride] ?? 0) - (l[at - stride] ?? 0)) + falling - rising;
      const faint = (4 * (inBlack + shareOfLightness * (l[at] ?? 0))) | 0;
      const whole = ((across * across + down * down + faint * faint) / UNIT) | 0;
      cosines[at] = (across * across - down * down) / whole;
      sines[at] = (2 * across * down) / whole;
    }
  });
  return { grid, cosines, sines };
}

function* roughCircles({ l }: LabImage, { grid, cosines, sines }: Slopes, radius: number): Work<RoundEdge[]> {
  const offsets = Int32Array.from(
    SCAN_WAYS,
    ({ x, y }) => Math.round(radius * y) * grid.stride + Math.round(radius * x),
  );
  const wayCosines = Int32Array.from(SCAN_WAYS, ({ x, y }) => UNIT * (x * x - y * y));
  const waySines = Int32Array.from(SCAN_WAYS, ({ x, y }) => UNIT * 2 * x * y);
  const [edge, step, ways] = [Math.ceil(radius), Math.max(2, Math.round(radius / 5)), offsets.length];
  const par = LEAST_ROUNDNESS * UNIT * UNIT;
  const circles: RoundEdge[] = [];
  for (let y = edge; y < grid.height - edge; y += step) {
    for (let x = edge, at = indexAt(grid, { x, y }); x < grid.width - edge; x += step, at += step) {
      if ((l[at] ?? 0) > LIGHTEST_MIDDLE) continue;
      let lead = 0;
      // Most places fall so far behind after a few pixels that the rest need not be read.
      for (let way = 0; way < ways && lead > -4 * par; way++) {
        const on = at + (offsets[way] ?? 0);
        lead += (cosines[on] ?? 0) * (wayCosines[way] ?? 0) + (sines[on] ?? 0) * (waySines[way] ?? 0) - par;
      }
      if (lead <= 0) continue;
      const roundness = LEAST_ROUNDNESS + lead / (ways * UNIT * UNIT);
      circles.push({ x: x + 0.5, y: y + 0.5, radius, wide: 0, slant: 0, roundness });
    }
    yield;
  }
  return circles;
}

function roundnessOf({ grid, cosines, sines }: Slopes, { x, y, radius, wide, slant }: Oval): number {
  if (radius < SMALLEST_RADIUS || Math.hypot(wide, slant) > MOST_STRETCH) return 0;
  let sum = 0;
  FIT_WAYS.forEach(({ x: across, y: down }) => {
    const column = (MARGIN + x + radius * ((1 + wide) * across + slant * down)) | 0;
    const row = (MARGIN + y + radius * ((1 - wide) * down + slant * across)) | 0;
    const at = row * grid.stride + column;
    const outX = (1 - wide) * across - slant * down;
    const outY = (1 + wide) * down - slant * across;
    const agreement = (cosines[at] ?? 0) * (outX * outX - outY * outY) + (sines[at] ?? 0) * 2 * outX * outY;
    sum += agreement / (outX * outX + outY * outY);
  });
  return sum / (FIT_WAYS.length * UNIT);
}

/** Moves, sizes and stretches a circle for as long as it then follows the photo's edges better. */
function fitted(slopes: Slopes, circle: Oval): RoundEdge {
  const shift = Math.max(0.6, circle.radius / 12);
  const nudges = Object.entries({ x: shift, y: shift, wide: 0.07, slant: 0.07, radius: shift }) as [
    keyof Oval,
    number,
  ][];
  let best = { ...circle, roundness: roundnessOf(slopes, circle) };
  for (const size of NUDGE_SIZES) {
    for (const [measure, nudge] of nudges) {
      for (const value of [best[measure] + size * nudge, best[measure] - size * nudge]) {
        const tried = { ...best, [measure]: value };
        tried.roundness = roundnessOf(slopes, tried);
        if (tried.roundness > best.roundness) best = tried;
      }
    }
  }
  return best;
}

/** In dark fur an eye's edge is too faint for the scan to rank, but its glint shows where to look. */
function circleAbout(slopes: Slopes, glint: Point): Oval {
  const circles = RADII.slice(0, 5).flatMap(radius =>
    GLINT_TO_CENTER.map(({ x, y }) => {
      const circle = { x: glint.x + radius * x, y: glint.y + radius * y, radius, wide: 0, slant: 0 };
      return { ...circle, roundness: roundnessOf(slopes, circle) };
    }),
  );
  return circles.reduce((best, circle) => (circle.roundness > best.roundness ? circle : best));
}

/** The ovals of an eye's size, with a dark middle, that the photo's edges follow best. */
export function* findRoundEdges(image: LabImage, glints: readonly Point[]): Work<RoundEdge[]> {
  const { grid, l } = image;
  const slopes = yield* withoutProgress(measureSlopes(image));
  const ranked: { circle: Oval; promise: number }[] = [];
  for (const radius of RADII) {
    for (const circle of yield* roughCircles(image, slopes, radius)) {
      const darkness = 3 * LIGHTEST_MIDDLE - (l[indexAt(grid, circle)] ?? 0);
      ranked.push({ circle, promise: circle.roundness * darkness * centrality(grid, circle) });
    }
  }
  const circles: Oval[] = [];
  for (const { circle } of ranked.sort((one, other) => other.promise - one.promise)) {
    const isSame = (other: Oval): boolean =>
      distance(circle, other) + Math.abs(circle.radius - other.radius) <
      1 + 0.4 * Math.min(circle.radius, other.radius);
    if (!circles.some(isSame)) circles.push(circle);
    if (circles.length === MOST_FITTED) break;
  }
  circles.push(...(yield* withoutProgress(mapInSteps(glints, glint => circleAbout(slopes, glint)))));
  return yield* withoutProgress(mapInSteps(circles, circle => fitted(slopes, circle)));
}
