import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { z } from 'zod';
import { messageOf } from '../messageOf';

/** Sorted paths; none if the folder is missing. */
export function filesIn(dir: string, extension = ''): string[] {
  const names = fs.existsSync(dir) ? fs.readdirSync(dir) : [];
  return names
    .filter(name => name.endsWith(extension) && !name.startsWith('.'))
    .sort()
    .map(name => path.join(dir, name));
}

/** For files that the build wrote and `check` vouches for. */
export const readBuilt = <T>(file: string): T => JSON.parse(fs.readFileSync(file, 'utf8')) as T;

/** For files that a person may have edited. The error names the file and the cause. */
export function readChecked<T>(file: string, schema: z.ZodType<T>): T {
  if (!fs.existsSync(file)) throw new Error(`${file} is missing`);
  try {
    return schema.parse(JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(file))));
  } catch (cause) {
    throw new Error(`${file}: ${cause instanceof z.ZodError ? z.prettifyError(cause) : messageOf(cause)}`, { cause });
  }
}

/** The default export of a drawing's or a design's file. */
export const loadSource = <T>(file: string): T => (createRequire(file)(file) as { default: T }).default;
