import { inStackOrder, type PlacedPiece } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';
import type { NewId } from '../schema/ids';
import { groupsAround } from './groups';
import { addPlacements, changeObjects } from './placements';
import {
  NO_SELECTION,
  placementsOf,
  selectedIds,
  selectionOf,
  selectObjects,
  type Draft,
  type ObjectIds,
} from './selection';
import { groupAfter, placementAfter, type Motion } from './transform';
import { withoutUnused } from './unused';

type Copy = Pick<Design, 'placements' | 'groups' | 'names' | 'pinnedObjectIds'>;

function copyOf(design: Design, objectIds: ObjectIds, motion: Motion, newId: NewId): Copy {
  const groups = groupsAround(design, objectIds);
  const newIds = new Map([...objectIds, ...groups.map(group => group.id)].map(id => [id, newId()]));
  const copied = (id: string): string => newIds.get(id) ?? id;
  return {
    placements: inStackOrder(placementsOf(design, objectIds)).map(placement => ({
      ...placement,
      ...placementAfter(placement, motion),
      id: newId(),
      objectId: copied(placement.objectId),
      groupId: placement.groupId && copied(placement.groupId),
      locked: false,
    })),
    groups: groups.map(group => ({
      ...groupAfter(group, motion),
      id: copied(group.id),
      parentId: group.parentId && copied(group.parentId),
    })),
    names: design.names.filter(({ id }) => newIds.has(id)).map(({ id, name }) => ({ id: copied(id), name })),
    pinnedObjectIds: design.pinnedObjectIds.filter(id => newIds.has(id)).map(copied),
  };
}

/** Adds an unlocked copy of the objects for each motion, with their groups, names and pins, and selects the copies. */
export function copyObjects(design: Design, objectIds: ObjectIds, motions: readonly Motion[], newId: NewId): Draft {
  const copies = motions.map(motion => copyOf(design, objectIds, motion, newId));
  const extended = {
    ...design,
    groups: [design, ...copies].flatMap(each => each.groups),
    names: [design, ...copies].flatMap(each => each.names),
    pinnedObjectIds: [design, ...copies].flatMap(each => each.pinnedObjectIds),
  };
  return addPlacements(
    extended,
    copies.flatMap(copy => copy.placements),
  );
}

export function duplicateObjects(design: Design, objectIds: ObjectIds, newId: NewId): Draft {
  const offsetIn = Math.min(design.blockWidthIn, design.blockHeightIn) / 20;
  return copyObjects(design, objectIds, [{ shift: { x: offsetIn, y: offsetIn } }], newId);
}

export function deletePlacements(design: Design, deleted: readonly Placement[]): Draft {
  const gone = new Set(deleted.map(placement => placement.id));
  const placements = design.placements.filter(placement => !gone.has(placement.id));
  return { design: withoutUnused({ ...design, placements }), selection: NO_SELECTION };
}

/** Deletes some pieces of the objects, and selects what is left of them. */
export function deletePiecesOf(design: Design, objectIds: ObjectIds, pieces: readonly PlacedPiece[]): Draft {
  const placements = pieces.map(piece => piece.placement);
  const rest = deletePlacements(design, placements).design;
  return { design: rest, selection: selectObjects(rest, objectIds) };
}

export const deleteObjects = (design: Design, objectIds: ObjectIds): Draft =>
  deletePlacements(design, placementsOf(design, objectIds));

export const setLocked = (design: Design, objectIds: ObjectIds, locked: boolean): Design =>
  changeObjects(design, objectIds, () => ({ locked }));

/** Makes each selected piece an object of its own. A piece that was picked stays selected. */
export function breakApart({ design, selection }: Draft, newId: NewId): Draft {
  const broken = changeObjects(design, selectedIds(selection), () => ({ objectId: newId(), groupId: null }));
  const pickedId = selection.kind === 'objects' ? selection.placementId : undefined;
  const pinned = new Set(design.pinnedObjectIds);
  const stillPinned = broken.placements.filter((_, index) => pinned.has(design.placements[index]?.objectId ?? ''));
  return {
    design: { ...broken, pinnedObjectIds: [...new Set(stillPinned.map(({ objectId }) => objectId))] },
    selection: selectionOf(broken.placements.filter(({ id }) => id === pickedId)),
  };
}
