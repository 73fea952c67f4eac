import {
  commonest,
  counted,
  cutAlong,
  deletePiecesOf,
  outlineOf,
  pieceAt,
  piecesOnSideOf,
  selectedIds,
  selectPiece,
  unite,
  type ObjectIds,
  type Region,
  type PlacedPiece,
  type Stroke,
} from '@pressleaf/core';
import { toScreen } from '../../canvas/camera';
import { remove } from '../../commands/objectCommands';
import type { Editor } from '../../Editor';
import { canChangeSelection, pickedPiece, type EditState } from '../../editState';
import { nameOfPiece, nameOfSelected } from '../../names';
import { stepLabel } from '../../stepNames';
import { fingerStroke } from '../fingerStroke';
import { regionLines } from '../selectionLines';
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

interface Cut {
  readonly stroke: Stroke;
  /** The objects that it went through with All pieces. */
  readonly objectIds: ObjectIds;
}

/** What Delete would take. */
interface Part {
  readonly state: EditState;
  readonly onePiece: boolean;
  readonly pieces: readonly PlacedPiece[];
  readonly outline: Region;
}

/** Cuts the selection, or one piece of it, along a finger's line. */
export function cutTool(editor: Editor): Tool {
  /** Each stroke that cut something, by the id of its undo step. */
  const cuts = new Map<string | undefined, Cut>();
  const knife = fingerStroke(editor, cut);
  let onePiece = pickedPiece(editor.state) !== undefined;
  let lastPart: Part | undefined;

  /** A cut does not show while both parts are of one fabric, so its line stays on screen unless it is undone. */
  function cutsMade(): Cut[] {
    const { steps, position } = editor.state.history;
    return steps.slice(0, position).flatMap(({ id }) => cuts.get(id) ?? []);
  }

  const strokesThrough = ({ placement }: PlacedPiece): Stroke[] =>
    cutsMade().flatMap(({ stroke, objectIds }) => (objectIds.includes(placement.objectId) ? stroke : []));

  /** With All pieces, a part is everything on the picked piece's side of the cuts, which in a photo is dozens of pieces. */
  function pickedPart(): Part {
    const { state } = editor;
    if (lastPart?.state === state && lastPart.onePiece === onePiece) return lastPart;
    const picked = pickedPiece(state);
    const pieces = picked ? piecesOnSideOf(picked, state.selected, onePiece ? [] : strokesThrough(picked)) : [];
    lastPart = { state, onePiece, pieces, outline: unite(...pieces.map(outlineOf)) };
    return lastPart;
  }

  function deletePart(): void {
    const { pieces } = pickedPart();
    if (pieces.length === 1) return remove.run(editor);
    editor.edit(stepLabel('remove', counted(pieces.length, 'piece')), ({ design, ids }) =>
      deletePiecesOf(design, ids, pieces),
    );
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
      cuts.set(editor.state.history.steps.at(-1)?.id, {
        stroke,
        objectIds: onePiece ? [] : selectedIds(state.selection),
      });
      lastPart = undefined;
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
      const part = regionLines(editor, pickedPart().outline).map(line => ({ ...line, tinted: true }));
      const made = cutsMade().map(({ stroke }) => ({
        points: stroke.points.map(point => toScreen(editor.view.camera, point)),
        dashed: true,
      }));
      return { lines: [...part, ...made, { points: knife.points() }] };
    },
    bar() {
      const firstPrompt = onePiece ? words.cutOne : words.cutAll(nameOfSelected(editor.state));
      return {
        prompt: cutsMade().length > 0 ? words.done : firstPrompt,
        controls: [
          { label: words.all, on: !onePiece, press: () => (onePiece = false) },
          { label: words.one, on: onePiece, press: () => (onePiece = true) },
          { label: words.remove, disabled: !pickedPiece(editor.state), press: deletePart },
        ],
      };
    },
  };
}
