import { designSchema, EMPTY_HISTORY, placementSchema, selectionSchema, type History } from '@pressleaf/core';
import { z } from 'zod';
import type { KeyValueStorage } from '../../domain/services';
import { parseRecord } from '../storedJson';
import { designPrefix } from './records';

// A step has a key of its own, so a save writes only new steps and no value nears Android's 2 MB row.
const indexKey = (id: string): string => `${designPrefix(id)}history`;
const stepKey = (id: string, stepId: string): string => `${indexKey(id)}/${stepId}`;

const indexSchema = z.object({ stepIds: z.array(z.string()), position: z.int().nonnegative() });

/** Checks the fields that are present. Unlike `partial()`, it fills in no defaults, which would become changes. */
const someOf = <Shape extends z.ZodRawShape>(shape: Shape): z.ZodType<Partial<z.infer<z.ZodObject<Shape>>>> => {
  const partial = z.object(shape).partial();
  return z.custom<Partial<z.infer<z.ZodObject<Shape>>>>(value => partial.safeParse(value).success);
};

const moveSchema = z.object({
  selection: selectionSchema,
  patch: z.object({
    fields: someOf(designSchema.shape),
    removedIds: z.array(z.string()),
    inserted: z.array(z.tuple([z.int(), placementSchema])),
    changed: z.array(z.tuple([z.string(), someOf(placementSchema.shape)])),
  }),
});
const stepSchema = z.object({ id: z.string(), label: z.string(), undo: moveSchema, redo: moveSchema });

/** Steps build on each other, so one that is damaged empties the history. The design itself is unharmed. */
export async function readHistory(storage: KeyValueStorage, id: string): Promise<History> {
  const index = parseRecord(indexSchema, await storage.get(indexKey(id)));
  if (!index || index.position > index.stepIds.length) return EMPTY_HISTORY;
  const keys = index.stepIds.map(stepId => stepKey(id, stepId));
  const texts = await storage.getMany(keys);
  const steps = keys.flatMap(key => parseRecord(stepSchema, texts[key]) ?? []);
  return steps.length === keys.length ? { steps, position: index.position } : EMPTY_HISTORY;
}

interface HistoryWrite {
  readonly entries: Record<string, string>;
  readonly staleKeys: string[];
}

export function historyWrite(id: string, { steps, position }: History, stored: History): HistoryWrite {
  const entries = { [indexKey(id)]: JSON.stringify({ stepIds: steps.map(step => step.id), position }) };
  for (const step of steps) if (!stored.steps.includes(step)) entries[stepKey(id, step.id)] = JSON.stringify(step);
  const staleKeys = stored.steps.filter(step => !steps.includes(step)).map(step => stepKey(id, step.id));
  return { entries, staleKeys };
}
