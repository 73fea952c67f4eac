import { LimitError } from '../limits';
import { exceededLimit } from '../quilt/designLimits';
import type { Design, Placement } from '../schema/design';
import { selectionOf, type Draft, type ObjectIds } from './selection';

export function withinLimits(design: Design): Design {
  const message = exceededLimit(design);
  if (message) throw new LimitError(message);
  return design;
}

/** Other placements keep their identity, which the caches and the undo history rely on. */
export function changeObjects(
  design: Design,
  objectIds: ObjectIds,
  change: (placement: Placement) => Partial<Placement>,
): Design {
  const wanted = new Set(objectIds);
  return {
    ...design,
    placements: design.placements.map(old => (wanted.has(old.objectId) ? { ...old, ...change(old) } : old)),
  };
}

/** Puts new placements, given back to front, on top of their side of the borders, and selects them. */
export function addPlacements(design: Design, added: readonly Omit<Placement, 'z'>[]): Draft {
  const top = design.placements.reduce((highest, placement) => Math.max(highest, placement.z), -1);
  const stacked = added.map((placement, index) => ({ ...placement, z: top + 1 + index }));
  return {
    design: withinLimits({ ...design, placements: [...design.placements, ...stacked] }),
    selection: selectionOf(stacked),
  };
}
