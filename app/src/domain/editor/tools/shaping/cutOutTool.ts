import { cutOut, outlineOf, piecesBehind, unite, unitsOf, type PlacedPiece } from '@pressleaf/core';
import type { Editor } from '../../Editor';
import { canChangeSelection, isLocked, pickedOrSelected, type EditState } from '../../editState';
import { nameOfPieces } from '../../names';
import { stepLabel } from '../../stepNames';
import { chosenLines, regionLines } from '../selectionLines';
import { selectAt } from '../selectTool';
import type { Tool } from '../tool';
import { unlockedPieceAt } from './unlockedPieceAt';

const words = {
  pick: 'Tap a shape that lies on top of another',
  locked: (name: string) => `${name} is locked, so nothing can be cut out of it`,
  ready: (shape: string, from: string) => `Cut ${shape} out of ${shape === from ? 'the one behind it' : from}?`,
  cutOut: 'Cut it out',
};

interface Plan {
  readonly state: EditState;
  readonly shape: readonly PlacedPiece[];
  readonly from: readonly PlacedPiece[];
}

/** Of several selected things, the front one is cut out of the rest. A single one is cut out of what it lies on. */
function planFor(state: EditState): Plan {
  const pieces = pickedOrSelected(state);
  const [front, ...rest] = unitsOf(state.design, pieces).reverse();
  if (front && rest.length > 0) return { state, shape: front.pieces, from: rest.flatMap(unit => unit.pieces) };
  return { state, shape: pieces, from: piecesBehind(state.pieces, pieces) };
}

/** Shows which shape would be cut out of what, and does it on a press. */
export function cutOutTool(editor: Editor): Tool {
  let latest = planFor(editor.state);
  const plan = (): Plan => (latest.state === editor.state ? latest : (latest = planFor(editor.state)));
  const nameOf = (pieces: readonly PlacedPiece[]): string => nameOfPieces(editor.state.design, pieces);

  function cut({ shape, from }: Plan): void {
    const label = stepLabel('cutOut', nameOf(shape));
    if (editor.edit(label, ({ design, newId }) => cutOut(design, shape, from, newId))) editor.tool.finish();
  }

  function promptFor({ shape, from }: Plan): string {
    if (from.length === 0) return words.pick;
    return isLocked(from) ? words.locked(nameOf(from)) : words.ready(nameOf(shape), nameOf(from));
  }

  return {
    canContinue: () => canChangeSelection(editor.state),
    tap(at) {
      if (unlockedPieceAt(editor, at)) selectAt(editor, at);
    },
    overlay: () => ({
      lines: [...regionLines(editor, unite(...plan().from.map(outlineOf)), true), ...chosenLines(editor, plan().shape)],
    }),
    bar() {
      const { from } = plan();
      const disabled = from.length === 0 || isLocked(from);
      return {
        prompt: promptFor(plan()),
        controls: [{ label: words.cutOut, main: true, disabled, press: () => cut(plan()) }],
      };
    },
  };
}
