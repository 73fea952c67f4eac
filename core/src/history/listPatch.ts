interface Item {
  readonly id: string;
}

/** What turns one list of things with ids into another. */
export interface ListPatch<Each> {
  readonly removedIds: readonly string[];
  /** With the index that each ends up at, rising. */
  readonly inserted: readonly (readonly [number, Each])[];
  readonly changed: readonly (readonly [string, Partial<Each>])[];
}

export interface BothWays<Patch> {
  readonly forward: Patch;
  readonly back: Patch;
}

const holdsTheSame = (a: unknown, b: unknown): boolean =>
  typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b);

/** The fields that differ, as they are and as they were. Null when none does. */
export function diffFields<Fields extends object>(from: Fields, to: Fields): BothWays<Partial<Fields>> | null {
  let changed: BothWays<Partial<Fields>> | null = null;
  for (const key in to) {
    if (from[key] === to[key] || holdsTheSame(from[key], to[key])) continue;
    changed ??= { forward: {}, back: {} };
    changed.forward[key] = to[key];
    changed.back[key] = from[key];
  }
  return changed;
}

type Indexed<Each> = readonly [number, Each];

/**
 * An item that changed is stored as its changed `fields`, or `whole`. Items with optional fields are stored whole,
 * since JSON cannot say that a field went away.
 */
export function diffLists<Each extends Item>(
  before: readonly Each[],
  after: readonly Each[],
  store: 'fields' | 'whole',
): BothWays<ListPatch<Each>> {
  const unmatched = new Map<string, Indexed<Each>>();
  before.forEach((item, index) => item !== after[index] && unmatched.set(item.id, [index, item]));

  const added: Indexed<Each>[] = [];
  const are: [string, Partial<Each>][] = [];
  const were: [string, Partial<Each>][] = [];
  let lastKept = -1;
  after.forEach((item, index) => {
    if (item === before[index]) {
      if (index > lastKept) return void (lastKept = index);
      unmatched.set(item.id, [index, item]);
    }
    const [oldIndex, old] = unmatched.get(item.id) ?? [-1, item];
    const fields = old === item ? null : diffFields(old, item);
    // An item that moved ahead of one already kept is taken out and put in again.
    if (oldIndex <= lastKept || (fields && store === 'whole')) return void added.push([index, item]);
    lastKept = oldIndex;
    unmatched.delete(item.id);
    if (!fields) return;
    are.push([item.id, fields.forward]);
    were.push([item.id, fields.back]);
  });

  const removed = [...unmatched.values()].sort(([a], [b]) => a - b);
  const idsOf = (list: readonly Indexed<Each>[]): string[] => list.map(([, { id }]) => id);
  return {
    forward: { removedIds: idsOf(removed), inserted: added, changed: are },
    back: { removedIds: idsOf(added), inserted: removed, changed: were },
  };
}

export const changesNothing = ({ removedIds, inserted, changed }: ListPatch<unknown>): boolean =>
  removedIds.length + inserted.length + changed.length === 0;

export function patchList<Each extends Item>(items: Each[], patch: ListPatch<Each> | undefined): Each[] {
  if (!patch || changesNothing(patch)) return items;
  const removed = new Set(patch.removedIds);
  const changed = new Map(patch.changed);
  const patched = items
    .filter(item => !removed.has(item.id))
    .map(item => (changed.has(item.id) ? { ...item, ...changed.get(item.id) } : item));
  for (const [index, item] of patch.inserted) patched.splice(index, 0, item);
  return patched;
}
