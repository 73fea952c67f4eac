import { applyFabric, fabricIdsOf, nearestFabrics, quietFabrics, type Design } from '@pressleaf/core';
import type { AppCatalog } from './types';

type Fabrics = Pick<AppCatalog, 'fabric' | 'fabrics'>;

/** The fabric itself, or if it is discontinued the most like it that is still sold and is not among `takenIds`. */
export function onSaleFabricId(id: string, catalog: Fabrics, takenIds: readonly string[] = []): string {
  const fabric = catalog.fabric(id);
  if (!fabric?.discontinued) return id;
  const free = catalog.fabrics.filter(other => !other.discontinued && !takenIds.includes(other.id));
  const quiet = quietFabrics(free);
  return nearestFabrics(fabric.color, quiet.length > 0 ? quiet : free)[0]?.id ?? id;
}

/** A starter quilt, with a stand-in for each fabric that has been discontinued since the app was built. */
export const withFabricsOnSale = (starter: Design, catalog: Fabrics): Design =>
  fabricIdsOf(starter).reduce((design, fabricId) => {
    const standIn = onSaleFabricId(fabricId, catalog, fabricIdsOf(design));
    if (standIn === fabricId) return design;
    return applyFabric({ design, selection: { kind: 'fabric', fabricId } }, standIn, 'everywhere').design;
  }, starter);
