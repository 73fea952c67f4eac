import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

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

/** Leaves an equal file alone, and never shows a reader half of a new one. */
export function writeWhole(file: string, content: string | Buffer): void {
  if (fs.existsSync(file) && fs.readFileSync(file).equals(Buffer.from(content))) return;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  const partial = path.join(path.dirname(file), `.${path.basename(file)}.${process.pid}`);
  fs.writeFileSync(partial, content);
  fs.renameSync(partial, file);
}
