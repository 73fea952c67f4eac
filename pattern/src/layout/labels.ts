import {
  type Box,
  boxCenter,
  edgeTouchesBox,
  growBox,
  type Matrix,
  type Point,
  type Range,
  regionContains,
  straightenOutside,
} from '@pressleaf/core';
import { labelWidthInEms } from '../fonts';
import { boxAround, transformDirection } from '../geometry/moves';
import { FARTHEST_NUDGE_IN, type Spot } from '../geometry/spot';
import type { Label } from './drawing';
import { POINTS_PER_INCH } from './paper';

interface Setting {
  readonly sizePt: number;
  readonly arrowIn: number;
}

/** Largest first. A long arrow is easier to line up with a selvage. */
const INSIDE: readonly Setting[] = [
  { sizePt: 11, arrowIn: 1 },
  { sizePt: 9, arrowIn: 0.3 },
  { sizePt: 7.5, arrowIn: 0.16 },
];
const BESIDE: Setting = { sizePt: 8, arrowIn: 0.2 };
export const ARROWHEAD_IN = 0.06;
export const AIR_IN = 0.022;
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

/** In ems: the height of a digit or capital. */
export const LABEL_HEIGHT = 0.73;

/** What a label says. */
export interface Caption {
  readonly text: string;
  /** The direction of the top of the print, for a piece of directional fabric. */
  readonly up?: Point;
}

export const turnCaption = ({ text, up }: Caption, matrix: Matrix): Caption => ({
  text,
  up: up && transformDirection(up, matrix),
});

function typeset(
  { text, up }: Caption,
  { sizePt, arrowIn }: Setting,
): Omit<Label, 'box'> & { width: number; height: number } {
  const em = sizePt / POINTS_PER_INCH;
  const arrow = up && { x: up.x * arrowIn, y: up.y * arrowIn };
  const width = labelWidthInEms(text) * em + 2 * AIR_IN + (arrow ? Math.abs(arrow.x) + 2 * ARROWHEAD_IN : 0);
  const height = Math.max(LABEL_HEIGHT * em, Math.abs(arrow?.y ?? 0)) + 2 * AIR_IN;
  return { text, sizePt, arrow, width, height };
}

/** The largest label that lies wholly within the spot's region. */
export function labelInside(
  caption: Caption,
  { region, point, clearanceIn }: Spot,
  isFree: BoxTest,
): Label | undefined {
  for (const setting of INSIDE) {
    const { width, height, ...label } = typeset(caption, setting);
    if (2 * clearanceIn < Math.min(width, height)) continue;
    // Every try is near the spot, so the rest of a long outline is left out of them.
    const near = growBox(boxAround(point, width, height), FARTHEST_NUDGE_IN);
    const edges = region.map(ring => straightenOutside(ring, near));
    for (const offset of INSIDE_OFFSETS) {
      const box = boxAround({ x: point.x + offset.x, y: point.y + offset.y }, width, height);
      if (!edgeTouchesBox(edges, box) && regionContains(edges, boxCenter(box)) && isFree(box)) {
        return { ...label, box };
      }
    }
  }
  return undefined;
}

/** The nearest free label whose distance from a point is within a range of inches. */
export function labelBeside(caption: Caption, point: Point, reach: Range, isFree: BoxTest): Label | undefined {
  const { width, height, ...label } = typeset(caption, BESIDE);
  for (let away = reach.min; away <= reach.max; away += Math.max(SEARCH_STEP_IN, (away - reach.min) / 10)) {
    for (const { x, y } of DIRECTIONS) {
      const center = { x: point.x + x * (away + width / 2), y: point.y + y * (away + height / 2) };
      const box = boxAround(center, width, height);
      if (isFree(box)) return { ...label, box };
    }
  }
  return undefined;
}
