import { existsSync, readFileSync, statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { designSchema, pictureIdsIn, type Design } from '@pressleaf/core';
import { z } from 'zod';

/** Several times the largest legal design, however it is indented. */
const MOST_MEGABYTES = 20;
const MOST_PROBLEMS_SHOWN = 5;

function parseJson(bytes: Buffer, file: string): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    const problem = error instanceof SyntaxError ? `valid JSON: ${error.message}` : 'UTF-8 text. Save it as UTF-8.';
    throw new Error(`${file} is not ${problem}`, { cause: error });
  }
}

/** Every error names the file and the cause. */
export async function readDesignFile(file: string): Promise<Design> {
  const found = statSync(file, { throwIfNoEntry: false });
  if (!found) throw new Error(`There is no file ${file}`);
  if (found.isDirectory()) throw new Error(`${file} is a folder, not a design file`);
  if (found.size > MOST_MEGABYTES * 1e6)
    throw new Error(`${file} is over ${MOST_MEGABYTES} MB, too large for a design`);

  const { data, error } = designSchema.safeParse(parseJson(await readFile(file), file));
  if (data) return data;
  const problems = z.prettifyError(new z.ZodError(error.issues.slice(0, MOST_PROBLEMS_SHOWN)));
  throw new Error(`${file} is not a valid design:\n${problems}`);
}

/** The pictures of a design's own fabrics that lie beside its file, each named by its id. */
export function readPicturesBeside(file: string, design: Design): Map<string, Buffer> {
  const pathOf = (id: string): string => join(dirname(file), `${id}.jpg`);
  const found = pictureIdsIn(design).filter(id => existsSync(pathOf(id)));
  return new Map(found.map(id => [id, readFileSync(pathOf(id))]));
}
