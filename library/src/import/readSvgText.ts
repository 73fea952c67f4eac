import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { decodeBuffer } from 'encoding-sniffer';
import { messageOf } from '../messageOf';
import { brokenFile, ImportError } from './ImportError';

const MOST_BYTES = 5 * 1024 * 1024;

const tooLarge = (): ImportError =>
  new ImportError('It is over the 5 MB limit', 'Delete any photos in it and simplify its paths');

function unzipped(bytes: Buffer): Buffer {
  try {
    return gunzipSync(bytes, { maxOutputLength: MOST_BYTES });
  } catch (error) {
    throw error instanceof RangeError ? tooLarge() : brokenFile(messageOf(error));
  }
}

export function readSvgText(file: string): string {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ImportError('There is no such file', 'Check its name and folder');
  if (stats.size > MOST_BYTES) throw tooLarge();
  const bytes = fs.readFileSync(file);
  return decodeBuffer(/\.svgz$/i.test(file) ? unzipped(bytes) : bytes, { defaultEncoding: 'UTF-8' });
}
