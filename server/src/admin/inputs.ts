import { emailSchema } from '@pressleaf/core/api';
import sharp, { type ResizeOptions } from 'sharp';
import type { z } from 'zod';
import { OperatorError } from '../shared/errors';

/** Checks a command's argument or option against a schema. The error names the argument. */
export function checked<Value>(name: string, schema: z.ZodType<Value>, given: unknown): Value {
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  throw new OperatorError(given === undefined ? `Give ${name}.` : `${name}: ${result.error.issues[0]?.message}.`);
}

export const emailOf = (typed: string): string => checked(typed, emailSchema, typed);

export async function readAsJpeg(file: string, size: ResizeOptions): Promise<Buffer> {
  try {
    return await sharp(file).autoOrient().resize(size).flatten({ background: 'white' }).jpeg().toBuffer();
  } catch (cause) {
    throw new OperatorError(`${file} could not be read as a picture. Use a JPEG or PNG`, { cause });
  }
}
