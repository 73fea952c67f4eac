import {
  bindingRing,
  blockBox,
  borderRings,
  boxRing,
  cornersOf,
  outlineOf,
  turnedBoxOf,
  unitsOf,
  type BorderRing,
  type PlacedPiece,
  type Region,
} from '@pressleaf/core';
import { toScreen } from '../canvas/camera';
import type { Editor } from '../Editor';
import { pickedPiece, type EditState } from '../editState';
import type { OverlayLine } from './tool';

/** The rings of a region of the quilt, as closed lines on screen. */
export const regionLines = ({ view }: Editor, region: Region, dashed = false): OverlayLine[] =>
  region.map(ring => ({ points: ring.map(point => toScreen(view.camera, point)), closed: true, dashed }));

/** Outlines and tints the pieces that a tool would change. */
export const chosenLines = (editor: Editor, pieces: readonly PlacedPiece[]): OverlayLine[] =>
  regionLines(editor, pieces.flatMap(outlineOf)).map(line => ({ ...line, tinted: true }));

const edgesOf = ({ inner, outer }: Omit<BorderRing, 'border'>): Region => [boxRing(inner), boxRing(outer)];

function selectedCloth(state: EditState): Region {
  const { design, selection, pieces } = state;
  const block = [boxRing(blockBox(design))];
  switch (selection.kind) {
    case 'background':
      return block;
    case 'binding':
      return edgesOf(bindingRing(design));
    case 'border':
      return borderRings(design)
        .filter(ring => ring.border.id === selection.borderId)
        .flatMap(edgesOf);
    case 'fabric':
      return [
        ...(design.backgroundFabricId === selection.fabricId ? block : []),
        ...borderRings(design)
          .filter(ring => ring.border.fabricId === selection.fabricId)
          .flatMap(edgesOf),
        ...(design.bindingFabricId === selection.fabricId ? edgesOf(bindingRing(design)) : []),
        ...pieces.filter(piece => piece.placement.fabricId === selection.fabricId).flatMap(outlineOf),
      ];
    default: {
      const picked = pickedPiece(state);
      return picked ? outlineOf(picked) : [];
    }
  }
}

/** A dashed edge around the picked piece, or the selected background, border or fabric. */
export const clothEdges = (editor: Editor): OverlayLine[] => regionLines(editor, selectedCloth(editor.state), true);

/** A box around the selected objects and around each of several, and the edges of the selected cloth. */
export function selectionLines(editor: Editor): OverlayLine[] {
  const { design, selected } = editor.state;
  const units = unitsOf(design, selected).map(unit => unit.pieces);
  const boxes = (units.length > 1 ? [selected, ...units] : units).map(pieces => cornersOf(turnedBoxOf(design, pieces)));
  return [...regionLines(editor, boxes), ...clothEdges(editor)];
}
