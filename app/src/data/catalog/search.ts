import type { Fabric } from '@pressleaf/core';
import memoizeOne from 'memoize-one';
import { WordIndex } from './WordIndex';
import type { ListedMotif } from './types';

/** "Flowers" says what each of its motifs is, so it outranks a tag. "Land, water and sky" does not. */
const motifPhrases = ({ title, category, tags, pack }: ListedMotif): string[][] => [
  [title],
  category.includes(' ') ? [] : [category],
  tags,
  [category, pack?.title ?? ''],
];

export const motifIndex = memoizeOne((motifs: readonly ListedMotif[]) => new WordIndex(motifs, motifPhrases));

export const fabricIndex = memoizeOne(
  (fabrics: readonly Fabric[]) => new WordIndex(fabrics, fabric => [[fabric.name, fabric.sku], [fabric.colorFamily]]),
);
