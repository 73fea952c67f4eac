import { LIMITS } from '../limits';
import type { Motif } from '../schema/motif';
import { finishedSize, type Framed } from './frame';

export const TOO_MANY_PIECES = `A design holds at most ${LIMITS.pieces.toLocaleString('en-US')} pieces`;
export const TOO_MANY_BORDERS = `A design holds at most ${LIMITS.borders} borders`;

interface Limited extends Framed {
  readonly placements: readonly unknown[];
  readonly ownMotifs: readonly Motif[];
}

/** The message for the first whole-design limit that is passed, if any. */
export function exceededLimit(design: Limited): string | null {
  if (design.placements.length > LIMITS.pieces) return TOO_MANY_PIECES;
  if (design.borders.length > LIMITS.borders) return TOO_MANY_BORDERS;
  const { widthIn, heightIn } = finishedSize(design);
  if (Math.max(widthIn, heightIn) > LIMITS.finishedSideIn) {
    return `A finished quilt is at most ${LIMITS.finishedSideIn} in on a side`;
  }
  if (JSON.stringify(design.ownMotifs).length > LIMITS.drawnShapeBytes) {
    return `A design holds at most ${LIMITS.drawnShapeBytes / 1000} KB of drawn shapes`;
  }
  return null;
}
