import {
  boxContainsBox,
  boxesOverlap,
  boxRing,
  edgeTouchesBox,
  growBox,
  intersect,
  partsOf,
  type Region,
  regionBounds,
  straightenOutside,
} from '@pressleaf/core';
import { roomiestSpot, type Spot } from '../geometry/spot';
import type { Label } from './drawing';
import { labelBeside, labelInside, type BoxTest, type Caption } from './labels';
import type { TileGrid } from './tileGrid';

const BESIDE_GAP_IN = 0.02;
const ANY_REACH_IN = 6;
/** Far enough to step off an overlap, and too near to be taken for another template's label. */
const NEAR_REACH_IN = 0.6;

/** Gathers one template's labels, clear of its lines and of each other. */
class Labeler {
  readonly labels: Label[] = [];

  constructor(
    private readonly caption: Caption,
    private readonly outline: Region,
  ) {}

  /** Inside the spot's region, or else beside it, if there is room. */
  add(spot: Spot, reachIn: number, isAllowed: BoxTest = () => true): void {
    const isFree: BoxTest = box => isAllowed(box) && !this.labels.some(label => boxesOverlap(label.box, box));
    const isClear: BoxTest = box => isFree(box) && !edgeTouchesBox(this.outline, growBox(box, BESIDE_GAP_IN));
    const reach = { min: spot.clearanceIn + 2 * BESIDE_GAP_IN, max: reachIn };
    const label = labelInside(this.caption, spot, isFree) ?? labelBeside(this.caption, spot.point, reach, isClear);
    if (label) this.labels.push(label);
  }
}

/** One label for each part of a small template, since trimming can leave a piece in several. */
export function labelEachPart(caption: Caption, outline: Region, spots: readonly Spot[]): Label[] {
  const labeler = new Labeler(caption, outline);
  for (const spot of spots) labeler.add(spot, ANY_REACH_IN);
  return labeler.labels;
}

/** A label on each page that shows a large template's edge, so that its pages still make sense once they are cut up. */
export function labelEachPage(
  caption: Caption,
  outline: Region,
  grid: TileGrid,
  isBlank: BoxTest,
): { labels: Label[]; namesEveryPart: boolean } {
  const labeler = new Labeler(caption, outline);
  const labelPart = (part: Region): boolean => {
    const before = labeler.labels.length;
    for (const cell of grid.cellsTouching(regionBounds(part))) {
      const share = grid.shareOf(cell);
      const nearby = part.map(ring => straightenOutside(ring, share));
      const spot = edgeTouchesBox(nearby, share) && roomiestSpot(intersect(nearby, [boxRing(share)]));
      if (spot)
        labeler.add(spot, NEAR_REACH_IN, box => boxContainsBox(share, box) && isBlank(box) && grid.keepsWhole(box));
    }
    return labeler.labels.length > before;
  };
  const named = partsOf(outline).map(labelPart);
  return { labels: labeler.labels, namesEveryPart: !named.includes(false) };
}
