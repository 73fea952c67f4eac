import { asStage, type Work } from '../work';
import { blurred } from './blur';
import { eachRow, fillMargin, MARGIN } from './grid';
import { STEPS, type LabImage } from './labImage';

const DIRECTIONS = 24;
const GRAIN_RADIUS = 4;
const PASSES = 2;
/** Pixels that differ by more are not mixed, which saves corners and the glint in an eye. */
const MOST_MIXED_LIGHTNESS = 20 * STEPS;

/** The way that edges and fur run at each pixel, from the structure tensor. */
function* grainDirections({ grid, l }: LabImage): Work<Uint8Array> {
  const { length, stride } = grid;
  // Doubling a gradient's angle makes the two sides of a line agree.
  const [cosines, sines] = [new Int32Array(length), new Int32Array(length)];
  yield* asStage(
    0,
    0.5,
    eachRow(grid, (start, end) => {
      for (let at = start; at < end; at++) {
        const across = (l[at + 1] ?? 0) - (l[at - 1] ?? 0);
        const down = (l[at + stride] ?? 0) - (l[at - stride] ?? 0);
        cosines[at] = across * across - down * down;
        sines[at] = 2 * across * down;
      }
    }),
  );
  const meanCosines = yield* blurred(grid, cosines, GRAIN_RADIUS);
  const meanSines = yield* blurred(grid, sines, GRAIN_RADIUS);
  const directions = new Uint8Array(length);
  const { atan2, PI } = Math;
  yield* asStage(
    0.5,
    1,
    eachRow(grid, (start, end) => {
      for (let at = start; at < end; at++) {
        directions[at] = ((atan2(meanSines[at] ?? 0, meanCosines[at] ?? 0) + PI) / (2 * PI)) * DIRECTIONS + 0.5;
      }
    }),
  );
  return directions;
}

/** For each direction, the offsets of the pixels on a short line through a pixel. */
const lineOffsets = (stride: number): number[][] =>
  Array.from({ length: DIRECTIONS + 1 }, (_, direction) => {
    const angle = (Math.PI * direction) / DIRECTIONS;
    return [1.2, 2.5, MARGIN].flatMap(reach => {
      const offset = (Math.round(reach * Math.sin(angle)) * stride + Math.round(reach * Math.cos(angle))) | 0;
      return [offset, -offset];
    });
  });

function* mixAlong(image: LabImage, directions: Uint8Array): Work<LabImage> {
  const { grid, l, a, b } = image;
  const mixed = { ...image, l: l.slice(), a: a.slice(), b: b.slice() };
  const lines = lineOffsets(grid.stride);
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const line = lines[directions[at] ?? 0] ?? [];
      const own = l[at] ?? 0;
      let sumL = own;
      let sumA = a[at] ?? 0;
      let sumB = b[at] ?? 0;
      let count = 1;
      for (let step = 0; step < line.length; step++) {
        const other = at + (line[step] ?? 0);
        const lightness = l[other] ?? 0;
        if (lightness - own > MOST_MIXED_LIGHTNESS || own - lightness > MOST_MIXED_LIGHTNESS) continue;
        sumL += lightness;
        sumA += a[other] ?? 0;
        sumB += b[other] ?? 0;
        count++;
      }
      mixed.l[at] = sumL / count;
      mixed.a[at] = sumA / count;
      mixed.b[at] = sumB / count;
    }
  });
  for (const channel of [mixed.l, mixed.a, mixed.b]) fillMargin(grid, channel);
  return mixed;
}

/** Blurs along edges and fur but never across them, which turns speckle into long strokes. */
export function* smoothAlongGrain(image: LabImage): Work<LabImage> {
  const share = 1 / (PASSES + 1);
  const directions = yield* asStage(0, share, grainDirections(image));
  let smoothed = image;
  for (let pass = 1; pass <= PASSES; pass++) {
    smoothed = yield* asStage(pass * share, (pass + 1) * share, mixAlong(smoothed, directions));
  }
  return smoothed;
}
