import { commonest, cutAlong, pieceAt, selectPiece, type PlacedPiece, type Stroke } from '@pressleaf/core';
import { toScreen } from '../../canvas/camera';
import { remove } from '../../commands/objectCommands';
import type { Editor } from '../../Editor';
import { canChangeSelection, pickedPiece } from '../../editState';
import { nameOfPiece, nameOfSelected } from '../../names';
import { stepLabel } from '../../stepNames';
import { fingerStroke } from '../fingerStroke';
import { chosenLines } from '../selectionLines';
import type { Tool } from '../tool';
import { unlockedPieceAt } from './unlockedPieceAt';

const words = {
  cutAll: (name: string) => `Draw a line right across ${name}`,
  cutOne: 'Draw a line right across one piece',
  done: 'It is cut. Cut again, or tap a part to pick it',
  all: 'All pieces',
  one: 'One piece',
  remove: 'Delete',
};

/** Cuts the selection, or one piece of it, along a finger's line. */
export function cutTool(editor: Editor): Tool {
  /** Each stroke that cut something, by the id of its undo step. */
  const strokes = new Map<string | undefined, Stroke>();
  const knife = fingerStroke(editor, cut);
  let onePiece = pickedPiece(editor.state) !== undefined;

  /** A cut does not show while both parts are of one fabric, so its line stays on screen unless it is undone. */
  function cutsMade(): Stroke[] {
    const { steps, position } = editor.state.history;
    return steps.slice(0, position).flatMap(({ id }) => strokes.get(id) ?? []);
  }

  /** The picked piece if the line runs over it, and otherwise the one that shows along most of the line. */
  function pieceAlong({ points }: Stroke): PlacedPiece | undefined {
    const picked = pickedPiece(editor.state);
    if (picked && points.some(point => pieceAt([picked], point, 0))) return picked;
    const crossed = points.flatMap(point => pieceAt(editor.state.selected, point, 0) ?? []);
    return commonest(crossed, piece => piece) ?? picked;
  }

  function cut(stroke: Stroke): void {
    const { state } = editor;
    const piece = onePiece ? pieceAlong(stroke) : undefined;
    const pieces = onePiece ? state.selected.filter(each => each === piece) : state.selected;
    const name = piece ? nameOfPiece(state.design, piece) : nameOfSelected(state);
    if (editor.edit(stepLabel('cut', name), ({ design, newId }) => cutAlong(design, pieces, stroke, newId))) {
      strokes.set(editor.state.history.steps.at(-1)?.id, stroke);
    }
  }

  return {
    canContinue: () => canChangeSelection(editor.state),
    tap(at) {
      const piece = unlockedPieceAt(editor, at);
      if (piece) editor.select(selectPiece(editor.state.design, piece.placement));
    },
    drag: knife.drag,
    overlay() {
      const picked = pickedPiece(editor.state);
      const cuts = cutsMade().map(({ points }) => ({
        points: points.map(point => toScreen(editor.view.camera, point)),
        dashed: true,
      }));
      return { lines: [...chosenLines(editor, picked ? [picked] : []), ...cuts, { points: knife.points() }] };
    },
    bar() {
      const firstPrompt = onePiece ? words.cutOne : words.cutAll(nameOfSelected(editor.state));
      return {
        prompt: cutsMade().length > 0 ? words.done : firstPrompt,
        controls: [
          { label: words.all, on: !onePiece, press: () => (onePiece = false) },
          { label: words.one, on: onePiece, press: () => (onePiece = true) },
          { label: words.remove, disabled: !pickedPiece(editor.state), press: () => remove.run(editor) },
        ],
      };
    },
  };
}
