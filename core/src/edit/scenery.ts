import { groupBy } from '../collections';
import type { Catalog } from '../quilt/catalog';
import { inStackOrder, restacked, type PlacedPiece } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';
import type { NewId } from '../schema/ids';
import type { Motif, Piece } from '../schema/motif';
import { deletePlacements } from './objects';
import { withinLimits } from './placements';
import { piecesOf, selectObjects, type Draft, type ObjectIds } from './selection';

/** The pieces of one object that come from one motif. A piece that was reshaped or cut comes from another. */
type PlacedMotif = readonly [PlacedPiece, ...PlacedPiece[]];

const isScenery = ({ piece }: PlacedPiece): boolean => piece.scenery === true;

export const hasScenery = (motif: Motif): boolean => motif.pieces.some(piece => piece.scenery);

export const withoutScenery = (motif: Motif): Motif => ({
  ...motif,
  pieces: motif.pieces.filter(piece => !piece.scenery),
});

/** Those that still have their subject. A piece that was broken off has no scenery to drop or restore. */
const subjectsAmong = (pieces: readonly PlacedPiece[]): PlacedMotif[] =>
  [...groupBy(pieces, ({ placement }) => placement.objectId + placement.motifId).values()].filter(
    placed => !placed.every(isScenery) && placed.length >= Math.min(2, withoutScenery(placed[0].motif).pieces.length),
  );

const missingScenery = (placed: PlacedMotif): Piece[] =>
  placed[0].motif.pieces.filter(
    ({ scenery, pieceId }) => scenery && !placed.some(({ placement }) => placement.pieceId === pieceId),
  );

export const sceneryAmong = (pieces: readonly PlacedPiece[]): PlacedPiece[] =>
  subjectsAmong(pieces).flatMap(placed => placed.filter(isScenery));

export const lacksScenery = (pieces: readonly PlacedPiece[]): boolean =>
  subjectsAmong(pieces).some(placed => missingScenery(placed).length > 0);

export function dropScenery(design: Design, catalog: Catalog, objectIds: ObjectIds): Draft {
  const scenery = sceneryAmong(piecesOf(design, catalog, objectIds)).map(({ placement }) => placement);
  const rest = deletePlacements(design, scenery).design;
  return { design: rest, selection: selectObjects(rest, objectIds) };
}

/** One that lies as most of the pieces do, since some may have been moved by themselves. */
function typicalPlacement(placed: PlacedMotif): Placement {
  const alike = groupBy(placed, ({ placement: { x, y, scale, rotationDeg } }) => [x, y, scale, rotationDeg].join());
  return [...alike.values()].reduce((most, each) => (each.length > most.length ? each : most))[0].placement;
}

/** Puts each missing piece back at its place in the motif's own order, in the fabric that the motif comes in. */
export function restoreScenery(design: Design, catalog: Catalog, objectIds: ObjectIds, newId: NewId): Design {
  const stack = [...inStackOrder(design.placements)];
  const restored: Placement[] = [];
  for (const placed of subjectsAmong(piecesOf(design, catalog, objectIds))) {
    const [typical, missing] = [typicalPlacement(placed), missingScenery(placed)];
    const present = new Map(placed.map(({ placement }) => [placement.pieceId, placement]));
    let { z } = placed[0].placement;
    let slot = stack.indexOf(placed[0].placement);
    for (const piece of placed[0].motif.pieces) {
      const below = present.get(piece.pieceId);
      if (below) [slot, z] = [stack.indexOf(below) + 1, below.z];
      if (!missing.includes(piece)) continue;
      const placement = { ...typical, id: newId(), pieceId: piece.pieceId, fabricId: piece.defaultFabricId, z };
      stack.splice(slot++, 0, placement);
      restored.push(placement);
    }
  }
  const raised = raisedToOrder(stack);
  return withinLimits({
    ...design,
    placements: [...design.placements, ...restored].map(placement => raised.get(placement) ?? placement),
  });
}

/** Those placements that need a higher z for the stack to keep this order. */
function raisedToOrder(stack: readonly Placement[]): Map<Placement, Placement> {
  const raised = new Map<Placement, Placement>();
  let below: Placement | undefined;
  for (const placement of stack) {
    if (below?.underBorders === placement.underBorders && below.z >= placement.z)
      raised.set(placement, restacked(placement, below.z + 1, placement.underBorders));
    below = raised.get(placement) ?? placement;
  }
  return raised;
}
