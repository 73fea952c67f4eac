import { boxCenter } from '../geometry/box';
import { applyMatrix, pivotMatrix } from '../geometry/matrix';
import { ORIGIN, type Point } from '../geometry/point';
import { clamp, LimitError, LIMITS, normalizeDegrees, roundStored, type Range } from '../limits';
import type { Catalog } from '../quilt/catalog';
import { boundsOf } from '../quilt/objects';
import type { Design, Placement } from '../schema/design';
import type { Group } from '../schema/group';
import { groupsAround, withGroups } from './groups';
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

export function storedScale(exact: number): number {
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

export const groupAfter = (group: Group, { degrees = 0, factor = 1 }: Motion): Group => ({
  ...group,
  ...(group.kind === 'wreath' && { factor: group.factor * factor }),
  angleDeg: normalizeDegrees(group.angleDeg + Math.round(degrees)),
});

export function transformObjects(design: Design, objectIds: ObjectIds, motion: Motion): Design {
  const around = motion.degrees || motion.factor ? groupsAround(design, objectIds) : [];
  const changed = around
    .filter(({ kind }) => motion.degrees || kind === 'wreath')
    .map(group => groupAfter(group, motion));
  return withGroups(
    changeObjects(design, objectIds, placement => placementAfter(placement, motion)),
    changed,
  );
}

/** Moves single pieces, which stay part of their objects. */
export function transformPieces(design: Design, placementIds: readonly string[], motion: Motion): Design {
  const wanted = new Set(placementIds);
  return {
    ...design,
    placements: design.placements.map(old => (wanted.has(old.id) ? { ...old, ...placementAfter(old, motion) } : old)),
  };
}

export type Axis = 'x' | 'y';

const mirroredGroup = (group: Group): Group => ({
  ...group,
  ...(group.kind === 'wreath' && { turnDeg: roundStored(-group.turnDeg) }),
  angleDeg: normalizeDegrees(-group.angleDeg),
});

/** Mirrors the objects as one through their center: `x` swaps left and right. */
export function flipObjects(design: Design, catalog: Catalog, objectIds: ObjectIds, axis: Axis): Design {
  const pieces = piecesOf(design, catalog, objectIds);
  const anchor = pieces[0]?.placement[axis];
  if (anchor === undefined) return design;
  // A second flip must find the same mirror line despite rounding. So the line is measured from a stored position and
  // rounded alike in both directions, and a tiny irrational amount keeps it from falling exactly between two values.
  const reach = 2 * (boxCenter(boundsOf(pieces))[axis] - anchor);
  const twiceMirror = 2 * anchor + Math.sign(reach) * roundStored(Math.abs(reach) + Math.PI * 1e-9);
  const flippedIds = new Set(groupsAround(design, objectIds).map(group => group.id));
  const groups = design.groups.map(group => (flippedIds.has(group.id) ? mirroredGroup(group) : group));
  return changeObjects({ ...design, groups }, objectIds, placement => ({
    [axis]: storedPosition(twiceMirror - placement[axis]),
    rotationDeg: normalizeDegrees(-placement.rotationDeg),
    ...(axis === 'x' ? { flipH: !placement.flipH } : { flipV: !placement.flipV }),
  }));
}
