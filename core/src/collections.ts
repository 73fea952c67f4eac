export const sumOf = <Item>(items: readonly Item[], amountOf: (item: Item, index: number) => number): number =>
  items.reduce((sum, item, index) => sum + amountOf(item, index), 0);

export const meanOf = <Item>(items: readonly Item[], amountOf: (item: Item) => number): number =>
  sumOf(items, amountOf) / items.length;

/** Groups stand in the order that they are met. `Map.groupBy` is missing from Node 20. */
export function groupBy<Item, Key>(items: readonly Item[], keyOf: (item: Item) => Key): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The first of the items that share the commonest key. */
export function commonest<Item>(items: readonly Item[], keyOf: (item: Item) => unknown): Item | undefined {
  return [...groupBy(items, keyOf).values()].sort((a, b) => b.length - a.length)[0]?.[0];
}

/** Only the last batch may be short. */
export const batchesOf = <Item>(items: readonly Item[], size: number): Item[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));
