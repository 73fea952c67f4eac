import { boxesOverlap } from '../geometry/box';
import type { Catalog } from '../quilt/catalog';
import { boundsOf } from '../quilt/objects';
import { inStackOrder, placedPieces, restacked, type PlacedPiece } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';
import type { ObjectIds } from './selection';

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

  // Those that are passed give way toward the gap that the objects leave, so the rest keep their z.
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

/** Passes the next object that the selection overlaps, and does nothing without one. */
export function stepInStack(design: Design, catalog: Catalog, objectIds: ObjectIds, toward: Toward): Design {
  const wanted = new Set(objectIds);
  const pieces = placedPieces(design, catalog);
  const reach = boundsOf(pieces.filter(piece => wanted.has(piece.placement.objectId)));
  const passing: PlacedPiece[] = [];
  for (const piece of toward === 'front' ? pieces : pieces.reverse()) {
    if (wanted.has(piece.placement.objectId)) passing.push(piece);
    else if (boxesOverlap(reach, piece.bounds) && passing.some(({ bounds }) => boxesOverlap(bounds, piece.bounds))) {
      const passingIds = passing.map(({ placement }) => placement.objectId);
      return movePast(design, passingIds, piece.placement, toward);
    }
  }
  return design;
}

export function moveToEnd(design: Design, objectIds: ObjectIds, toward: Toward): Design {
  const stack = inStackOrder(design.placements);
  const end = toward === 'front' ? stack[stack.length - 1] : stack[0];
  return end ? restack(design, objectIds, end.underBorders, toward) : design;
}

/** Moves objects to just under the borders, or just over them. */
export function setUnderBorders(design: Design, objectIds: ObjectIds, underBorders: boolean): Design {
  const wanted = new Set(objectIds);
  const crossing = design.placements.filter(each => wanted.has(each.objectId) && each.underBorders !== underBorders);
  const crossingIds = crossing.map(placement => placement.objectId);
  return restack(design, crossingIds, underBorders, underBorders ? 'front' : 'back');
}
