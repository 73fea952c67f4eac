import { LIMITS, TOO_MANY_PIECES } from '@pressleaf/core';
import type { z } from 'zod';
import { ApiError } from '../errors';

export const UNREADABLE_REQUEST = 'The request could not be read.';

const utf8 = new TextDecoder();

/** A body stays as bytes until its route asks for it, so none is parsed for a caller who is then turned away. */
export function parseJson(body: Uint8Array): unknown {
  try {
    return body.length > 0 ? JSON.parse(utf8.decode(body)) : undefined;
  } catch {
    throw new ApiError('bad_request', UNREADABLE_REQUEST);
  }
}

/** Checked before the schema, because zod would spend minutes describing each fault in a million bad entries. */
const MAX_LIST_ENTRIES = 3 * LIMITS.pieces;

const isContainer = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;

function hasTooManyEntries(input: unknown): boolean {
  let entries = 0;
  const containers = [input].filter(isContainer);
  for (const container of containers) {
    if (Array.isArray(container) && (entries += container.length) > MAX_LIST_ENTRIES) return true;
    for (const key in container) {
      const value = container[key];
      if (isContainer(value)) containers.push(value);
    }
  }
  return false;
}

export function parseInput<Input>(schema: z.ZodType<Input>, value: unknown): Input {
  if (hasTooManyEntries(value)) throw new ApiError('too_large', `That is too much to take. ${TOO_MANY_PIECES}.`);
  const result = schema.safeParse(value ?? {});
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError('invalid_input', issue?.message ?? 'Invalid input', issue?.path.join('.') || undefined);
}
