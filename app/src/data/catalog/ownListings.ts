// The quilter's own fabrics and motifs, in the form in which the pickers list the library's.
import { asOwnMotif, colorFamilyOf, summaryOf, type Fabric, type FabricLook, type OwnFabric } from '@pressleaf/core';
import memoizeOne from 'memoize-one';
import type { MotifListing } from '../shelves/ShelfRecords';
import type { AppCatalog, ListedMotif } from './types';

/** A photographed fabric has no SKU, maker or price. */
export type ListedFabric = FabricLook & Pick<Fabric, 'colorFamily'> & Partial<Fabric>;

export const isSold = (fabric: ListedFabric): fabric is Fabric => fabric.sku !== undefined;

const filedByColor = (fabric: OwnFabric): ListedFabric => ({ ...fabric, colorFamily: colorFamilyOf(fabric.color) });

export const withMyFabrics = memoizeOne((fabrics: readonly Fabric[], mine: readonly OwnFabric[]): ListedFabric[] => [
  ...fabrics,
  ...mine.map(filedByColor),
]);

/** Also finds a photographed fabric that is in a design, but not on the shelf. */
export function listedFabric(catalog: AppCatalog, id: string): ListedFabric | undefined {
  const own = catalog.ownFabrics.get(id);
  return own ? filedByColor(own) : catalog.fabric(id);
}

export const withMyMotifs = memoizeOne(
  (motifs: readonly ListedMotif[], mine: readonly MotifListing[]): ListedMotif[] => [
    ...mine.map(({ pieceCount, fabricCount, ...item }) => ({
      ...summaryOf(asOwnMotif({ ...item, pieces: [] })),
      pieceCount,
      fabricCount,
      pack: null,
      isNew: false,
    })),
    ...motifs,
  ],
);
