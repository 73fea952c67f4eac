import {
  type Box,
  boxCenter,
  growBox,
  type Point,
  type Range,
  regionContains,
  straightenOutside,
} from '@pressleaf/core';
import { fontOf } from '../fonts';
import { boxAround } from '../geometry/moves';
import { edgeTouchesBox } from '../geometry/polyline';
import { FARTHEST_NUDGE_IN, type Spot } from '../geometry/spot';
import type { Label } from './drawing';
import { POINTS_PER_INCH } from './paper';

const INSIDE_SIZES_PT = [11, 9, 7.5];
const BESIDE_SIZE_PT = 8;
const AIR_IN = 0.022;
const INSIDE_NUDGES_IN = [0.06, 0.14, 0.28, FARTHEST_NUDGE_IN];
const SEARCH_STEP_IN = 0.06;

/** Level ones first, since a label reads best to the side of its piece. */
const DIRECTIONS: Point[] = [0, 8, 4, 12, 2, 6, 10, 14, 1, 7, 9, 15, 3, 5, 11, 13].map(sixteenth => ({
  x: Math.cos((sixteenth * Math.PI) / 8),
  y: Math.sin((sixteenth * Math.PI) / 8),
}));

const INSIDE_OFFSETS: Point[] = [
  { x: 0, y: 0 },
  ...INSIDE_NUDGES_IN.flatMap(nudge => DIRECTIONS.slice(0, 8).map(({ x, y }) => ({ x: x * nudge, y: y * nudge }))),
];

export type BoxTest = (box: Box) => boolean;

/** In ems. */
export const labelAdvance = (text: string): number =>
  fontOf('strong').layout(text).advanceWidth / fontOf('strong').unitsPerEm;

/** In ems: the height of a digit or capital. */
export const LABEL_HEIGHT = 0.73;

function measure(text: string, sizePt: number): [width: number, height: number] {
  const em = sizePt / POINTS_PER_INCH;
  return [labelAdvance(text) * em + 2 * AIR_IN, LABEL_HEIGHT * em + 2 * AIR_IN];
}

/** The largest label that lies wholly within the spot's region. */
export function labelInside(text: string, { region, point, clearanceIn }: Spot, isFree: BoxTest): Label | undefined {
  for (const sizePt of INSIDE_SIZES_PT) {
    const [width, height] = measure(text, sizePt);
    if (2 * clearanceIn < height) continue;
    // Every try is near the spot, so the rest of a long outline is left out of them.
    const near = growBox(boxAround(point, width, height), FARTHEST_NUDGE_IN);
    const edges = region.map(ring => straightenOutside(ring, near));
    for (const offset of INSIDE_OFFSETS) {
      const box = boxAround({ x: point.x + offset.x, y: point.y + offset.y }, width, height);
      if (!edgeTouchesBox(edges, box) && regionContains(edges, boxCenter(box)) && isFree(box)) {
        return { text, sizePt, box };
      }
    }
  }
  return undefined;
}

/** The nearest free label whose distance from a point is within a range of inches. */
export function labelBeside(text: string, point: Point, reach: Range, isFree: BoxTest): Label | undefined {
  const [width, height] = measure(text, BESIDE_SIZE_PT);
  for (let away = reach.min; away <= reach.max; away += Math.max(SEARCH_STEP_IN, (away - reach.min) / 10)) {
    for (const { x, y } of DIRECTIONS) {
      const center = { x: point.x + x * (away + width / 2), y: point.y + y * (away + height / 2) };
      const box = boxAround(center, width, height);
      if (isFree(box)) return { text, sizePt: BESIDE_SIZE_PT, box };
    }
  }
  return undefined;
}
