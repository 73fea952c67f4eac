import type { Fabric } from '@pressleaf/core';
import memoizeOne from 'memoize-one';
import { WordIndex } from './WordIndex';
import type { ListedMotif } from './types';

export const motifIndex = memoizeOne(
  (motifs: readonly ListedMotif[]) =>
    new WordIndex(motifs, motif => [[motif.title], motif.tags, [motif.category, motif.pack?.title ?? '']]),
);

export const fabricIndex = memoizeOne(
  (fabrics: readonly Fabric[]) => new WordIndex(fabrics, fabric => [[fabric.name, fabric.sku], [fabric.colorFamily]]),
);
