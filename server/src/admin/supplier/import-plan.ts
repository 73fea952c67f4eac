import { colorFamilyOf, type Fabric, fabricSchema, groupBy } from '@pressleaf/core';
import type { FabricUpdate } from '../../modules/catalog/application/fabrics.service';
import { OperatorError } from '../../shared/errors';
import { digest, looseKey } from '../../shared/text';
import { readListing, type Listing } from './cells';
import type { SheetRow } from './sheet';
import { newFabricId, type SkuIndex } from './skus';
import type { Swatch, SwatchFolder } from './swatches';

interface ImportPlan {
  readonly updates: FabricUpdate[];
  readonly unchangedCount: number;
  /** Rows of fabrics that were discontinued before the catalog had them. */
  readonly passedOver: string[];
}

const NEEDED_WHEN_NEW = {
  manufacturer: 'a manufacturer',
  name: 'a name',
  pricePerYardCents: 'a price',
  repeatIn: 'a repeat',
  swatchUrl: 'a picture named by its SKU in the --swatches folder',
};

const DIRECTIONAL_FAMILIES = ['Sky', 'Water'];
const PRINT_FAMILIES = [...DIRECTIONAL_FAMILIES, 'Multi'];

function lookOf(id: string, { tile, color, boldness }: Swatch, before: Fabric | undefined): Partial<Fabric> {
  const swatchUrl = `/fabrics/${id}/swatch?v=${digest(tile).slice(0, 12)}`;
  // A fabric that was never measured came from release 1.0.0, which often filed it wrongly.
  const keepsFamily =
    before?.boldness !== undefined && (before.swatchUrl === swatchUrl || PRINT_FAMILIES.includes(before.colorFamily));
  return { swatchUrl, color, boldness, colorFamily: keepsFamily ? before.colorFamily : colorFamilyOf(color) };
}

function planUpdate(
  id: string,
  listing: Listing,
  before: Fabric | undefined,
  swatch: Swatch | undefined,
): FabricUpdate {
  const look = swatch && lookOf(id, swatch, before);
  const { colorFamily = '' } = listing;
  const becomesScenery = colorFamily !== before?.colorFamily && DIRECTIONAL_FAMILIES.includes(colorFamily);
  const known = {
    ...(before ?? { discontinued: false, directional: false }),
    ...look,
    ...(becomesScenery && { directional: true }),
    ...listing,
    id,
    sku: before?.sku ?? listing.sku,
  };
  const lacking = Object.entries(NEEDED_WHEN_NEW).flatMap(([field, what]) => (field in known ? [] : [what]));
  if (lacking.length > 0) {
    const owner = listing.manufacturer ?? 'the catalog';
    throw new OperatorError(`${owner} has no fabric with this SKU yet, so it needs ${lacking.join(', ')}`);
  }
  const fabric = fabricSchema.parse(known);
  return { before, fabric, tile: fabric.swatchUrl === before?.swatchUrl ? undefined : swatch?.tile };
}

/** Two tables may each say something of one fabric, as long as they agree. */
function joined(earlier: { number: number; listing: Listing } | undefined, listing: Listing): Listing {
  if (!earlier) return listing;
  const both = { ...listing, ...earlier.listing };
  const facts = Object.keys(listing).filter(key => key !== 'sku' && key !== 'manufacturer') as (keyof Listing)[];
  if (facts.every(fact => both[fact] === listing[fact])) return both;
  throw new OperatorError(`row ${earlier.number} has the same SKU, and they disagree`);
}

const changesSomething = ({ before, fabric }: FabricUpdate): boolean =>
  !before || JSON.stringify(fabricSchema.parse(before)) !== JSON.stringify(fabric);

/** What importing these rows would change. If any row is bad, it names them all and plans nothing. */
export async function planImport(
  rows: readonly SheetRow[],
  skus: SkuIndex,
  swatches: SwatchFolder,
): Promise<ImportPlan> {
  const planned = new Map<string, { number: number; listing: Listing; update: FabricUpdate }>();
  const [problems, passedOver]: [string[], string[]] = [[], []];
  const rowsBySku = groupBy(rows, row => looseKey(row.cells.sku ?? ''));
  const makerCount = ({ sku }: Listing): number =>
    new Set(rowsBySku.get(looseKey(sku))?.flatMap(row => looseKey(row.cells.manufacturer ?? '') || [])).size;

  for (const { number, cells } of rows) {
    try {
      const given = readListing(cells);
      const before = skus.find(given);
      const id = before?.id ?? newFabricId(given);
      const listing = joined(planned.get(id), given);
      if (!before && listing.discontinued && cells.price && !listing.pricePerYardCents) {
        passedOver.push(`${number} (${listing.sku} is discontinued, and not in the catalog)`);
      } else {
        const maker = listing.manufacturer ?? before?.manufacturer ?? '';
        const swatch = await swatches.swatchFor(maker, listing.sku, makerCount(listing) > 1);
        planned.set(id, { number, listing, update: planUpdate(id, listing, before, swatch) });
      }
    } catch (error) {
      if (!(error instanceof OperatorError)) throw error;
      problems.push(`Row ${number}${cells.sku ? ` (${cells.sku})` : ''}: ${error.message}.`);
    }
  }
  if (problems.length > 0) throw new OperatorError(['Nothing was imported.', ...problems].join('\n'));
  const updates = [...planned.values()].map(({ update }) => update).filter(changesSomething);
  return { updates, unchangedCount: planned.size - updates.length, passedOver };
}
