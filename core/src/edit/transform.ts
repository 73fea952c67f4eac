import { boxCenter } from '../geometry/box';
import { applyMatrix, pivotMatrix } from '../geometry/matrix';
import { ORIGIN, type Point } from '../geometry/point';
import { clamp, LimitError, LIMITS, normalizeDegrees, roundStored, type Range } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { boundsOf } from '../quilt/objects';
import type { Design, Placement } from '../schema/design';
import { changeObjects } from './placements';
import { piecesOf, type ObjectIds } from './selection';

/** Resize and turn about the pivot, then shift. */
export interface Motion {
  readonly pivot?: Point;
  readonly factor?: number;
  /** Clockwise. Rounded to a whole degree. */
  readonly degrees?: number;
  readonly shift?: Point;
}

/** The factors that keep every one of the placements within the scale limits. */
export const factorRange = (placements: readonly Placement[]): Range => ({
  min: placements.reduce((least, { scale }) => Math.max(least, LIMITS.scale.min / scale), 0),
  max: placements.reduce((most, { scale }) => Math.min(most, LIMITS.scale.max / scale), Infinity),
});

function storedPosition(inches: number): number {
  if (!(Math.abs(inches) <= LIMITS.positionIn)) {
    throw new LimitError(`Artwork stays within ${LIMITS.positionIn.toLocaleString('en-US')} in of the block`);
  }
  return roundStored(inches);
}

function storedScale(exact: number): number {
  const scale = roundStored(exact);
  if (clamp(scale, LIMITS.scale) !== scale) {
    throw new LimitError(`A motif can be from ${LIMITS.scale.min} to ${LIMITS.scale.max} times its own size`);
  }
  return scale;
}

export function placementAfter(
  placement: Placement,
  { pivot = ORIGIN, factor = 1, degrees = 0, shift = ORIGIN }: Motion,
): Pick<Placement, 'x' | 'y' | 'scale' | 'rotationDeg'> {
  const turn = Math.round(degrees);
  const center = applyMatrix(pivotMatrix(pivot, turn, factor), placement);
  return {
    scale: storedScale(placement.scale * factor),
    x: storedPosition(center.x + shift.x),
    y: storedPosition(center.y + shift.y),
    rotationDeg: normalizeDegrees(placement.rotationDeg + turn),
  };
}

export const transformObjects = (design: Design, objectIds: ObjectIds, motion: Motion): Design =>
  changeObjects(design, objectIds, placement => placementAfter(placement, motion));

export type Axis = 'x' | 'y';

/** Mirrors the objects as one through their centre: `x` swaps left and right. */
export function flipObjects(design: Design, catalog: Catalog, objectIds: ObjectIds, axis: Axis): Design {
  const pieces = piecesOf(design, catalog, objectIds);
  const anchor = pieces[0]?.placement[axis];
  if (anchor === undefined) return design;
  // Rounded from a stored position, alike on both sides and clear of ties, so a second flip finds the same mirror.
  const reach = 2 * (boxCenter(boundsOf(pieces))[axis] - anchor);
  const twiceMirror = 2 * anchor + Math.sign(reach) * roundStored(Math.abs(reach) + Math.PI * 1e-9);
  return changeObjects(design, objectIds, placement => ({
    [axis]: storedPosition(twiceMirror - placement[axis]),
    rotationDeg: normalizeDegrees(-placement.rotationDeg),
    ...(axis === 'x' ? { flipH: !placement.flipH } : { flipV: !placement.flipV }),
  }));
}
