import { distance, type Point } from '../geometry/point';
import { withoutProgress, type Work } from '../work';
import { centrality, eachRow, MARGIN, ringOffsets, type Spot } from './grid';
import { STEPS, type LabImage } from './labImage';

const LEAST_RISE = 7 * STEPS;
/** A glint lies on a pupil or an iris, so its rise is judged against the lightness round it, plus this. */
const BLACK_LEVEL = 12 * STEPS;
/** In pixels, so that an eye has only one. */
const LEAST_APART = 8;
const MOST_GLINTS = 60;
const CLEAR_GLINT = 0.25;
/** In pixels. */
const EYES_APART = 26;

export interface Glint extends Point {
  /** How far it stands out from all round it, from 0 to 1. */
  readonly strength: number;
}

/** Specks of light that are brighter than all round them, with those likeliest to be in an eye first. */
export function* findGlints({ grid, l }: LabImage): Work<Glint[]> {
  const ring = [...ringOffsets(grid.stride, MARGIN - 1), ...ringOffsets(grid.stride, MARGIN)];
  const below = (MARGIN - 1) * grid.stride;
  const found: (Glint & { score: number })[] = [];
  const scan = eachRow(grid, (start, end, y) => {
    for (let at = start; at < end; at++) {
      const limit = (l[at] ?? 0) - LEAST_RISE;
      if ((l[at + 3] ?? 0) > limit || (l[at - 3] ?? 0) > limit) continue;
      if ((l[at + below] ?? 0) > limit || (l[at - below] ?? 0) > limit) continue;
      const around = ring.map(offset => l[at + offset] ?? 0);
      const rise = (l[at] ?? 0) - Math.max(...around);
      if (rise < LEAST_RISE) continue;
      const surround = around.reduce((sum, lightness) => sum + lightness) / ring.length;
      const glint = { x: at - start + 0.5, y: y + 0.5, strength: rise / (rise + surround + BLACK_LEVEL) };
      found.push({ ...glint, score: glint.strength * centrality(grid, glint) });
    }
  });
  yield* withoutProgress(scan);
  const glints: Glint[] = [];
  for (const glint of found.sort((one, other) => other.score - one.score)) {
    if (glints.every(other => distance(glint, other) > LEAST_APART)) glints.push(glint);
    if (glints.length === MOST_GLINTS) break;
  }
  return glints;
}

/** The best clear glint in each of these spots, but none near another or near an eye that has its own. */
export function glintsWithin(glints: readonly Glint[], spots: readonly Spot[], eyes: readonly Spot[]): Glint[] {
  const chosen: Glint[] = [];
  for (const glint of glints) {
    if (glint.strength < CLEAR_GLINT || !spots.some(spot => distance(glint, spot) <= spot.radius)) continue;
    if ([...eyes, ...chosen].every(other => distance(glint, other) > EYES_APART)) chosen.push(glint);
  }
  return chosen;
}
