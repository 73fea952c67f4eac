import { selectionOf, toggleSelected } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { nameOfSelected } from '../names';
import { HANDLE_DRAGS } from './select/handleDrags';
import { selectionLines } from './selectionLines';
import { grabsSelection } from './selectTool';
import type { Tool } from './tool';
import { hitAt } from './touchTargets';

const words = { prompt: 'Tap objects to select them', selectAll: 'Select all' };

/** Each tap adds an object to the selection or takes it out. A drag on the selection moves all of it. */
export function selectSeveralTool(editor: Editor): Tool {
  const selectAll = (): void => editor.select(selectionOf(editor.state.design.placements.filter(each => !each.locked)));
  return {
    keepsToolbar: true,
    tap(at) {
      const hit = hitAt(editor, at);
      if (hit.kind === 'piece') editor.select(toggleSelected(editor.state, hit.piece.placement.objectId));
    },
    drag: from => (grabsSelection(editor, from) ? HANDLE_DRAGS.move(editor, from) : undefined),
    overlay: () => ({ lines: selectionLines(editor) }),
    bar() {
      const { selected } = editor.state;
      return {
        prompt: selected.length > 0 ? nameOfSelected(editor.state) : words.prompt,
        controls: [{ label: words.selectAll, press: selectAll }],
      };
    },
  };
}
