import { z } from 'zod';
import type { Catalog } from '../quilt/catalog';
import { unitIdOf } from '../quilt/groups';
import { placedPieces, type PlacedPiece } from '../quilt/placedPieces';
import type { Design, Placement } from '../schema/design';

export const selectionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['none', 'background', 'backing', 'binding']) }),
  z.object({ kind: z.literal('border'), borderId: z.string() }),
  /** Everything cut from one fabric. */
  z.object({ kind: z.literal('fabric'), fabricId: z.string() }),
  /** `placementId` is the one piece of the objects that is picked, if any. */
  z.object({ kind: z.literal('objects'), objectIds: z.array(z.string()), placementId: z.string().optional() }),
]);
export type Selection = z.infer<typeof selectionSchema>;

export type ObjectIds = readonly string[];

/** A design, and what is selected in it. */
export interface Draft {
  readonly design: Design;
  readonly selection: Selection;
}

export const NO_SELECTION: Selection = { kind: 'none' };
const NO_IDS: ObjectIds = [];

export const selectedIds = (selection: Selection): ObjectIds =>
  selection.kind === 'objects' ? selection.objectIds : NO_IDS;

export function placementsOf(design: Design, objectIds: ObjectIds): Placement[] {
  const wanted = new Set(objectIds);
  return design.placements.filter(placement => wanted.has(placement.objectId));
}

/** Back to front. */
export const piecesOf = (design: Design, catalog: Catalog, objectIds: ObjectIds): PlacedPiece[] =>
  placedPieces({ ...design, placements: placementsOf(design, objectIds) }, catalog);

export const selectionOf = (placements: readonly Placement[]): Selection =>
  placements.length === 0
    ? NO_SELECTION
    : { kind: 'objects', objectIds: [...new Set(placements.map(placement => placement.objectId))] };

/** Selects the objects and everything grouped with them. */
export function selectObjects(design: Design, objectIds: ObjectIds): Selection {
  const units = new Set(placementsOf(design, objectIds).map(placement => unitIdOf(design, placement)));
  return selectionOf(design.placements.filter(placement => units.has(unitIdOf(design, placement))));
}

/** Selects a piece's object, and picks the piece. */
export const selectPiece = (design: Design, { id, objectId }: Placement): Selection => ({
  kind: 'objects',
  objectIds: [...selectedIds(selectObjects(design, [objectId]))],
  placementId: id,
});

/** Adds an object, with its group, to the selection, or takes it out. */
export function toggleSelected({ design, selection }: Draft, objectId: string): Selection {
  const current = selectedIds(selection);
  const unit = selectedIds(selectObjects(design, [objectId]));
  const next = current.includes(objectId) ? current.filter(id => !unit.includes(id)) : [...current, ...unit];
  return selectObjects(design, next);
}
