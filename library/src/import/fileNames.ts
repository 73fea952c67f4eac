import path from 'node:path';
import { slugOf } from '@pressleaf/core';
import { hashOf } from '../catalog/fingerprint';

const TITLE_LENGTH = 80;

const stemOf = (file: string): string => path.parse(file).name.normalize();

export function motifIdOf(file: string): string {
  const slug = slugOf(stemOf(file));
  // A name in another script leaves no slug, and pack.json is not a motif.
  return slug === '' || slug === 'pack' ? `motif-${hashOf(stemOf(file))}` : slug;
}

export const titleOf = (file: string): string =>
  stemOf(file)
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .replace(/(?<=^| )\p{Ll}/gu, letter => letter.toUpperCase())
    .slice(0, TITLE_LENGTH);
