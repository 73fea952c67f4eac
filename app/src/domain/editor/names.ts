import {
  borderRings,
  counted,
  fabricLookOf,
  givenName,
  groupOf,
  hasNamedPieces,
  LETTERS_CATEGORY,
  objectName,
  objectsOf,
  unitsOf,
  type Design,
  type PlacedPiece,
} from '@pressleaf/core';
import { pickedPiece, type EditState } from './editState';

export const partNames = {
  background: 'Background',
  backing: 'Backing',
  binding: 'Binding',
  border: (number: number) => `Border ${number}`,
  unknownFabric: 'Fabric not downloaded yet',
} as const;

/** The name that the quilter gave, or else one such as "Red Fox", "Lettering", "Poppy group" or "3 objects". */
export function nameOfPieces(design: Design, pieces: readonly PlacedPiece[]): string {
  const units = unitsOf(design, pieces);
  const [unit] = units;
  if (!unit || units.length > 1) return counted(units.length, 'object');
  const given = givenName(design, unit.id);
  if (given) return given;
  if (objectsOf(pieces).length === 1) return objectName(unit);
  if (pieces.every(({ motif }) => motif.category === LETTERS_CATEGORY)) return 'Lettering';
  return `${ownerName(design, unit.pieces[0])} ${groupOf(design, unit.id)?.kind === 'wreath' ? 'wreath' : 'group'}`;
}

const ownerName = (design: Design, { motif, placement }: PlacedPiece): string =>
  givenName(design, placement.objectId) ?? motif.title;

/** "Red Fox: tail", or just "Letter H" for a motif of one piece. */
export const nameOfPiece = (design: Design, placed: PlacedPiece): string =>
  ownerName(design, placed) + (hasNamedPieces(placed.motif) ? `: ${placed.piece.name}` : '');

export const nameOfFabric = ({ design, catalog }: Pick<EditState, 'design' | 'catalog'>, fabricId: string): string =>
  fabricLookOf(design, catalog, fabricId)?.name ?? partNames.unknownFabric;

/** The selected objects' name, even when one of their pieces is picked. */
export const nameOfSelected = ({ design, selected }: EditState): string => nameOfPieces(design, selected);

/** With nothing selected it is the background, since that is where a new fabric then goes. */
export function selectionName(state: EditState): string {
  const { design, selection, selected } = state;
  switch (selection.kind) {
    case 'none':
    case 'background':
      return partNames.background;
    case 'backing':
    case 'binding':
      return partNames[selection.kind];
    case 'border':
      return partNames.border(borderRings(design).findIndex(ring => ring.border.id === selection.borderId) + 1);
    case 'fabric':
      return nameOfFabric(state, selection.fabricId);
    case 'objects': {
      const picked = selected.length > 1 ? pickedPiece(state) : undefined;
      return picked ? nameOfPiece(design, picked) : nameOfSelected(state);
    }
  }
}
