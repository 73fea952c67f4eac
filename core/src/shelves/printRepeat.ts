// Stripes, checks and dots only line up across a join if the tile holds a whole number of them, and lies straight.
import { meanOf } from '../collections';
import { pixelDifference, type Pixels } from '../geometry/pixels';
import type { Work } from '../work';

/** These are shares of the photo's side. */
const SHORTEST_REPEAT = 0.55;
const MOST_DRIFT = 0.05;
/** A repeat with the most drift must match this much better than a straight one, so that irregular prints stay as they are. */
const DRIFT_COST = 0.5;
/** A match counts as close for this share of the way from the best mismatch to the usual one. */
const CLOSE_MATCH = 0.4;
/** A tile is square, so a print whose repeats differ across and down is stretched, by at most this much. */
const MOST_STRETCH = 1.08;
/** Repeats are first tried this many pixels apart. */
const COARSE_STEP = 3;
/** While repeats are compared, only one pixel in this many each way is looked at. */
const SAMPLE_STEP = 11;

type Way = 'across' | 'down';

/** A step after which the print starts again: `length` pixels one way, and `drift` sideways if the cloth lay crooked. */
interface Repeat {
  readonly length: number;
  readonly drift: number;
  readonly mismatch: number;
}

const around = (center: number, reach: number, step = 1): number[] =>
  Array.from(
    { length: 2 * Math.floor(reach / step) + 1 },
    (_, index) => center + step * (Math.floor(reach / step) - index),
  );

const best = <Option extends { readonly mismatch: number }>(options: readonly Option[]): Option =>
  options.reduce((one, other) => (other.mismatch < one.mismatch ? other : one));

/** Checks also match a whole row further over, which would turn them. So of the close matches, the straightest wins. */
function straightestMatch(byDrift: readonly Repeat[]): Repeat {
  const least = best(byDrift).mismatch;
  const usual = meanOf(byDrift, repeat => repeat.mismatch);
  const close = least + CLOSE_MATCH * Math.max(0, usual - least);
  const mismatchAt = (index: number): number => byDrift[index]?.mismatch ?? Infinity;
  return byDrift
    .filter(({ mismatch }, index) => mismatch <= Math.min(close, mismatchAt(index - 1), mismatchAt(index + 1)))
    .reduce((one, other) => (Math.abs(other.drift) < Math.abs(one.drift) ? other : one));
}

function tryRepeat({ data, width: side }: Pixels, overlap: number, way: Way, length: number, drift: number): Repeat {
  const [forward, sideways] = way === 'across' ? [4, 4 * side] : [4 * side, 4];
  const margin = Math.ceil(MOST_DRIFT * side) + COARSE_STEP;
  let sum = 1;
  for (let along = margin, line = 0; along < side - margin; along += SAMPLE_STEP, line++) {
    for (let inward = line % SAMPLE_STEP; inward < overlap; inward += SAMPLE_STEP) {
      const at = along * sideways + inward * forward;
      sum += pixelDifference(data, at, at + length * forward + drift * sideways);
    }
  }
  return { length, drift, mismatch: sum * (1 + (DRIFT_COST * Math.abs(drift)) / margin) };
}

function* findRepeats(photo: Pixels, overlap: number): Work<Record<Way, Repeat>> {
  const side = photo.width;
  const [shortest, longest] = [SHORTEST_REPEAT * side, side * (1 - 1.25 * MOST_DRIFT) - overlap - 2 * COARSE_STEP];
  const drifts = around(0, MOST_DRIFT * side, COARSE_STEP);
  const tried = (way: Way, lengths: number[], among: number[]): Repeat[] =>
    lengths.flatMap(length => among.map(drift => tryRepeat(photo, overlap, way, length, drift)));

  const coarse: Record<Way, Repeat>[] = [];
  for (const length of around(Math.round((shortest + longest) / 2), (longest - shortest) / 2, COARSE_STEP)) {
    coarse.push({
      across: straightestMatch(tried('across', [length], drifts)),
      down: straightestMatch(tried('down', [length], drifts)),
    });
    yield;
  }
  const pairs = coarse.flatMap(({ across }) =>
    coarse
      .filter(({ down }) => Math.max(across.length / down.length, down.length / across.length) <= MOST_STRETCH)
      .map(({ down }) => ({ across, down, mismatch: across.mismatch + down.mismatch })),
  );
  const pair = best(pairs);
  const refined = (way: Way): Repeat =>
    best(tried(way, around(pair[way].length, COARSE_STEP - 1), around(pair[way].drift, COARSE_STEP - 1)));
  return { across: refined('across'), down: refined('down') };
}

/** A square of the photo, straightened and sized so that its last `overlap` rows and columns are most like its first. */
export function* oneRepeat(photo: Pixels, overlap: number): Work<Pixels> {
  const { data, width } = photo;
  const { across, down } = yield* findRepeats(photo, overlap);
  const repeat = Math.round((across.length + down.length) / 2);
  const side = repeat + overlap;
  const square = new Uint8ClampedArray(4 * side * side).fill(255);
  const onPhoto = (fromCenter: number): number => Math.min(width - 2, Math.max(0, fromCenter + (width >> 1)));
  for (let row = 0; row < side; row++) {
    const v = (row - (side >> 1)) / repeat;
    for (let column = 0; column < side; column++) {
      const u = (column - (side >> 1)) / repeat;
      const x = onPhoto(u * across.length + v * down.drift);
      const y = onPhoto(u * across.drift + v * down.length);
      const toRight = x - Math.floor(x);
      const toBelow = y - Math.floor(y);
      const to = 4 * (row * side + column);
      for (let channel = 0, at = 4 * (Math.floor(y) * width + Math.floor(x)); channel < 3; channel++, at++) {
        const upper = (data[at] ?? 0) * (1 - toRight) + (data[at + 4] ?? 0) * toRight;
        const lower = (data[at + 4 * width] ?? 0) * (1 - toRight) + (data[at + 4 * width + 4] ?? 0) * toRight;
        square[to + channel] = upper + (lower - upper) * toBelow;
      }
    }
    yield row / side;
  }
  return { width: side, height: side, data: new Uint8Array(square.buffer) };
}
