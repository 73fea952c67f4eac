import type { Catalog } from '../quilt/catalog';
import { fabricIdsOf } from '../quilt/counts';
import type { Design } from '../schema/design';
import { withinLimits } from './placements';

/** Copies into a design the photographed fabrics that it has come to use, so that it never depends on the shelf. */
export function withOwnFabrics(design: Design, { ownFabrics }: Catalog): Design {
  if (!ownFabrics?.size) return design;
  const usedIds = fabricIdsOf(design);
  const kept = design.ownFabrics.filter(({ id }) => usedIds.includes(id));
  const added = usedIds.flatMap(id => (kept.some(fabric => fabric.id === id) ? [] : (ownFabrics.get(id) ?? [])));
  return added.length === 0 ? design : withinLimits({ ...design, ownFabrics: [...kept, ...added] });
}

const CHANGEABLE = ['name', 'repeatIn', 'directional'] as const;

/** Brings a design's copy of one fabric up to date, after its name or width was changed on the shelf. */
export function refreshOwnFabric(design: Design, { ownFabrics }: Catalog, fabricId: string): Design {
  const latest = ownFabrics?.get(fabricId);
  const copy = design.ownFabrics.find(({ id }) => id === fabricId);
  if (!latest || !copy || CHANGEABLE.every(field => copy[field] === latest[field])) return design;
  return { ...design, ownFabrics: design.ownFabrics.map(fabric => (fabric === copy ? latest : fabric)) };
}
