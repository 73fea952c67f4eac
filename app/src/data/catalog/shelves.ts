import { groupBy, MOTIF_CATEGORIES } from '@pressleaf/core';
import type { PackSummary } from '@pressleaf/core/api';
import memoizeOne from 'memoize-one';
import { lightnessOf } from '../../domain/lightness';
import type { ListedFabric } from './ownListings';
import type { ListedMotif } from './types';

/** Known categories come first, in their set order. New motifs lead their category. */
export const motifsByCategory = memoizeOne((motifs: readonly ListedMotif[]): Map<string, ListedMotif[]> => {
  const newFirst = [...motifs.filter(motif => motif.isNew), ...motifs.filter(motif => !motif.isNew)];
  const categories = groupBy(newFirst, motif => motif.category);
  const order = [...MOTIF_CATEGORIES, ...categories.keys()];
  return new Map([...categories].sort(([a], [b]) => order.indexOf(a) - order.indexOf(b)));
});

interface PackShelf extends PackSummary {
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

export const lightToDark = (fabrics: readonly ListedFabric[]): ListedFabric[] =>
  fabrics
    .map(fabric => ({ fabric, lightness: lightnessOf(fabric.color) }))
    .sort((a, b) => b.lightness - a.lightness)
    .map(({ fabric }) => fabric);

/** Light to dark within each family. */
export const fabricsByFamily = memoizeOne((fabrics: readonly ListedFabric[]): Map<string, ListedFabric[]> => {
  const families = groupBy(fabrics, fabric => fabric.colorFamily);
  return new Map([...families].map(([family, members]) => [family, lightToDark(members)]));
});
