import { type Fabric, groupBy, slugOf } from '@pressleaf/core';
import { OperatorError } from '../../shared/errors';
import { digest, looseKey } from '../../shared/text';
import type { Listing } from './cells';

/** Leaves room in an id for the hash. */
const SKU_SLUG_LENGTH = 40;

const skuKey = (sku: string): string => sku.toUpperCase();
const withoutZeros = (sku: string): string => skuKey(sku).replace(/^0+/, '');

/** The hash keeps apart SKUs that differ only in punctuation or in their manufacturer. */
export const newFabricId = ({ sku, manufacturer = '' }: Listing): string =>
  [slugOf(sku, SKU_SLUG_LENGTH), digest(`${looseKey(manufacturer)} ${skuKey(sku)}`).slice(0, 6)]
    .filter(Boolean)
    .join('-');

/** Finds the catalog's fabrics by SKU. */
export class SkuIndex {
  private readonly fabrics: Map<string, Fabric[]>;

  constructor(fabrics: readonly Fabric[]) {
    this.fabrics = groupBy(fabrics, fabric => withoutZeros(fabric.sku));
  }

  has(sku: string): boolean {
    return this.fabrics.has(withoutZeros(sku));
  }

  /** Two manufacturers can use the same SKU, so a row that names one matches only that one's fabric. */
  find({ sku, manufacturer }: Listing): Fabric | undefined {
    const theirs = (this.fabrics.get(withoutZeros(sku)) ?? []).filter(
      fabric => !manufacturer || looseKey(manufacturer) === looseKey(fabric.manufacturer),
    );
    const [match, rival] = theirs.filter(fabric => skuKey(fabric.sku) === skuKey(sku));
    if (rival) throw new OperatorError('two manufacturers have this SKU. Say which under Manufacturer');
    if (!match && theirs[0] && !sku.startsWith('0')) {
      throw new OperatorError(`this is ${theirs[0].sku} without its zeros. Format the SKU column as text`);
    }
    return match;
  }
}
