import { borderRings, type Design } from '@pressleaf/core';
import { pickedPiece, type EditorState } from '../../store/editorStore';
import { editorStrings, nameOfPiece, nameOfPieces } from '../../strings/editor';
import { panelStrings } from '../../strings/editorPanels';

const { parts } = editorStrings;

const borderName = (design: Design, borderId: string): string =>
  parts.border(borderRings(design).findIndex(ring => ring.border.id === borderId) + 1);

/** With nothing selected it is the background, which is what a change of fabric then reaches. */
export function selectionName(state: EditorState): string {
  const { design, selection, selected, catalog } = state;
  switch (selection.kind) {
    case 'none':
    case 'background':
      return parts.background;
    case 'backing':
      return parts.backing;
    case 'border':
      return borderName(design, selection.borderId);
    case 'fabric':
      return catalog.fabric(selection.fabricId)?.name ?? panelStrings.info.unknownFabric;
    case 'objects': {
      const picked = selected.length > 1 ? pickedPiece(state) : undefined;
      return picked ? nameOfPiece(picked) : nameOfPieces(selected);
    }
  }
}
