import type { Design, Placement } from '../schema/design';

/** What turns one design into another. Edits never reorder `placements`, only change `z`. */
export interface DesignPatch {
  readonly fields: Partial<Omit<Design, 'placements'>>;
  readonly removedIds: readonly string[];
  /** With the index that each ends up at, rising. */
  readonly inserted: readonly (readonly [number, Placement])[];
  readonly changed: readonly (readonly [string, Partial<Placement>])[];
}

const holdsTheSame = (a: unknown, b: unknown): boolean =>
  typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b);

/** The fields that differ, as they were and as they are. Null when none does. */
function changedFields<Fields extends object>(from: Fields, to: Fields): [Partial<Fields>, Partial<Fields>] | null {
  let changed: [Partial<Fields>, Partial<Fields>] | null = null;
  for (const key in to) {
    if (from[key] === to[key] || holdsTheSame(from[key], to[key])) continue;
    changed ??= [{}, {}];
    changed[0][key] = from[key];
    changed[1][key] = to[key];
  }
  return changed;
}

type Indexed = [number, Placement];
type Changed = [string, Partial<Placement>];

export function diffDesigns(from: Design, to: Design): { forward: DesignPatch; back: DesignPatch } {
  const { placements: before, ...fieldsBefore } = from;
  const { placements: after, ...fieldsAfter } = to;
  const unmatched = new Map<string, Indexed>();
  before.forEach((placement, index) => placement !== after[index] && unmatched.set(placement.id, [index, placement]));

  const added: Indexed[] = [];
  const [were, are]: [Changed[], Changed[]] = [[], []];
  after.forEach((placement, index) => {
    if (placement === before[index]) return;
    const old = unmatched.get(placement.id)?.[1];
    unmatched.delete(placement.id);
    if (!old) added.push([index, placement]);
    const fields = old && old !== placement && changedFields(old, placement);
    if (!fields) return;
    were.push([placement.id, fields[0]]);
    are.push([placement.id, fields[1]]);
  });

  const removed = [...unmatched.values()];
  const [oldFields, newFields] = changedFields(fieldsBefore, fieldsAfter) ?? [{}, {}];
  const idsOf = (list: readonly Indexed[]): string[] => list.map(([, { id }]) => id);
  return {
    forward: { fields: newFields, removedIds: idsOf(removed), inserted: added, changed: are },
    back: { fields: oldFields, removedIds: idsOf(added), inserted: removed, changed: were },
  };
}

export const isEmptyPatch = ({ fields, removedIds, inserted, changed }: DesignPatch): boolean =>
  Object.keys(fields).length + removedIds.length + inserted.length + changed.length === 0;

export function applyPatch(design: Design, patch: DesignPatch): Design {
  const removed = new Set(patch.removedIds);
  const changed = new Map(patch.changed);
  const placements = design.placements
    .filter(placement => !removed.has(placement.id))
    .map(placement => (changed.has(placement.id) ? { ...placement, ...changed.get(placement.id) } : placement));
  for (const [index, placement] of patch.inserted) placements.splice(index, 0, placement);
  return { ...design, ...patch.fields, placements };
}
