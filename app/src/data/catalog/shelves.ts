import { MOTIF_CATEGORIES, type Fabric } from '@pressleaf/core';
import type { PackSummary } from '@pressleaf/core/api';
import memoizeOne from 'memoize-one';
import type { ListedMotif } from './types';

/** Groups stand in the order of `first`, then as they are met. None is empty. */
function grouped<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string,
  first: readonly string[] = [],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>(first.map(name => [name, []]));
  for (const item of items) {
    const group = groups.get(nameOf(item));
    if (group) group.push(item);
    else groups.set(nameOf(item), [item]);
  }
  return new Map([...groups].filter(([, group]) => group.length > 0));
}

/** New motifs lead their category. */
export const motifsByCategory = memoizeOne((motifs: readonly ListedMotif[]) =>
  grouped(
    [...motifs.filter(motif => motif.isNew), ...motifs.filter(motif => !motif.isNew)],
    motif => motif.category,
    MOTIF_CATEGORIES,
  ),
);

export interface PackShelf extends PackSummary {
  readonly isNew: boolean;
  readonly motifs: ListedMotif[];
}

/** New packs first, even one that was published late; then the latest month first. */
export const packShelves = memoizeOne((motifs: readonly ListedMotif[]): PackShelf[] => {
  const shelves = new Map<string, PackShelf>();
  for (const motif of motifs) {
    if (!motif.pack) continue;
    const shelf = shelves.get(motif.pack.id) ?? { ...motif.pack, isNew: motif.isNew, motifs: [] };
    shelf.motifs.push(motif);
    shelves.set(shelf.id, shelf);
  }
  return [...shelves.values()].sort(
    (a, b) => Number(b.isNew) - Number(a.isNew) || Date.parse(b.releaseDate) - Date.parse(a.releaseDate),
  );
});

/** Light to dark within each family. */
export const fabricsByFamily = memoizeOne((fabrics: readonly Fabric[], lightnessOf: (hex: string) => number) => {
  const lightness = new Map(fabrics.map(fabric => [fabric, lightnessOf(fabric.color)]));
  const families = grouped(fabrics, fabric => fabric.colorFamily);
  for (const family of families.values()) family.sort((a, b) => (lightness.get(b) ?? 0) - (lightness.get(a) ?? 0));
  return families;
});
