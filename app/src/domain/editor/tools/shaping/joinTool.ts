import { counted, joinPieces, objectsOf, type PlacedPiece } from '@pressleaf/core';
import type { Editor } from '../../Editor';
import { canChangeSelection, pickedOrSelected } from '../../editState';
import { stepLabel } from '../../stepNames';
import { chosenLines } from '../selectionLines';
import type { Tool } from '../tool';
import { unlockedPieceAt } from './unlockedPieceAt';

const words = {
  prompts: ['Tap each piece that you want to join', 'Tap the pieces to join to this one'],
  ready: 'They will take the fabric of the largest',
  join: (count: number) => (count > 1 ? `Join ${counted(count, 'piece')}` : 'Join'),
  all: 'Choose all',
};

const idsOf = (pieces: readonly PlacedPiece[]): Set<string> => new Set(pieces.map(({ placement }) => placement.id));

/** Makes one piece of those that are tapped, whether or not they are of one object. */
export function joinTool(editor: Editor): Tool {
  const first = pickedOrSelected(editor.state);
  // Several objects were selected in order to join them. A single motif is seldom meant to become one piece.
  let chosenIds = idsOf(first.length === 1 || objectsOf(first).length > 1 ? first : []);

  const chosen = (): PlacedPiece[] => editor.state.pieces.filter(({ placement }) => chosenIds.has(placement.id));

  function join(): void {
    const pieces = chosen();
    const label = stepLabel('join', counted(pieces.length, 'piece'));
    if (editor.edit(label, ({ design, catalog, newId }) => joinPieces(design, catalog, pieces, newId)))
      editor.tool.finish();
  }

  return {
    canContinue: () => canChangeSelection(editor.state),
    tap(at) {
      const id = unlockedPieceAt(editor, at)?.placement.id;
      if (id && !chosenIds.delete(id)) chosenIds.add(id);
    },
    overlay: () => ({ lines: chosenLines(editor, chosen()) }),
    bar() {
      const count = chosen().length;
      return {
        prompt: words.prompts[count] ?? words.ready,
        controls: [
          { label: words.all, press: () => (chosenIds = idsOf([...chosen(), ...editor.state.selected])) },
          { label: words.join(count), main: true, disabled: count < 2, press: join },
        ],
      };
    },
  };
}
