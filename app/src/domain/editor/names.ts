import {
  borderRings,
  counted,
  LETTERS_CATEGORY,
  objectName,
  objectsOf,
  unitsOf,
  type PlacedPiece,
} from '@pressleaf/core';
import { pickedPiece, type EditState } from './editState';

export const partNames = {
  background: 'Background',
  backing: 'Backing',
  border: (number: number) => `Border ${number}`,
  unknownFabric: 'Fabric not downloaded yet',
} as const;

/** "Red Fox", "Lettering", "Poppy group" or "3 objects". */
export function nameOfPieces(pieces: readonly PlacedPiece[]): string {
  const [first, second] = objectsOf(pieces);
  if (first && !second) return objectName(first);
  const units = unitsOf(pieces).length;
  if (!first || units > 1) return counted(units, 'object');
  if (pieces.every(({ motif }) => motif.category === LETTERS_CATEGORY)) return 'Lettering';
  return `${first.pieces[0].motif.title} group`;
}

/** "Red Fox: tail", or just "Letter H" for a motif of one piece. */
export const nameOfPiece = ({ motif, piece }: PlacedPiece): string =>
  motif.pieces.length > 1 ? `${motif.title}: ${piece.name}` : motif.title;

/** With nothing selected it is the background, since that is where a new fabric then goes. */
export function selectionName(state: EditState): string {
  const { design, selection, selected, catalog } = state;
  switch (selection.kind) {
    case 'none':
    case 'background':
      return partNames.background;
    case 'backing':
      return partNames.backing;
    case 'border':
      return partNames.border(borderRings(design).findIndex(ring => ring.border.id === selection.borderId) + 1);
    case 'fabric':
      return catalog.fabric(selection.fabricId)?.name ?? partNames.unknownFabric;
    case 'objects': {
      const picked = selected.length > 1 ? pickedPiece(state) : undefined;
      return picked ? nameOfPiece(picked) : nameOfPieces(selected);
    }
  }
}
