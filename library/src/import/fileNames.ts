import path from 'node:path';
import { slugOf } from '@pressleaf/core';
import { hashOf } from '../catalog/fingerprint';

const TITLE_LENGTH = 80;
/** Two such parts and a hyphen fit in an id. */
const ID_PART_LENGTH = 23;

const stemOf = (file: string): string => path.parse(file).name.normalize();

export function motifIdOf(file: string): string {
  const slug = slugOf(stemOf(file));
  // A name in another script leaves no slug, and pack.json is not a motif.
  return slug === '' || slug === 'pack' ? `motif-${hashOf(stemOf(file))}` : slug;
}

const titleOf = (file: string): string =>
  stemOf(file)
    .replace(/[\s_-]+/g, ' ')
    .trim()
    .replace(/(?<=^| )\p{Ll}/gu, letter => letter.toUpperCase())
    .slice(0, TITLE_LENGTH);

/** The id and title of a file's motif, or of the one on a page of it, which has a name or else a number. */
export function namesOf(file: string, pageName: string | undefined): { id: string; title: string } {
  const id = motifIdOf(file);
  const title = titleOf(file) || id;
  if (!pageName) return { id, title };
  return {
    id: `${slugOf(id, ID_PART_LENGTH)}-${slugOf(pageName, ID_PART_LENGTH) || hashOf(pageName)}`,
    title: (/^\d+$/.test(pageName) ? `${title} ${pageName}` : pageName).slice(0, TITLE_LENGTH),
  };
}
