import { createHash } from 'node:crypto';
import type { Motif } from '@pressleaf/core';

export const hashOf = (...parts: string[]): string =>
  createHash('sha256').update(parts.join('\0')).digest('hex').slice(0, 16);

/** Covers what may never change once a motif is released: its pieces' ids, order and outlines. */
export const geometryFingerprint = ({ pieces }: Pick<Motif, 'pieces'>): string =>
  hashOf(...pieces.flatMap(piece => [piece.pieceId, piece.pathData]));
