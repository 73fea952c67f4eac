import { fabricIdsOf } from '../quilt/counts';
import { groupIdsAround } from '../quilt/groups';
import type { Design } from '../schema/design';

/** The same list when all of it is used, so that what is cached on it stays. */
function usedOf<Item>(items: Item[], usedIds: () => Iterable<string>, idOf: (item: Item) => string): Item[] {
  if (items.length === 0) return items;
  const used = new Set(usedIds());
  const kept = items.filter(item => used.has(idOf(item)));
  return kept.length === items.length ? items : kept;
}

/** Drops the shapes, fabrics, groups, names and pins that no part of the quilt refers to any more. */
export function withoutUnused(design: Design): Design {
  const motifIds = (): string[] => design.placements.map(({ motifId }) => motifId);
  const objectIds = (): string[] => design.placements.map(({ objectId }) => objectId);
  const fabricIds = (): string[] => fabricIdsOf(design);
  const groupIds = (): string[] => design.placements.flatMap(placement => groupIdsAround(design, placement));
  const namedIds = (): string[] => [...objectIds(), ...groupIds()];
  const idOf = ({ id }: { id: string }): string => id;
  return {
    ...design,
    ownMotifs: usedOf(design.ownMotifs, motifIds, idOf),
    ownFabrics: usedOf(design.ownFabrics, fabricIds, idOf),
    groups: usedOf(design.groups, groupIds, idOf),
    names: usedOf(design.names, namedIds, idOf),
    pinnedFabricIds: usedOf(design.pinnedFabricIds, fabricIds, id => id),
    pinnedObjectIds: usedOf(design.pinnedObjectIds, objectIds, id => id),
  };
}
