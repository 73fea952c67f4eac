import { commonest, groupBy } from '../collections';
import type { Catalog } from '../quilt/catalog';
import type { PlacedPiece } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';
import type { NewId } from '../schema/ids';
import type { Motif, Piece } from '../schema/motif';
import { deletePiecesOf } from './objects';
import { piecesOf, type Draft, type ObjectIds } from './selection';
import { originalOf, replacePieces, type NewPiece } from './shaping/ownPieces';

/** The pieces of one object that came from one motif, with those that have since been reshaped or cut. */
interface PlacedMotif {
  readonly motif: Motif;
  readonly pieces: readonly [PlacedPiece, ...PlacedPiece[]];
}

const pieceIdOf = (placed: PlacedPiece): string => originalOf(placed).pieceId;

export const hasScenery = (motif: Motif): boolean => motif.pieces.some(piece => piece.scenery);

export const withoutScenery = (motif: Motif): Motif => ({
  ...motif,
  pieces: motif.pieces.filter(piece => !piece.scenery),
});

const presentScenery = ({ motif, pieces }: PlacedMotif): PlacedPiece[] =>
  pieces.filter(placed => motif.pieces.some(({ scenery, pieceId }) => scenery && pieceId === pieceIdOf(placed)));

const missingScenery = ({ motif, pieces }: PlacedMotif): Piece[] =>
  motif.pieces.filter(({ scenery, pieceId }) => scenery && !pieces.some(placed => pieceIdOf(placed) === pieceId));

/** A piece that was broken off is no subject, so it has no scenery to drop or restore. */
const hasSubject = (placed: PlacedMotif): boolean =>
  placed.pieces.length - presentScenery(placed).length >= Math.min(2, withoutScenery(placed.motif).pieces.length);

const subjectsAmong = (all: readonly PlacedPiece[]): PlacedMotif[] =>
  [...groupBy(all, ({ placement, motif }) => placement.objectId + (motif.original?.motifId ?? motif.id)).values()]
    .flatMap(pieces => {
      const motif = pieces.find(placed => !placed.motif.original)?.motif;
      return motif && hasScenery(motif) ? { motif, pieces } : [];
    })
    .filter(hasSubject);

export const sceneryAmong = (pieces: readonly PlacedPiece[]): PlacedPiece[] =>
  subjectsAmong(pieces).flatMap(presentScenery);

export const lacksScenery = (pieces: readonly PlacedPiece[]): boolean =>
  subjectsAmong(pieces).some(placed => missingScenery(placed).length > 0);

export const dropScenery = (design: Design, catalog: Catalog, objectIds: ObjectIds): Draft =>
  deletePiecesOf(design, objectIds, sceneryAmong(piecesOf(design, catalog, objectIds)));

/** One that lies as most of the pieces do, since some may have been moved by themselves. */
function typicalPlacement({ motif, pieces }: PlacedMotif): Placement {
  const typical = commonest(
    pieces.filter(placed => placed.motif === motif),
    ({ placement: { x, y, scale, rotationDeg } }) => [x, y, scale, rotationDeg].join(),
  );
  return (typical ?? pieces[0]).placement;
}

/** Puts each missing piece back at its place in the motif's own order, in the fabric that the motif comes in. */
export function restoreScenery(design: Design, catalog: Catalog, objectIds: ObjectIds, newId: NewId): Design {
  const replacements = new Map<string, NewPiece[]>();
  for (const placed of subjectsAmong(piecesOf(design, catalog, objectIds))) {
    const [typical, missing] = [typicalPlacement(placed), missingScenery(placed)];
    const present = new Map(placed.pieces.map(each => [pieceIdOf(each), each.placement]));
    const back = placed.pieces[0].placement;
    let below: Placement | undefined;
    for (const piece of placed.motif.pieces) {
      below = present.get(piece.pieceId) ?? below;
      if (!missing.includes(piece)) continue;
      const placement = { ...typical, id: newId(), pieceId: piece.pieceId, fabricId: piece.defaultFabricId };
      const beside = below ?? back;
      const run = replacements.get(beside.id) ?? [{ placement: beside }];
      // With nothing below it, it goes just behind the object's back piece.
      run.splice(below ? run.length : -1, 0, { placement });
      replacements.set(beside.id, run);
    }
  }
  return replacePieces(design, replacements);
}
