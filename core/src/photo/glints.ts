import { distance, type Point } from '../geometry/point';
import type { Work } from '../work';
import { centrality, eachRow, ringOffsets, type Spot } from './grid';
import { STEPS, type LabImage } from './labImage';

const LEAST_RISE = 12 * STEPS;
/** A glint lies on a pupil or an iris, which are darker than this. */
const LIGHTEST_SURROUND = 42 * STEPS;
/** In pixels, so that an eye gets only one. */
const LEAST_APART = 26;
/** Beyond one for each feature. These outlast the merging only where the quilter brushes. */
const SPARE_GLINTS = 4;

interface Glint extends Point {
  readonly at: number;
  /** How much lighter it is than all round it. */
  readonly rise: number;
  readonly score: number;
}

function* findGlints({ grid, l }: LabImage): Work<Glint[]> {
  const ring = ringOffsets(grid.stride, 3);
  const glints: Glint[] = [];
  yield* eachRow(grid, (start, end, y) => {
    for (let at = start; at < end; at++) {
      const own = l[at] ?? 0;
      if (own - (l[at + 3] ?? 0) < LEAST_RISE || own - (l[at - 3] ?? 0) < LEAST_RISE) continue;
      const around = ring.map(offset => l[at + offset] ?? 0);
      const rise = own - Math.max(...around);
      const surround = around.reduce((sum, lightness) => sum + lightness) / ring.length;
      if (rise < LEAST_RISE || surround > LIGHTEST_SURROUND) continue;
      const x = at - start;
      glints.push({ x, y, at, rise, score: (rise + LIGHTEST_SURROUND - surround) * centrality(grid, { x, y }) });
    }
  });
  return glints.sort((one, other) => other.score - one.score);
}

/** An eye's glint is often a pixel or two. Where `sharp` has one, this paints it in `image`, bright and big enough to cut. */
export function* enlargeGlints(sharp: LabImage, image: LabImage, features: readonly Spot[]): Work<void> {
  const found = yield* findGlints(sharp);
  const inFeatures = features.flatMap(spot => found.find(glint => distance(glint, spot) <= spot.radius / 2) ?? []);
  // A fainter gleam below an eye is a wet lip, which a glint would make into a third eye.
  const isBelowEye = ({ x, y, rise }: Glint): boolean =>
    inFeatures.some(eye => eye.rise > rise && y - eye.y > Math.abs(x - eye.x));
  const chosen = [...inFeatures];
  const most = chosen.length + SPARE_GLINTS;
  for (const glint of found) {
    if (chosen.length < most && chosen.every(other => distance(glint, other) > LEAST_APART)) chosen.push(glint);
  }
  for (const { at, rise } of chosen.filter(glint => !isBelowEye(glint))) {
    for (const offset of [0, ...ringOffsets(image.grid.stride, 1)]) {
      image.l[at + offset] = image.plainL[at + offset] = Math.min(100 * STEPS, (sharp.l[at] ?? 0) + rise);
      image.a[at + offset] = image.b[at + offset] = 0;
    }
  }
}
