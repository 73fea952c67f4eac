import type { Design, Placement } from '../schema/design';
import type { Group } from '../schema/group';
import type { Motif } from '../schema/motif';
import { changesNothing, diffFields, diffLists, patchList, type BothWays, type ListPatch } from './listPatch';

/** What turns one design into another: a patch of its placements, and whatever else changed. */
export interface DesignPatch extends ListPatch<Placement> {
  readonly fields: Partial<Omit<Design, 'placements'>>;
  readonly ownMotifs?: ListPatch<Motif>;
  readonly groups?: ListPatch<Group>;
}

export function diffDesigns(from: Design, to: Design): BothWays<DesignPatch> {
  const otherFields = ({ placements, ownMotifs, groups, ...fields }: Design): DesignPatch['fields'] => fields;
  const fields = diffFields(otherFields(from), otherFields(to));
  const placements = diffLists(from.placements, to.placements, 'fields');
  const ownMotifs = diffLists(from.ownMotifs, to.ownMotifs, 'whole');
  const groups = diffLists(from.groups, to.groups, 'whole');
  const patchOf = (way: 'forward' | 'back'): DesignPatch => ({
    ...placements[way],
    fields: fields?.[way] ?? {},
    ...(!changesNothing(ownMotifs[way]) && { ownMotifs: ownMotifs[way] }),
    ...(!changesNothing(groups[way]) && { groups: groups[way] }),
  });
  return { forward: patchOf('forward'), back: patchOf('back') };
}

export const isEmptyPatch = (patch: DesignPatch): boolean =>
  changesNothing(patch) && Object.keys(patch.fields).length === 0 && !patch.ownMotifs && !patch.groups;

export const applyPatch = (design: Design, patch: DesignPatch): Design => ({
  ...design,
  placements: patchList(design.placements, patch),
  ownMotifs: patchList(design.ownMotifs, patch.ownMotifs),
  groups: patchList(design.groups, patch.groups),
  ...patch.fields,
});
