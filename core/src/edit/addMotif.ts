import { boxHeight, boxWidth, type Box } from '../geometry/box';
import type { Point } from '../geometry/point';
import { clamp, LIMITS, roundStored } from '../limits';
import { blockBox, cuttingBox, quiltBox } from '../quilt/frame';
import type { Design, Placement } from '../schema/design';
import { OWN_PREFIX, type NewId } from '../schema/ids';
import { BACKDROP_TAG, type Motif } from '../schema/motif';
import { addPlacements } from './placements';
import type { Draft } from './selection';

/** New artwork leaves a margin of background showing. */
export const BLOCK_FILL = 0.85;
/** Motifs are drawn at a size for blocks up to this one. On a larger block they start larger in proportion. */
const DRAWN_FOR_BLOCK_IN = 30;
/** A backdrop keeps its own proportions on a block up to this much wider than it is tall. */
const LANDSCAPE_RATIO = 1.25;

type NewPlacement = Pick<Placement, 'x' | 'y' | 'scale'> &
  Partial<Pick<Placement, 'fabricId' | 'groupId' | 'underBorders' | 'stretch'>>;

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
    stretch: roundStored(placement.stretch ?? 1),
  }));
}

/** The center nearest to a point at which something of this size lies within a box. */
export function centerWithin(box: Box, at: Point, widthIn: number, heightIn: number): Point {
  return {
    x: clamp(at.x, { min: box.left + widthIn / 2, max: box.right - widthIn / 2 }),
    y: clamp(at.y, { min: box.top + heightIn / 2, max: box.bottom - heightIn / 2 }),
  };
}

/** Hills and water span the block, tucked into its seam. On a wide block they are made lower to suit. */
function backdropPlacement(design: Design, motif: Motif, at: Point): NewPlacement {
  const room = cuttingBox(design, true);
  const scale = boxWidth(room) / motif.widthIn;
  const heightScale = Math.min(
    scale,
    (LANDSCAPE_RATIO * boxHeight(room)) / motif.widthIn,
    boxHeight(room) / motif.heightIn,
  );
  const stretch = clamp(heightScale / scale, LIMITS.stretch);
  return {
    ...centerWithin(room, at, boxWidth(room), motif.heightIn * scale * stretch),
    scale,
    stretch,
    underBorders: true,
  };
}

export function figurePlacement(
  design: Design,
  motif: Pick<Motif, 'widthIn' | 'heightIn' | 'minScale'>,
  at: Point,
  visible?: Box,
): NewPlacement {
  const scaleToFit = (box: Box): number =>
    BLOCK_FILL * Math.min(boxWidth(box) / motif.widthIn, boxHeight(box) / motif.heightIn);
  const suited = Math.max(1, Math.min(design.blockWidthIn, design.blockHeightIn) / DRAWN_FOR_BLOCK_IN);
  const inView = visible ? Math.max(scaleToFit(visible), motif.minScale) : Infinity;
  const scale = clamp(Math.min(suited, inView, scaleToFit(blockBox(design))), LIMITS.scale);
  return { ...centerWithin(quiltBox(design), at, motif.widthIn * scale, motif.heightIn * scale), scale };
}

/**
 * Adds a motif as near to a point as leaves it wholly on the quilt, at a size that suits the block. It is made smaller
 * to fit the `visible` part of the quilt, though not so small that it could not be cut.
 */
export function addMotif(design: Design, motif: Motif, at: Point, newId: NewId, visible?: Box): Draft {
  const placement = motif.tags.includes(BACKDROP_TAG)
    ? backdropPlacement(design, motif, at)
    : figurePlacement(design, motif, at, visible);
  // A design carries its own copy of a motif from the quilter's shelf.
  const needsCopy = motif.id.startsWith(OWN_PREFIX) && design.ownMotifs.every(own => own.id !== motif.id);
  const ownMotifs = needsCopy ? [...design.ownMotifs, motif] : design.ownMotifs;
  return addPlacements({ ...design, ownMotifs }, motifPlacements(motif, placement, newId));
}

/** Adds a motif of the design's own, at its own size. */
export function addOwnMotif(design: Design, motif: Motif, center: Point, newId: NewId): Draft {
  const withMotif = { ...design, ownMotifs: [...design.ownMotifs, motif] };
  const underBorders = motif.tags.includes(BACKDROP_TAG);
  return addPlacements(withMotif, motifPlacements(motif, { ...center, scale: 1, underBorders }, newId));
}
