import { addMotif, boundsOf, type Motif } from '@pressleaf/core';
import type { Editor } from './Editor';
import { stepLabel } from './stepNames';

/** Adds a motif at the center of the canvas, and moves or widens a zoomed view if that does not show all of it. */
export function placeMotif(editor: Editor, motif: Motif): void {
  const { center, visibleBox } = editor.view;
  const label = stepLabel('add', motif.title);
  if (editor.edit(label, ({ design, newId }) => addMotif(design, motif, center, newId, visibleBox))) {
    editor.view.showWhole(boundsOf(editor.state.selected));
  }
}
