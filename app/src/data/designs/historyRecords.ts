import {
  designSchema,
  groupSchema,
  ownMotifSchema,
  placementSchema,
  selectionSchema,
  type History,
  type ListPatch,
  type Step,
} from '@pressleaf/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../../domain/services';
import { parseRecord } from '../storedJson';
import { designPrefix } from './records';

// A step has a key of its own, so a save writes only new steps.
const indexKey = (id: string): string => `${designPrefix(id)}history`;
const stepKey = (id: string, stepId: string): string => `${indexKey(id)}/${stepId}`;

const indexSchema = z
  .object({ stepIds: z.array(z.string()), position: z.int().nonnegative() })
  .refine(({ stepIds, position }) => position <= stepIds.length);

/** Checks the fields that are present. Unlike `partial()`, it fills in no defaults, which would become changes. */
const someOf = <Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<Partial<z.infer<z.ZodObject<Shape>>>> => {
  const partial = z.object(shape).partial();
  return z.custom<Partial<z.infer<z.ZodObject<Shape>>>>(value => partial.safeParse(value).success);
};

const listPatchShape = <Item>(
  item: z.ZodType<Item>,
  fields: z.ZodType<Partial<Item>> = item,
): { [Key in keyof ListPatch<Item>]: z.ZodType<ListPatch<Item>[Key]> } => ({
  removedIds: z.array(z.string()),
  inserted: z.array(z.tuple([z.int(), item])),
  changed: z.array(z.tuple([z.string(), fields])),
});

const moveSchema = z.object({
  selection: selectionSchema,
  patch: z.object({
    ...listPatchShape(placementSchema, someOf(placementSchema.shape)),
    fields: someOf(designSchema.shape),
    ownMotifs: z.object(listPatchShape(ownMotifSchema)).optional(),
    groups: z.object(listPatchShape(groupSchema)).optional(),
  }),
});
const stepSchema = z.object({ id: z.string(), label: z.string(), undo: moveSchema, redo: moveSchema });

export interface StoredHistory {
  readonly history: History;
  /** Of every step that has a row, whether or not it could be read. */
  readonly stepIds: readonly string[];
}

/** Steps build on each other, so undo and redo each reach as far as the nearest step that cannot be read. */
export async function readHistory(storage: KeyValueStorage, id: string): Promise<StoredHistory> {
  // One at a time, since a row that is too large for Android fails the whole read that it is part of.
  const read = async <Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> =>
    parseRecord(schema, await storage.get(key).catch(() => null));
  const { stepIds = [], position = 0 } = (await read(indexKey(id), indexSchema)) ?? {};
  const steps: (Step | null)[] = await Promise.all(stepIds.map(stepId => read(stepKey(id, stepId), stepSchema)));
  const first = steps.slice(0, position).lastIndexOf(null) + 1;
  const end = [...steps, null].indexOf(null, position);
  return {
    history: { steps: steps.slice(first, end).filter(step => step !== null), position: position - first },
    stepIds,
  };
}

interface HistoryWrite {
  readonly entries: Record<string, string>;
  readonly staleKeys: string[];
  readonly stored: StoredHistory;
}

export function historyWrite(id: string, history: History, before: StoredHistory | undefined): HistoryWrite {
  const stepIds = history.steps.map(step => step.id);
  const entries = { [indexKey(id)]: JSON.stringify({ stepIds, position: history.position }) };
  for (const step of history.steps) {
    if (!before?.history.steps.includes(step)) entries[stepKey(id, step.id)] = JSON.stringify(step);
  }
  const staleIds = before?.stepIds.filter(stepId => !stepIds.includes(stepId)) ?? [];
  return { entries, staleKeys: staleIds.map(stepId => stepKey(id, stepId)), stored: { history, stepIds } };
}
