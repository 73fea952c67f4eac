import {
  counted,
  jointOf,
  outlineOf,
  selectedIds,
  transformPieces,
  turnedBoxOf,
  unite,
  type PlacedPiece,
  type Point,
} from '@pressleaf/core';
import type { Editor } from '../Editor';
import { canChangeSelection, pickedPiece } from '../editState';
import { nameOfPiece } from '../names';
import { HANDLE_DRAGS } from './select/handleDrags';
import { handlesAround, type BoxHandle } from './select/handles';
import { regionLines } from './selectionLines';
import type { Tool } from './tool';
import { handleAt, touchedAmong } from './touchTargets';

const words = {
  pickOne: 'Tap the piece that you want to move',
  pickSeveral: 'Tap each piece that should move',
  drag: (name: string) => `Move, turn or size ${name}`,
  one: 'One piece',
  several: 'Several pieces',
};

/** Moves, turns and resizes pieces of the selection, such as a wing with its feathers. Their objects stay whole. */
export function movePieceTool(editor: Editor): Tool {
  let chosenIds = new Set([pickedPiece(editor.state)?.placement.id]);
  let several = false;

  const chosen = (): PlacedPiece[] => editor.state.selected.filter(piece => chosenIds.has(piece.placement.id));

  function handles(): BoxHandle[] {
    const pieces = chosen();
    return pieces.length > 0 ? handlesAround(editor, turnedBoxOf(editor.state.design, pieces)) : [];
  }

  const idAt = (point: Point): string | undefined => touchedAmong(editor, editor.state.selected, point)?.placement.id;

  function choose(id: string | undefined): void {
    chosenIds = new Set([...(several ? chosenIds : []), id]);
  }

  function chosenName(nameOfOne: (piece: PlacedPiece) => string): string {
    const [first, ...others] = chosen();
    return first && others.length === 0 ? nameOfOne(first) : counted(others.length + 1, 'piece');
  }

  return {
    canContinue: () => canChangeSelection(editor.state),
    tap(at) {
      const id = idAt(at);
      if (several && chosenIds.has(id)) chosenIds.delete(id);
      else if (id || !handleAt(handles(), at)) choose(id);
    },
    drag(from) {
      const handle = handleAt(handles(), from);
      if (!handle) {
        const id = idAt(from);
        if (!id) return undefined;
        choose(id);
      }
      const pieces = chosen();
      const ids = pieces.map(piece => piece.placement.id);
      return HANDLE_DRAGS[handle?.kind ?? 'move'](editor, from, {
        pieces,
        name: chosenName(piece => nameOfPiece(editor.state.design, piece)),
        snaps: false,
        joint: handle?.kind === 'rotate' ? jointOf(pieces, editor.state.selected) : undefined,
        edit:
          motion =>
          ({ design }) =>
            transformPieces(design, ids, motion),
      });
    },
    overlay: () => ({ lines: regionLines(editor, unite(...chosen().map(outlineOf)), true), handles: handles() }),
    bar() {
      const pickPrompt = several ? words.pickSeveral : words.pickOne;
      const setSeveral = (on: boolean): void => {
        several = on;
        choose([...chosenIds].pop());
      };
      return {
        prompt:
          chosen().length > (several ? 1 : 0) ? words.drag(chosenName(({ piece }) => `the ${piece.name}`)) : pickPrompt,
        controls: [
          { label: words.one, on: !several, press: () => setSeveral(false) },
          { label: words.several, on: several, press: () => setSeveral(true) },
        ],
      };
    },
    leave() {
      // The whole object stays selected, so that Delete does not take the piece that was picked before the tool started.
      if (pickedPiece(editor.state))
        editor.select({ kind: 'objects', objectIds: [...selectedIds(editor.state.selection)] });
    },
  };
}
