import { boxContainsBox, boxesOverlap, growBox } from '../geometry/box';
import type { Catalog } from '../quilt/catalog';
import { blockBox, SEAM_ALLOWANCE_IN } from '../quilt/frame';
import { unitIdOf } from '../quilt/groups';
import { boundsOf, isBackdrop } from '../quilt/objects';
import { inStackOrder, placedPieces, restacked, type PlacedPiece } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';
import { piecesOf, type ObjectIds } from './selection';

export type Toward = 'front' | 'back';

/** Puts objects at one end of the layer under or over the borders, or just past a neighbor in that layer. */
function restack(
  design: Design,
  objectIds: ObjectIds,
  underBorders: boolean,
  toward: Toward,
  neighborId?: string,
): Design {
  const wanted = new Set(objectIds);
  const [layer, moving, staying]: [Placement[], Placement[], Placement[]] = [[], [], []];
  inStackOrder(design.placements).forEach(placement => {
    const inLayer = placement.underBorders === underBorders;
    if (inLayer) layer.push(placement);
    if (wanted.has(placement.objectId)) moving.push(placement);
    else if (inLayer) staying.push(placement);
  });
  const owners = staying.map(placement => placement.objectId);
  const pastFront = neighborId ? owners.lastIndexOf(neighborId) + 1 : staying.length;
  const pastBack = neighborId ? owners.indexOf(neighborId) : 0;
  const slot = toward === 'front' ? pastFront : pastBack;
  const order = staying.slice(0, slot).concat(moving, staying.slice(slot));
  if (order.every((placement, index) => placement === layer[index])) return design;

  // Only the pieces that are passed get a new z, toward the gap that the objects leave. That keeps the undo step small.
  const way = toward === 'front' && slot < staying.length ? -1 : 1;
  const changed = new Map<Placement, Placement>();
  let z = (staying.at(way > 0 ? 0 : -1)?.z ?? 0) - way * (moving.length + 1);
  (way > 0 ? order : order.reverse()).forEach(placement => {
    z = wanted.has(placement.objectId) || way * (placement.z - z) <= 0 ? z + way : placement.z;
    if (z !== placement.z || underBorders !== placement.underBorders) {
      changed.set(placement, restacked(placement, z, underBorders));
    }
  });
  return { ...design, placements: design.placements.map(placement => changed.get(placement) ?? placement) };
}

/** The objects take the neighbor's side of the borders. */
export const movePast = (design: Design, objectIds: ObjectIds, neighbor: Placement, toward: Toward): Design =>
  restack(design, objectIds, neighbor.underBorders, toward, neighbor.objectId);

/** Lowers objects that were added on top to the height at which a piece is, or was. */
export function stackInPlaceOf(design: Design, objectIds: ObjectIds, { z, underBorders }: Placement): Design {
  const moving = new Set(objectIds);
  const above = inStackOrder(design.placements).find(
    other => other.underBorders === underBorders && other.z > z && !moving.has(other.objectId),
  );
  return above ? movePast(design, objectIds, above, 'back') : design;
}

interface StackStep {
  /** The selected pieces that move. Any others are already beyond what is passed. */
  readonly moving: readonly PlacedPiece[];
  readonly passed: PlacedPiece | 'borders';
}

/** A backdrop's seam allowance always runs under the border, which is no overlap. */
const overlapsBorders = (design: Design, piece: PlacedPiece): boolean =>
  design.borders.length > 0 &&
  !boxContainsBox(growBox(blockBox(design), isBackdrop(piece) ? 2 * SEAM_ALLOWANCE_IN : 0), piece.bounds);

/** The next thing in the stack that the selection overlaps, if any: an object, a whole group, or the borders. */
export function nextInStack(
  design: Design,
  pieces: readonly PlacedPiece[],
  selected: readonly PlacedPiece[],
  toward: Toward,
): StackStep | undefined {
  const wanted = new Set(selected);
  const reach = boundsOf(selected);
  const order = toward === 'front' ? pieces : [...pieces].reverse();
  const isPastBorders = ({ placement }: PlacedPiece): boolean => placement.underBorders === (toward === 'back');
  const crossing = selected.filter(piece => !isPastBorders(piece));
  const meetsBorders = crossing.some(piece => overlapsBorders(design, piece));
  const moving: PlacedPiece[] = [];
  let passed: PlacedPiece | undefined;
  for (const piece of order) {
    if (meetsBorders && isPastBorders(piece)) break;
    if (passed) {
      if (wanted.has(piece) || unitIdOf(design, piece.placement) !== unitIdOf(design, passed.placement)) break;
      passed = piece;
    } else if (wanted.has(piece)) {
      moving.push(piece);
    } else if (boxesOverlap(reach, piece.bounds) && moving.some(({ bounds }) => boxesOverlap(bounds, piece.bounds))) {
      passed = piece;
    }
  }
  if (passed) return { moving, passed };
  return meetsBorders ? { moving: crossing, passed: 'borders' } : undefined;
}

/**
 * Where the quilt looks the same either way, hills and water go under the borders and everything else over them. So a
 * step that is taken back leaves nothing on the wrong side of a border that is added or reached later.
 */
function onUsualSide(design: Design, catalog: Catalog, objectIds: ObjectIds): Design {
  const selected = piecesOf(design, catalog, objectIds);
  const tucked = selected.every(isBackdrop);
  if (selected.every(({ placement }) => placement.underBorders === tucked)) return design;
  const passed = nextInStack(design, placedPieces(design, catalog), selected, tucked ? 'back' : 'front')?.passed;
  const isBlocked = passed === 'borders' || (passed !== undefined && passed.placement.underBorders !== tucked);
  return isBlocked ? design : setUnderBorders(design, objectIds, tucked);
}

/** Passes the next thing that the objects overlap, and does nothing without one. */
export function stepInStack(design: Design, catalog: Catalog, objectIds: ObjectIds, toward: Toward): Design {
  const step = nextInStack(design, placedPieces(design, catalog), piecesOf(design, catalog, objectIds), toward);
  if (!step) return design;
  const movingIds = step.moving.map(({ placement }) => placement.objectId);
  if (step.passed === 'borders') return setUnderBorders(design, movingIds, toward === 'back');
  return onUsualSide(movePast(design, movingIds, step.passed.placement, toward), catalog, movingIds);
}

/** The objects end on their usual side of the borders, unless there is something on the other side to pass. */
export function moveToEnd(design: Design, catalog: Catalog, objectIds: ObjectIds, toward: Toward): Design {
  const end = inStackOrder(design.placements).at(toward === 'front' ? -1 : 0);
  if (!end) return design;
  const backdrops = piecesOf(design, catalog, objectIds).every(isBackdrop);
  const tucked = toward === 'front' ? end.underBorders && backdrops : end.underBorders || backdrops;
  return restack(design, objectIds, tucked, toward);
}

/** Moves objects to just under the borders, or just over them. */
export function setUnderBorders(design: Design, objectIds: ObjectIds, underBorders: boolean): Design {
  const wanted = new Set(objectIds);
  const crossing = design.placements.filter(each => wanted.has(each.objectId) && each.underBorders !== underBorders);
  const crossingIds = crossing.map(placement => placement.objectId);
  return restack(design, crossingIds, underBorders, underBorders ? 'front' : 'back');
}
