import { cached } from '../cached';
import { sumOf } from '../collections';
import { LIMITS } from '../limits';
import { nestWithinLimit, type Group } from '../schema/group';
import type { Motif } from '../schema/motif';
import { finishedSize, type Framed } from './frame';

export const TOO_MANY_PIECES = `A design holds at most ${LIMITS.pieces.toLocaleString('en-US')} pieces`;
export const TOO_MANY_BORDERS = `A design holds at most ${LIMITS.borders} borders`;
const TOO_MANY_GROUPS = `A design holds at most ${LIMITS.pieces.toLocaleString('en-US')} groups, and as many names`;

interface Limited extends Framed {
  readonly placements: readonly unknown[];
  readonly ownMotifs: readonly Motif[];
  readonly ownFabrics: readonly unknown[];
  readonly groups: readonly Group[];
  readonly names: readonly unknown[];
}

// Every edit checks the limits, and a motif made from a photo is long, so each is measured once.
const bytesOf = cached((motif: Motif) => JSON.stringify(motif).length);

/** The message for the first whole-design limit that is passed, if any. */
export function exceededLimit(design: Limited): string | null {
  if (design.placements.length > LIMITS.pieces) return TOO_MANY_PIECES;
  if (design.borders.length > LIMITS.borders) return TOO_MANY_BORDERS;
  const { widthIn, heightIn } = finishedSize(design);
  if (Math.max(widthIn, heightIn) > LIMITS.finishedSideIn) {
    return `A finished quilt is at most ${LIMITS.finishedSideIn} in on a side`;
  }
  if (sumOf(design.ownMotifs, bytesOf) > LIMITS.ownShapeBytes) {
    return `A design holds at most ${LIMITS.ownShapeBytes / 1e6} MB of your own shapes`;
  }
  if (design.ownFabrics.length > LIMITS.ownFabrics)
    return `A design holds at most ${LIMITS.ownFabrics} of your own fabrics`;
  if (Math.max(design.groups.length, design.names.length) > LIMITS.pieces) return TOO_MANY_GROUPS;
  if (!nestWithinLimit(design.groups)) return `Groups nest at most ${LIMITS.groupDepth} deep`;
  return null;
}
