import { type Fabric, fabricSchema, slugOf } from '@pressleaf/core';
import { colorFamilyOf } from '@pressleaf/library';
import type { FabricUpdate } from '../../modules/catalog/application/fabrics.service';
import { digest, looseKey } from '../../shared/text';
import { OperatorError } from '../../shared/errors';
import { readListing, type Listing } from './cells';
import type { SheetRow } from './sheet';
import type { Swatch, SwatchFolder } from './swatches';

export interface PlannedUpdate extends FabricUpdate {
  /** Undefined for a new fabric. */
  readonly before?: Fabric;
}

const NEEDED_WHEN_NEW = {
  manufacturer: 'a manufacturer',
  name: 'a name',
  pricePerYardCents: 'a price',
  repeatIn: 'a repeat',
  swatchUrl: 'a picture named by its SKU in the --swatches folder',
};

const skuKey = (sku: string): string => sku.toUpperCase();

/** Two manufacturers can use the same SKU, so a row that names one matches only that one's fabric. */
function findFabric({ sku, manufacturer }: Listing, fabrics: readonly Fabric[]): Fabric | undefined {
  const isTheirs = (fabric: Fabric): boolean =>
    !manufacturer || looseKey(manufacturer) === looseKey(fabric.manufacturer);
  const [match, rival] = fabrics.filter(fabric => skuKey(fabric.sku) === skuKey(sku) && isTheirs(fabric));
  if (rival) throw new OperatorError('two manufacturers have this SKU. Say which under Manufacturer');
  const withZeros = match ? undefined : fabrics.find(other => other.sku.replace(/^0+/, '') === sku && isTheirs(other));
  if (withZeros) throw new OperatorError(`this is ${withZeros.sku} without its zeros. Format the SKU column as text`);
  return match;
}

/** Leaves room in an id for the hash. */
const SKU_SLUG_LENGTH = 40;

/** The hash keeps apart SKUs that differ only in punctuation or in their manufacturer. */
const newFabricId = ({ sku, manufacturer = '' }: Listing): string =>
  [slugOf(sku, SKU_SLUG_LENGTH), digest(`${looseKey(manufacturer)} ${skuKey(sku)}`).slice(0, 6)]
    .filter(Boolean)
    .join('-');

function newLook(id: string, swatch: Swatch | undefined, before: Fabric | undefined): Partial<Fabric> | undefined {
  if (!swatch) return undefined;
  const swatchUrl = `/fabrics/${id}/swatch?v=${digest(swatch.tile).slice(0, 12)}`;
  const { color, boldness } = swatch;
  return swatchUrl === before?.swatchUrl
    ? undefined
    : { swatchUrl, color, boldness, colorFamily: colorFamilyOf(color) };
}

function planUpdate(listing: Listing, before: Fabric | undefined, swatch: Swatch | undefined): PlannedUpdate {
  const id = before?.id ?? newFabricId(listing);
  const look = newLook(id, swatch, before);
  const known = { discontinued: false, ...before, ...listing, ...look, id, sku: before?.sku ?? listing.sku };
  const lacking = Object.entries(NEEDED_WHEN_NEW).flatMap(([field, what]) => (field in known ? [] : [what]));
  if (lacking.length > 0) {
    const owner = listing.manufacturer ?? 'the catalog';
    throw new OperatorError(`${owner} has no fabric with this SKU yet, so it needs ${lacking.join(', ')}`);
  }
  return { before, fabric: fabricSchema.parse(known), tile: look && swatch?.tile };
}

const changesSomething = ({ before, fabric }: PlannedUpdate): boolean =>
  !before || JSON.stringify(fabricSchema.parse(before)) !== JSON.stringify(fabric);

/** What importing these rows would change. If any row is bad, it names them all and plans nothing. */
export async function planImport(
  rows: readonly SheetRow[],
  fabrics: readonly Fabric[],
  swatches: SwatchFolder,
): Promise<PlannedUpdate[]> {
  const updates: PlannedUpdate[] = [];
  const problems: string[] = [];
  const rowsBySku = new Map<string, number>();
  for (const row of rows) {
    try {
      const listing = readListing(row);
      const earlierRow = rowsBySku.get(skuKey(listing.sku));
      if (earlierRow) throw new OperatorError(`row ${earlierRow} has the same SKU`);
      rowsBySku.set(skuKey(listing.sku), row.number);
      updates.push(planUpdate(listing, findFabric(listing, fabrics), await swatches.swatchFor(listing.sku)));
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      problems.push(`Row ${row.number}${row.cells.sku ? ` (${row.cells.sku})` : ''}: ${error.message}.`);
    }
  }
  if (problems.length > 0) throw new OperatorError(['Nothing was imported.', ...problems].join('\n'));
  return updates.filter(changesSomething);
}
