import { cached } from '../cached';
import { boxesOverlap, growBox, type Box } from './box';
import { BoxIndex } from './boxIndex';
import { regionBounds, type Region } from './region';

/** `regionBounds`, measured once, for a region that is compared with many others. */
export const keptBounds = cached(regionBounds);

/** A quick test by bounds, to rule out most pairs. */
export const mayTouch = (a: Region, b: Region, gapIn = 0): boolean =>
  boxesOverlap(growBox(keptBounds(a), gapIn), keptBounds(b));

/** For a stack given back to front, finds the items above the one at an index whose boxes come near its own, in order. */
export function neighborsAbove<Item>(
  stack: readonly Item[],
  boxOf: (item: Item) => Box,
  gapIn = 0,
): (index: number) => Item[] {
  const entries = stack.map((item, index) => ({ item, index, box: boxOf(item) }));
  const boxes = new BoxIndex(entries);
  return index => {
    const lower = entries[index];
    return (lower ? boxes.overlapping(growBox(lower.box, gapIn)) : [])
      .filter(other => other.index > index)
      .sort((a, b) => a.index - b.index)
      .map(({ item }) => item);
  };
}
