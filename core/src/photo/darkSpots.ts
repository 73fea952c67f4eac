import { distance } from '../geometry/point';
import type { Work } from '../work';
import { blurred } from './blur';
import { centrality, indexAt, ringOffsets, type Spot } from './grid';
import { STEPS, type LabImage } from './labImage';

const RADII = [2, 4, 7, 11];
const MOST_SPOTS = 4;
/** In every direction, what lies round a spot is at least this much lighter. */
const LEAST_DEPTH = 5 * STEPS;
/** A spot's radius is this many times that of the dark in its middle, so that it takes in an iris and lids. */
const SURROUND = 2.2;
export const SMALLEST_SPOT = 18;

/** The few spots that are most clearly darker than all round them. In a portrait, these are the eyes and the nose. */
export function* findDarkSpots({ grid, l }: LabImage, focus: Int32Array): Work<Spot[]> {
  const found: (Spot & { score: number })[] = [];
  for (const core of RADII) {
    const means = yield* blurred(grid, l, Math.round(core * 0.7));
    const radius = Math.round(core * SURROUND);
    const ring = ringOffsets(grid.stride, radius);
    for (let y = radius; y < grid.height - radius; y += 2) {
      for (let x = radius, at = indexAt(grid, { x, y }); x < grid.width - radius; x += 2, at += 2) {
        const middle = means[at] ?? 0;
        let least = Infinity;
        let sum = 0;
        for (let way = 0; way < ring.length && least >= LEAST_DEPTH; way++) {
          const depth = (means[at + (ring[way] ?? 0)] ?? 0) - middle;
          if (depth < least) least = depth;
          sum += depth;
        }
        if (least < LEAST_DEPTH) continue;
        const score = (least + sum / ring.length / 2) * core ** 0.3 * centrality(grid, { x, y }) * (focus[at] ?? 0);
        found.push({ x, y, radius: Math.max(radius, SMALLEST_SPOT), score });
      }
      yield;
    }
  }
  const spots: Spot[] = [];
  const [best] = found.sort((one, other) => other.score - one.score);
  for (const { score, ...spot } of found) {
    if (spots.length === MOST_SPOTS || score < (best?.score ?? 0) * 0.4) break;
    if (spots.every(other => distance(spot, other) > spot.radius + other.radius)) spots.push(spot);
  }
  return spots;
}
