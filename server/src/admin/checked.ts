import type { z } from 'zod';
import { OperatorError } from '../shared/errors';

/** Holds an argument or option to a rule, and names it when it fails. */
export function checked<Value>(name: string, schema: z.ZodType<Value>, given: unknown): Value {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  throw new OperatorError(given === undefined ? `Give ${name}.` : `${name}: ${result.error.issues[0]?.message}.`);
}
