import type { Work } from '../work';
import { blurred } from './blur';
import { eachRow, fillMargin } from './grid';
import { STEPS, type LabImage } from './labImage';

const SURROUND_RADIUS = 12;
/** Darks are deepened more than lights are lifted, since eyes, nostrils and folds are dark and a halo is light. */
const GAIN = { dark: 0.7, light: 0.2 };
const MOST_CHANGE = 12 * STEPS;
const STRONG_EDGE = 14 * STEPS;
const FOCUS_RADIUS = 6;
export const FULL_FOCUS = 100;

/** Raises local contrast. A piece takes the mean color of its pixels, which would otherwise flatten the picture. */
export function* withClarity(image: LabImage): Work<LabImage> {
  const { grid } = image;
  const surround = yield* blurred(grid, yield* blurred(grid, image.l, SURROUND_RADIUS), SURROUND_RADIUS);
  const l = new Int32Array(grid.length);
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const own = image.l[at] ?? 0;
      const rise = own - (surround[at] ?? 0);
      const change =
        rise > 0
          ? GAIN.light * (rise < MOST_CHANGE ? rise : MOST_CHANGE)
          : GAIN.dark * (-rise < MOST_CHANGE ? rise : -MOST_CHANGE);
      l[at] = own + change;
    }
  });
  fillMargin(grid, l);
  return { ...image, l, plainL: image.l };
}

/** How sharp the photo is round each pixel, up to FULL_FOCUS for its sharpest third. A blurred background scores low. */
export function* measureFocus({ grid, l }: LabImage): Work<Int32Array> {
  const { stride } = grid;
  const fine = new Int32Array(grid.length);
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const bump =
        4 * (l[at] ?? 0) - (l[at - 1] ?? 0) - (l[at + 1] ?? 0) - (l[at - stride] ?? 0) - (l[at + stride] ?? 0);
      fine[at] = bump < 0 ? -bump : bump;
    }
  });
  const focus = yield* blurred(grid, fine, FOCUS_RADIUS);
  const samples = Int32Array.from(
    { length: 900 },
    (_, index) => focus[Math.floor((index / 900) * grid.length)] ?? 0,
  ).sort();
  const sharp = 1 + (samples[600] ?? 0);
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const own = 1 + (focus[at] ?? 0);
      focus[at] = own < sharp ? (FULL_FOCUS * own) / sharp : FULL_FOCUS;
    }
  });
  return focus;
}

/** Gives each pixel halfway up a strong edge the color of the nearer side, or it would become a thin piece of its own. */
export function* withoutFringes(image: LabImage): Work<LabImage> {
  const { grid, l, a, b } = image;
  const { stride } = grid;
  const crisp = { ...image, l: l.slice(), a: a.slice(), b: b.slice() };
  yield* eachRow(grid, (start, end) => {
    for (let at = start; at < end; at++) {
      const across = (l[at + 1] ?? 0) - (l[at - 1] ?? 0);
      const down = (l[at + stride] ?? 0) - (l[at - stride] ?? 0);
      if (across * across + down * down < STRONG_EDGE * STRONG_EDGE) continue;
      const step = across * across > down * down ? 1 : stride;
      const before = (l[at] ?? 0) - (l[at - step] ?? 0);
      const after = (l[at + step] ?? 0) - (l[at] ?? 0);
      if (before * after <= 0) continue;
      const nearer = before * before < after * after ? at - step : at + step;
      crisp.l[at] = l[nearer] ?? 0;
      crisp.a[at] = a[nearer] ?? 0;
      crisp.b[at] = b[nearer] ?? 0;
    }
  });
  return crisp;
}
