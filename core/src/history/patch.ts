import type { Design, Placement } from '../schema/design';

/** What turns one design into another. Edits never reorder `placements`, only change `z`. */
export interface DesignPatch {
  readonly fields: Partial<Omit<Design, 'placements'>>;
  readonly removedIds: readonly string[];
  /** With the index that each ends up at, rising. */
  readonly inserted: readonly (readonly [number, Placement])[];
  readonly changed: readonly (readonly [string, Partial<Placement>])[];
}

const isSame = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

function changedFields<Fields extends object>(from: Fields, to: Fields): Partial<Fields> {
  const changed: Partial<Fields> = {};
  for (const key in to) if (!isSame(from[key], to[key])) changed[key] = to[key];
  return changed;
}

export function diffDesigns(from: Design, to: Design): DesignPatch {
  const { placements: before, ...fieldsBefore } = from;
  const { placements: after, ...fieldsAfter } = to;
  const unmatched = new Map<string, Placement>();
  before.forEach((placement, index) => placement !== after[index] && unmatched.set(placement.id, placement));

  const inserted: [number, Placement][] = [];
  const changed: [string, Partial<Placement>][] = [];
  after.forEach((placement, index) => {
    if (placement === before[index]) return;
    const old = unmatched.get(placement.id);
    unmatched.delete(placement.id);
    if (!old) inserted.push([index, placement]);
    if (!old || old === placement) return;
    const fields = changedFields(old, placement);
    if (Object.keys(fields).length > 0) changed.push([placement.id, fields]);
  });
  return { fields: changedFields(fieldsBefore, fieldsAfter), removedIds: [...unmatched.keys()], inserted, changed };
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
