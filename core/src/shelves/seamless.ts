// A picture repeats without a seam if its far end is laid over its start, and the two are cut along the line where they
// look most alike. This is the minimum error boundary cut of Efros and Freeman's "Image Quilting" (2001).
import { pixelDifference, type Pixels } from '../geometry/pixels';
import type { Work } from '../work';
import { oneRepeat } from './printRepeat';

/** As a share of the photo's side. */
const OVERLAP = 0.125;
/** Each side of the cut fades into the other over this share of the overlap. */
const FEATHER = 0.08;
/** A difference of up to this many levels is a change of shade, which would show as a line if it were cut. */
const SHADE_LEVELS = 14;

/** For each row, where in the overlap to cut. The line ends where it starts, so that it repeats too. */
function* cutLine({ data, width, height }: Pixels, repeat: number, overlap: number): Work<number[]> {
  const margin = Math.ceil(FEATHER * overlap);
  const middle = overlap >> 1;
  // For each point, the least mismatch of any line from the top to it.
  const rows: Float64Array[] = [];
  let above = new Float64Array(overlap).fill(Infinity).fill(0, middle, middle + 1);
  for (let y = 0; y < height; y++) {
    const row = new Float64Array(overlap).fill(Infinity);
    for (let x = margin; x < overlap - margin; x++) {
      const at = 4 * (y * width + x);
      row[x] =
        pixelDifference(data, at, at + 4 * repeat) + Math.min(above[x - 1] ?? 0, above[x] ?? 0, above[x + 1] ?? 0);
    }
    rows.push((above = row));
    yield;
  }
  let cut = middle;
  const cheaper = (row: Float64Array) => (a: number, b: number) => ((row[b] ?? 0) < (row[a] ?? 0) ? b : a);
  const upward = rows.reverse().map(row => (cut = [cut, cut - 1, cut + 1].reduce(cheaper(row))));
  return upward.reverse();
}

/** Blends the columns from `repeat` onward into the first ones. Whatever difference in shade is left fades gradually. */
function* withEndsJoined(picture: Pixels, repeat: number, overlap: number): Work<Pixels> {
  const { data, width, height } = picture;
  const cuts = yield* cutLine(picture, repeat, overlap);
  const joined = new Uint8ClampedArray(data);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < overlap; x++) {
      const startShare = Math.min(1, Math.max(0, 0.5 + (x - (cuts[y] ?? 0)) / (2 * FEATHER * overlap)));
      for (let channel = 0, at = 4 * (y * width + x); channel < 3; channel++, at++) {
        const end = data[at + 4 * repeat] ?? 0;
        const change = (data[at] ?? 0) - end;
        const shade = Math.min(SHADE_LEVELS, Math.max(-SHADE_LEVELS, change));
        joined[at] = end + (change - shade) * startShare + (shade * x) / overlap;
      }
    }
    yield;
  }
  return { width, height, data: new Uint8Array(joined.buffer) };
}

/** The first `count` columns, as rows. */
function* columnsAsRows({ data, width, height }: Pixels, count: number): Work<Pixels> {
  const [from, to] = [new Uint32Array(data.buffer), new Uint32Array(count * height)];
  for (let x = 0; x < count; x++) {
    for (let y = 0; y < height; y++) to[x * height + y] = from[y * width + x] ?? 0;
    yield;
  }
  return { width: height, height: count, data: new Uint8Array(to.buffer) };
}

/** A smaller square of a square photo, which repeats both ways with no seam. */
export function* seamless(photo: Pixels): Work<Pixels> {
  const overlap = Math.round(OVERLAP * photo.width);
  const square = yield* oneRepeat(photo, overlap);
  const repeat = square.width - overlap;
  // Swapping rows and columns lets the same steps join top to bottom, and then puts the picture back as it was.
  const swapped = yield* columnsAsRows(yield* withEndsJoined(square, repeat, overlap), repeat);
  return yield* columnsAsRows(yield* withEndsJoined(swapped, repeat, overlap), repeat);
}
