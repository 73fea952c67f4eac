import type { z } from 'zod';
import { reportError, services } from '../domain/services';

/** Null when the text is missing or damaged. */
export function parseRecord<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
  onDamage?: (error: unknown) => void,
): Value | null {
  if (text === null || text === undefined) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    onDamage?.(error);
    return null;
  }
}

/** Null when the key is missing, or holds something unreadable, which is reported. */
export const readJson = async <Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> =>
  parseRecord(schema, await services().storage.get(key), reportError);

export const writeJson = (key: string, value: unknown): Promise<void> =>
  services().storage.set(key, JSON.stringify(value));
