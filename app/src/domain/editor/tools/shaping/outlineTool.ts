import { addOutline, boundsOf, boxRing, fabricIdsAround, largestPiecesFirst } from '@pressleaf/core';
import type { Editor } from '../../Editor';
import { pickedOrSelected, selectedUnits } from '../../editState';
import { nameOfSelected, selectionName } from '../../names';
import { stepLabel } from '../../stepNames';
import { newFabricId } from '../newFabric';
import type { Tool } from '../tool';

const words = { prompt: 'How far should the outline show?', cancel: 'Cancel' };
const WIDTHS = [
  { label: '⅛ in', inches: 1 / 8 },
  { label: '¼ in', inches: 1 / 4 },
  { label: '½ in', inches: 1 / 2 },
];
const FIRST_WIDTH_IN = 1 / 4;

/** Puts a layer behind the selection at once. Trying other widths replaces it, so they are all one undo step. */
export function outlineTool(editor: Editor): Tool {
  const { design, catalog, pieces: stack } = editor.state;
  const pieces = pickedOrSelected(editor.state);
  const label = stepLabel('outline', selectionName(editor.state));
  const largestIds = largestPiecesFirst(pieces)
    .slice(0, 1)
    .map(({ placement }) => placement.fabricId);
  const behind = stack.slice(
    0,
    stack.findIndex(piece => piece === pieces[0]),
  );
  const behindIds = fabricIdsAround(design, behind, [boxRing(boundsOf(pieces))]);
  const fabricId = newFabricId(design, catalog, 'outline', [...largestIds, ...behindIds]);
  const groupName = selectedUnits(editor.state).length === 1 ? nameOfSelected(editor.state) : undefined;
  let shownIn: number | undefined;

  function tryWidth(widthIn: number): void {
    const layer = { widthIn, fabricId, groupName };
    if (editor.tryEdit(label, ({ newId }) => addOutline(design, pieces, layer, newId))) shownIn = widthIn;
  }

  tryWidth(FIRST_WIDTH_IN);
  return {
    canContinue: () => editor.state.beforeTries !== null,
    bar: () => ({
      prompt: words.prompt,
      controls: [
        ...WIDTHS.map(width => ({
          label: width.label,
          on: width.inches === shownIn,
          press: () => tryWidth(width.inches),
        })),
        { label: words.cancel, press: () => editor.cancelTries() },
      ],
    }),
    leave: () => editor.keepTries(),
  };
}
