import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

export const PARTIAL_SUFFIX = '.partial';

/**
 * A reader, or a restart after a crash, finds the old file or the whole new one. write-file-atomic cannot serve here:
 * when the disk fills, it puts the cut-off file in place and reports success.
 */
export async function writeWhole(
  file: string,
  content: string | Uint8Array | Readable,
  { flush = true } = {},
): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  const partial = `${file}.${randomUUID()}${PARTIAL_SUFFIX}`;
  try {
    await writeFile(partial, content, { flush });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}
