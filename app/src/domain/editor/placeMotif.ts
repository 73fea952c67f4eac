import { addMotif, boundsOf, reuseFabrics, type Motif } from '@pressleaf/core';
import type { Editor } from './Editor';
import { stepLabel } from './stepNames';

/** Adds a motif at the center of the canvas, and moves or widens a zoomed view if that does not show all of it. */
export function placeMotif(editor: Editor, motif: Motif): void {
  const { center, visibleBox } = editor.view;
  const label = stepLabel('add', motif.title);
  const added = editor.edit(label, ({ design, catalog, newId }) =>
    reuseFabrics(addMotif(design, motif, center, newId, visibleBox), catalog),
  );
  if (added) editor.view.showWhole(boundsOf(editor.state.selected));
}
