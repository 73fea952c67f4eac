import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { LIMITS } from '@pressleaf/core';
import { decodeBuffer } from 'encoding-sniffer';
import { messageOf } from '../messageOf';
import { brokenFile, ImportError } from './ImportError';

const tooLarge = (): ImportError =>
  new ImportError('It is over the 5 MB limit', 'Delete any photos in it and simplify its paths');

function unzipped(bytes: Buffer): Buffer {
  try {
    return gunzipSync(bytes, { maxOutputLength: LIMITS.svgBytes });
  } catch (error) {
    throw error instanceof RangeError ? tooLarge() : brokenFile(messageOf(error));
  }
}

export function svgTextOf(bytes: Buffer, fileName: string): string {
  if (bytes.length > LIMITS.svgBytes) throw tooLarge();
  return decodeBuffer(/\.svgz$/i.test(fileName) ? unzipped(bytes) : bytes, { defaultEncoding: 'UTF-8' });
}

export function readSvgText(file: string): string {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new ImportError('There is no such file', 'Check its name and folder');
  if (stats.size > LIMITS.svgBytes) throw tooLarge();
  return svgTextOf(fs.readFileSync(file), file);
}
