import { boxesOverlap, type Box } from '@pressleaf/core';

/** Finds things by where they lie, while more are being added. */
export class BoxIndex<Item extends { readonly box: Box }> {
  private readonly cells = new Map<number, Item[]>();

  constructor(private readonly cellSide: number) {}

  add(item: Item): void {
    for (const key of this.keysOf(item.box)) {
      const cell = this.cells.get(key);
      if (cell) cell.push(item);
      else this.cells.set(key, [item]);
    }
  }

  overlapping(box: Box): Item[] {
    const found = new Set<Item>();
    for (const key of this.keysOf(box)) {
      for (const item of this.cells.get(key) ?? []) if (boxesOverlap(item.box, box)) found.add(item);
    }
    return [...found];
  }

  some(box: Box, matches: (item: Item) => boolean = () => true): boolean {
    return this.keysOf(box).some(key =>
      this.cells.get(key)?.some(item => boxesOverlap(item.box, box) && matches(item)),
    );
  }

  private keysOf({ left, top, right, bottom }: Box): number[] {
    const keys: number[] = [];
    for (let row = Math.floor(top / this.cellSide); row <= bottom / this.cellSide; row++) {
      for (let column = Math.floor(left / this.cellSide); column <= right / this.cellSide; column++) {
        keys.push(row * 0x4000 + column);
      }
    }
    return keys;
  }
}
