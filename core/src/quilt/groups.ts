import { cached } from '../cached';
import type { Design, Placement } from '../schema/design';
import type { Group } from '../schema/group';

const groupsById = cached((groups: readonly Group[]) => new Map(groups.map(group => [group.id, group])));

/** Undefined for a plain group that the design does not list, as release 1.0.0 made them. */
export const groupOf = ({ groups }: Design, id: string): Group | undefined => groupsById(groups).get(id);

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
