import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import type { Readable } from 'node:stream';

export const PARTIAL_SUFFIX = '.partial';

/** A reader, or a restart after a crash, finds the old file or the whole new one. */
export async function writeWhole(path: string, content: string | Uint8Array | Readable): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const partial = `${path}.${randomUUID()}${PARTIAL_SUFFIX}`;
  try {
    await writeFile(partial, content, { flush: true });
    await rename(partial, path);
  } finally {
    await removePath(partial);
  }
}

export const removePath = (path: string): Promise<void> => rm(path, { recursive: true, force: true, maxRetries: 3 });
