import RBush, { type BBox } from 'rbush';
import { boxesOverlap, type Box } from './box';

const extentOf = (box: Box): BBox => ({ minX: box.left, minY: box.top, maxX: box.right, maxY: box.bottom });

interface Boxed {
  readonly box: Box;
}

type Entry<Item> = BBox & { readonly item: Item };

function entryOf<Item extends Boxed>(item: Item): Entry<Item> {
  const { left, top, right, bottom } = item.box;
  return { minX: left, minY: top, maxX: right, maxY: bottom, item };
}

/** An empty region's box is infinite and inside out, which would spoil the tree's measurements. */
const liesSomewhere = ({ box }: Boxed): boolean => box.left <= box.right;

/** Finds things by where they lie, while more are being added. */
export class BoxIndex<Item extends Boxed> {
  private readonly tree = new RBush<Entry<Item>>();

  /** Items that are given here are indexed several times faster than those added one by one. */
  constructor(items: readonly Item[] = []) {
    this.tree.load(items.filter(liesSomewhere).map(entryOf));
  }

  add(item: Item): void {
    if (liesSomewhere(item)) this.tree.insert(entryOf(item));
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
