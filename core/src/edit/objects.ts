import { inStackOrder } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';
import type { NewId } from '../schema/ids';
import { addPlacements, changeObjects } from './placements';
import { NO_SELECTION, placementsOf, selectedIds, selectionOf, type Draft, type ObjectIds } from './selection';
import { placementAfter, type Motion } from './transform';
import { withoutUnused } from './unused';

/** Unlocked copies with ids of their own, grouped as the originals are. */
export function copyPlacements(placements: readonly Placement[], motion: Motion, newId: NewId): Placement[] {
  const twins = new Map<string, string>();
  const twinOf = (id: string): string => {
    const twin = twins.get(id) ?? newId();
    twins.set(id, twin);
    return twin;
  };
  return inStackOrder(placements).map(placement => ({
    ...placement,
    ...placementAfter(placement, motion),
    id: newId(),
    objectId: twinOf(placement.objectId),
    groupId: placement.groupId && twinOf(placement.groupId),
    locked: false,
  }));
}

export function duplicateObjects(design: Design, objectIds: ObjectIds, newId: NewId): Draft {
  const offsetIn = Math.min(design.blockWidthIn, design.blockHeightIn) / 20;
  const motion = { shift: { x: offsetIn, y: offsetIn } };
  return addPlacements(design, copyPlacements(placementsOf(design, objectIds), motion, newId));
}

export function deletePlacements(design: Design, deleted: readonly Placement[]): Draft {
  const gone = new Set(deleted.map(placement => placement.id));
  const placements = design.placements.filter(placement => !gone.has(placement.id));
  return { design: withoutUnused({ ...design, placements }), selection: NO_SELECTION };
}

export const deleteObjects = (design: Design, objectIds: ObjectIds): Draft =>
  deletePlacements(design, placementsOf(design, objectIds));

export const setLocked = (design: Design, objectIds: ObjectIds, locked: boolean): Design =>
  changeObjects(design, objectIds, () => ({ locked }));

/** A null group id ungroups. */
export const setGroup = (design: Design, objectIds: ObjectIds, groupId: string | null): Design =>
  changeObjects(design, objectIds, () => ({ groupId }));

/** Makes each selected piece an object of its own. A piece that was picked stays selected. */
export function breakApart({ design, selection }: Draft, newId: NewId): Draft {
  const broken = changeObjects(design, selectedIds(selection), () => ({ objectId: newId(), groupId: null }));
  const pickedId = selection.kind === 'objects' ? selection.placementId : undefined;
  return { design: broken, selection: selectionOf(broken.placements.filter(({ id }) => id === pickedId)) };
}
