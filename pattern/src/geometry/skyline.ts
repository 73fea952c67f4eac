import { boxHeight, boxWidth, type Box, type Point, type Size } from '@pressleaf/core';

interface Boxed {
  readonly box: Box;
}

export interface Packed<Item> {
  /** `shift` moves the item to its place in the area, whose top-left corner is 0,0. */
  readonly placed: { readonly item: Item; readonly shift: Point }[];
  readonly leftOver: Item[];
  readonly usedHeightIn: number;
}

/** A stretch of the area's width that is filled down to `depth`. */
interface Ledge {
  readonly left: number;
  readonly right: number;
  readonly depth: number;
}

export const fitsIn = (box: Box, area: Size): boolean =>
  boxWidth(box) <= area.widthIn && boxHeight(box) <= area.heightIn;

function highestSpot(ledges: readonly Ledge[], box: Box, area: Size, gapIn: number): Point | null {
  let best: Point | null = null;
  for (const { left: x } of ledges) {
    if (x + boxWidth(box) > area.widthIn) break;
    const end = x + boxWidth(box) + gapIn;
    let y = 0;
    for (const ledge of ledges) if (ledge.right > x && ledge.left < end) y = Math.max(y, ledge.depth);
    if (y + boxHeight(box) <= area.heightIn && (!best || y < best.y)) best = { x, y };
  }
  return best;
}

/** The order that packs best. */
export const tallestFirst = <Item extends Boxed>(items: readonly Item[]): Item[] =>
  items.toSorted((a, b) => boxHeight(b.box) - boxHeight(a.box));

/** Fills an area from the top in the order given, so that whatever is not used is one strip along the bottom. */
export function packFromTop<Item extends Boxed>(items: readonly Item[], area: Size, gapIn: number): Packed<Item> {
  const placed: Packed<Item>['placed'] = [];
  const leftOver: Item[] = [];
  let usedHeightIn = 0;
  let ledges: Ledge[] = [{ left: 0, right: Infinity, depth: 0 }];
  for (const item of items) {
    const spot = highestSpot(ledges, item.box, area, gapIn);
    if (!spot) {
      leftOver.push(item);
      continue;
    }
    placed.push({ item, shift: { x: spot.x - item.box.left, y: spot.y - item.box.top } });
    const right = spot.x + boxWidth(item.box) + gapIn;
    const bottom = spot.y + boxHeight(item.box);
    usedHeightIn = Math.max(usedHeightIn, bottom);
    ledges = [
      ...ledges.filter(ledge => ledge.left < spot.x),
      { left: spot.x, right, depth: bottom + gapIn },
      ...ledges.filter(ledge => ledge.right > right).map(ledge => ({ ...ledge, left: Math.max(ledge.left, right) })),
    ];
  }
  return { placed, leftOver, usedHeightIn };
}
