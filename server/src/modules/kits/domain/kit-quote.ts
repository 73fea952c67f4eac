import { nearestFabrics, OWN_PREFIX, sumOf, type Fabric } from '@pressleaf/core';
import type { KitChoice, KitOrderLine, KitQuote, KitQuoteLine } from '@pressleaf/core/api';
import { costOf } from '@pressleaf/core/yardage';
import { ApiError } from '../../../shared/errors';
import type { PatternCloth } from '../../patterns/application/pattern-materials';

const CURRENCY = 'USD';
const MATCHES_OFFERED = 6;

type PricedKit = Pick<KitQuote, 'name' | 'lines' | 'ownFabricCount' | 'totalCents' | 'currency'>;

/**
 * One line for each of the pattern's fabrics, even after swaps, so that the amounts are the PDF's. A fabric that the
 * quilter photographed is not ours to sell, and has no line.
 */
export function priceKit(pattern: PatternCloth, fabrics: ReadonlyMap<string, Fabric>, choice: KitChoice): PricedKit {
  const swapped = new Map(Object.entries(choice.swaps));
  const atHome = new Set(choice.atHome);
  const stillSold = [...fabrics.values()].filter(fabric => !fabric.discontinued);
  const sold = pattern.materials.filter(({ fabricId }) => !fabricId.startsWith(OWN_PREFIX));
  const lines = sold.map(({ fabricId: patternFabricId, yards, buyYards }): KitQuoteLine => {
    const fabricId = swapped.get(patternFabricId) ?? patternFabricId;
    const [fabric, original] = [fabrics.get(fabricId), fabrics.get(patternFabricId)];
    if (!fabric || !original) throw new ApiError('unknown_artwork', `There is no fabric "${fabricId}".`, 'swaps');
    const needsMatches = fabric.discontinued || original.discontinued;
    const matches = needsMatches ? nearestFabrics(original.color, stillSold, MATCHES_OFFERED) : [];
    const included = !atHome.has(patternFabricId);
    return { patternFabricId, fabric, yards, buyYards, priceCents: costOf(buyYards, fabric), included, matches };
  });
  const totalCents = sumOf(lines, line => (line.included ? line.priceCents : 0));
  const ownFabricCount = pattern.materials.length - sold.length;
  return { name: pattern.name, lines, ownFabricCount, totalCents, currency: CURRENCY };
}

/** What would be sent, or a refusal that says why the kit cannot be ordered. */
export function orderLinesOf(kit: PricedKit, expectedTotalCents = kit.totalCents): KitOrderLine[] {
  const lines = kit.lines.filter(line => line.included);
  if (lines.length === 0) throw new ApiError('invalid_input', 'Choose at least one fabric to order.', 'atHome');
  const discontinued = lines.find(line => line.fabric.discontinued)?.fabric;
  if (discontinued) {
    throw new ApiError('fabric_discontinued', `${discontinued.name} is no longer sold. Swap it to order this kit.`);
  }
  if (expectedTotalCents !== kit.totalCents) {
    throw new ApiError('price_changed', 'The price of this kit has changed. Please check the new total.');
  }
  return lines.map(({ fabric: { id, name, manufacturer, sku }, buyYards, priceCents }) => {
    return { fabricId: id, name, manufacturer, sku, yards: buyYards, priceCents };
  });
}
