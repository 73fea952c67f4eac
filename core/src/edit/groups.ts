import { groupBy } from '../collections';
import { groupIdsAround, groupOf } from '../quilt/groups';
import { groupAngleOf } from '../quilt/turnedBox';
import type { Design } from '../schema/design';
import type { Group } from '../schema/group';
import { changeObjects, withinLimits } from './placements';
import { placementsOf, selectedIds, selectObjects, type ObjectIds } from './selection';

export const plainGroup = (id: string, angleDeg = 0): Group => ({ id, parentId: null, angleDeg, kind: 'group' });

/** Every group around the objects. One that the design does not list is given the entry that it would have. */
export function groupsAround(design: Design, objectIds: ObjectIds): Group[] {
  const members = groupBy(placementsOf(design, objectIds), placement => placement.groupId);
  const ids = new Set([...members.values()].flatMap(([first]) => groupIdsAround(design, first)));
  return [...ids].map(id => groupOf(design, id) ?? plainGroup(id, groupAngleOf(design, id, members.get(id) ?? [])));
}

/** Replaces the entries that have these groups' ids, and adds the rest. */
export function withGroups(design: Design, changed: readonly Group[]): Design {
  if (changed.length === 0) return design;
  return { ...design, groups: [...new Map([...design.groups, ...changed].map(group => [group.id, group])).values()] };
}

const withAllGroupedWith = (design: Design, objectIds: ObjectIds): ObjectIds =>
  selectedIds(selectObjects(design, objectIds));

/** Puts objects into a new group. Their own groups go inside it, and nothing moves in the stack. */
export function groupObjects(design: Design, objectIds: ObjectIds, group: Group): Design {
  const outermost = groupsAround(design, withAllGroupedWith(design, objectIds)).filter(each => each.parentId === null);
  const joined = changeObjects(design, objectIds, ({ groupId }) => ({ groupId: groupId ?? group.id }));
  return withinLimits(withGroups(joined, [...outermost.map(inner => ({ ...inner, parentId: group.id })), group]));
}

/** Takes away the outermost group around the objects. The groups inside it stay whole. */
export function ungroupObjects(design: Design, objectIds: ObjectIds): Design {
  const gone = new Set(groupsAround(design, objectIds).flatMap(group => (group.parentId === null ? group.id : [])));
  const unlessGone = (id: string | null): string | null => (id !== null && gone.has(id) ? null : id);
  return {
    ...changeObjects(design, withAllGroupedWith(design, objectIds), ({ groupId }) => ({
      groupId: unlessGone(groupId),
    })),
    groups: design.groups
      .filter(({ id }) => !gone.has(id))
      .map(group => ({ ...group, parentId: unlessGone(group.parentId) })),
  };
}

/** Names an object or a group. An empty name gives it back the one that it came with. */
export function setName(design: Design, id: string, name: string): Design {
  const names = new Map([...design.names, { id, name }].map(entry => [entry.id, entry]));
  return withinLimits({ ...design, names: [...names.values()].filter(entry => entry.name !== '') });
}
