import { type Design, nearestFabrics, sumOf } from '@pressleaf/core';
import type { KitChoice, KitQuote, KitQuoteLine } from '@pressleaf/core/api';
import { costOf, materialsOf } from '@pressleaf/core/yardage';
import { ApiError } from '../../../shared/errors';
import type { CurrentCatalog } from '../../catalog/application/artwork';

const CURRENCY = 'USD';
const MATCHES_OFFERED = 6;

export type PricedKit = Pick<KitQuote, 'name' | 'lines' | 'totalCents' | 'currency'>;

/** One line for each of the pattern's fabrics, even after swaps, so that the amounts are the PDF's. */
export function priceKit(design: Design, catalog: CurrentCatalog, swaps: KitChoice['swaps']): PricedKit {
  const swapped = new Map(Object.entries(swaps));
  const stillSold = catalog.fabrics.filter(fabric => !fabric.discontinued);
  const lines = materialsOf(design, catalog).lines.map((line): KitQuoteLine => {
    const { fabricId: patternFabricId, fabric: original, yards, buyYards } = line;
    const fabricId = swapped.get(patternFabricId) ?? patternFabricId;
    const fabric = catalog.fabric(fabricId);
    if (!fabric || !original) throw new ApiError('unknown_artwork', `There is no fabric "${fabricId}".`, 'swaps');
    const needsMatches = fabric.discontinued || original.discontinued;
    const matches = needsMatches ? nearestFabrics(original.color, stillSold, MATCHES_OFFERED) : [];
    return { patternFabricId, fabric, yards, buyYards, priceCents: costOf(buyYards, fabric), matches };
  });
  const totalCents = sumOf(lines, line => line.priceCents);
  return { name: design.name, lines, totalCents, currency: CURRENCY };
}

export function requireOrderable(kit: PricedKit, expectedTotalCents = kit.totalCents): void {
  const discontinued = kit.lines.find(line => line.fabric.discontinued)?.fabric;
  if (discontinued) {
    throw new ApiError('fabric_discontinued', `${discontinued.name} is no longer sold. Swap it to order this kit.`);
  }
  if (expectedTotalCents !== kit.totalCents) {
    throw new ApiError('price_changed', 'The price of this kit has changed. Please check the new total.');
  }
}
