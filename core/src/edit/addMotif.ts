import type { Point } from '../geometry/point';
import { clamp, LIMITS, roundStored } from '../limits';
import { SEAM_ALLOWANCE_IN } from '../quilt/frame';
import type { Design, Placement } from '../schema/design';
import type { NewId } from '../schema/ids';
import { BACKDROP_TAG, type Motif } from '../schema/motif';
import { addPlacements } from './placements';
import type { Draft } from './selection';

/** New artwork leaves a margin of background showing. */
export const BLOCK_FILL = 0.85;

type NewPlacement = Pick<Placement, 'x' | 'y' | 'scale'> &
  Partial<Pick<Placement, 'fabricId' | 'groupId' | 'underBorders'>>;

/** One upright object. */
export function motifPlacements(motif: Motif, placement: NewPlacement, newId: NewId): Omit<Placement, 'z'>[] {
  const objectId = newId();
  return motif.pieces.map(piece => ({
    id: newId(),
    objectId,
    motifId: motif.id,
    pieceId: piece.pieceId,
    fabricId: placement.fabricId ?? piece.defaultFabricId,
    x: roundStored(placement.x),
    y: roundStored(placement.y),
    scale: roundStored(clamp(placement.scale, LIMITS.scale)),
    rotationDeg: 0,
    flipH: false,
    flipV: false,
    groupId: placement.groupId ?? null,
    underBorders: placement.underBorders ?? false,
    locked: false,
    stretch: 1,
  }));
}

/** Adds a motif at its own size, or smaller to fit the block. Hills and water span the block, tucked into its seam. */
export function addMotif(design: Design, motif: Motif, at: Point, newId: NewId): Draft {
  const { blockWidthIn: width, blockHeightIn: height } = design;
  const y = clamp(at.y, { min: 0, max: height });
  const placement: NewPlacement = motif.tags.includes(BACKDROP_TAG)
    ? { x: width / 2, y, scale: (width + 2 * SEAM_ALLOWANCE_IN) / motif.widthIn, underBorders: true }
    : {
        x: clamp(at.x, { min: 0, max: width }),
        y,
        scale: Math.min(1, (BLOCK_FILL * width) / motif.widthIn, (BLOCK_FILL * height) / motif.heightIn),
      };
  return addPlacements(design, motifPlacements(motif, placement, newId));
}
