import RBush, { type BBox } from 'rbush';
import { boxesOverlap, type Box } from './box';

const extentOf = (box: Box): BBox => ({ minX: box.left, minY: box.top, maxX: box.right, maxY: box.bottom });

/** Finds things by where they lie, while more are being added. */
export class BoxIndex<Item extends { readonly box: Box }> {
  private readonly tree = new RBush<BBox & { readonly item: Item }>();

  constructor(items: readonly Item[] = []) {
    for (const item of items) this.add(item);
  }

  add(item: Item): void {
    const { left, top, right, bottom } = item.box;
    // An empty region's box is infinite and inside out, which would spoil the tree's measurements.
    if (left <= right) this.tree.insert({ minX: left, minY: top, maxX: right, maxY: bottom, item });
  }

  /** In no particular order. */
  overlapping(box: Box): Item[] {
    const found: Item[] = [];
    for (const { item } of this.tree.search(extentOf(box))) if (boxesOverlap(item.box, box)) found.push(item);
    return found;
  }

  some(box: Box, matches: (item: Item) => boolean = () => true): boolean {
    return this.overlapping(box).some(matches);
  }
}
