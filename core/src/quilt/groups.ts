import type { Design, Placement } from '../schema/design';
import type { Group } from '../schema/group';

const groupsById = new WeakMap<readonly Group[], ReadonlyMap<string, Group>>();

/** Undefined for a plain group that the design does not list, as release 1.0.0 made them. */
export function groupOf({ groups }: Design, id: string): Group | undefined {
  let byId = groupsById.get(groups);
  if (!byId) groupsById.set(groups, (byId = new Map(groups.map(group => [group.id, group]))));
  return byId.get(id);
}

/** The ids of the groups that hold a piece, from the innermost to the outermost. */
export function groupIdsAround(design: Design, { groupId }: Placement): string[] {
  const ids: string[] = [];
  for (let id = groupId; id; id = groupOf(design, id)?.parentId ?? null) ids.push(id);
  return ids;
}

/** A unit is what one tap selects: the outermost group around a piece, or else its object. */
export const unitIdOf = (design: Design, placement: Placement): string =>
  (placement.groupId && groupIdsAround(design, placement).pop()) ?? placement.objectId;

/** What the quilter has named an object or a group, if anything. */
export const givenName = ({ names }: Design, id: string): string | undefined =>
  names.find(entry => entry.id === id)?.name;
