import type { z } from 'zod';
import { reportError, services } from '../domain/services';

/** Null when the key is missing, or holds something unreadable, which is reported. */
export async function readJson<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const text = await services().storage.get(key);
  if (text === null) return null;
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    reportError(error);
    return null;
  }
}

export const writeJson = (key: string, value: unknown): Promise<void> =>
  services().storage.set(key, JSON.stringify(value));
