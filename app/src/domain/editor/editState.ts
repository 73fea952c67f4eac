import {
  turnedBoxOf,
  unitsOf,
  type PlacedPiece,
  type QuiltObject,
  type Scene,
  type Timeline,
  type TurnedBox,
} from '@pressleaf/core';

export interface EditState extends Timeline, Scene {
  /** The selected objects' pieces, back to front. */
  readonly selected: readonly PlacedPiece[];
  /** While edits are being tried in place of each other, how things stood before the first of them. */
  readonly beforeTries: Timeline | null;
}

export const isLocked = (pieces: readonly PlacedPiece[]): boolean => pieces.some(piece => piece.placement.locked);

export const canChangeSelection = ({ selected }: EditState): boolean => selected.length > 0 && !isLocked(selected);

/** The selected groups, and the selected objects that are in none. */
export const selectedUnits = ({ design, selected }: EditState): QuiltObject[] => unitsOf(design, selected);

export const selectionBox = ({ design, selected }: EditState): TurnedBox => turnedBoxOf(design, selected);

/** The one piece of the selection that a second tap picked. */
export const pickedPiece = ({ selection, selected }: EditState): PlacedPiece | undefined =>
  selection.kind === 'objects' ? selected.find(piece => piece.placement.id === selection.placementId) : undefined;

/** The picked piece, or else all of the selection. */
export function pickedOrSelected(state: EditState): readonly PlacedPiece[] {
  const picked = pickedPiece(state);
  return picked ? [picked] : state.selected;
}
