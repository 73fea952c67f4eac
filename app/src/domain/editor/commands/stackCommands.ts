import { moveToEnd, nextInStack, setUnderBorders, stepInStack, type Design, type Toward } from '@pressleaf/core';
import memoizeOne from 'memoize-one';
import type { Editor } from '../Editor';
import type { Edit } from '../EditSession';
import { canChangeSelection, type EditState } from '../editState';
import { nameOfSelected } from '../names';
import { stepLabel, type StepName } from '../stepNames';
import type { Command } from './command';

export const STACK_STEPS = { front: 'raise', back: 'lower' } as const;

const tuckedCount = ({ placements }: Design): number => placements.filter(each => each.underBorders).length;

/** Makes an edit to the stack, and says so when it takes something from one side of the borders to the other. */
export function editStack(editor: Editor, step: StepName, name: string, edit: Edit): void {
  const before = tuckedCount(editor.state.design);
  editor.edit(stepLabel(step, name), edit);
  const { design } = editor.state;
  const tucked = tuckedCount(design) - before;
  if (tucked !== 0 && design.borders.length > 0) {
    editor.host.notify(`${name} moved ${tucked > 0 ? 'under' : 'over'} the borders`, 'info');
  }
}

const stackCommand = (step: StepName, edit: Edit): Command => ({
  enabled: editor => canChangeSelection(editor.state),
  run: editor => editStack(editor, step, nameOfSelected(editor.state), edit),
});

/** Passes the next object or border that overlaps the selection. */
export function stepToward(toward: Toward): Command {
  const canStep = memoizeOne(
    (state: EditState) =>
      canChangeSelection(state) && nextInStack(state.design, state.pieces, state.selected, toward) !== undefined,
  );
  return {
    ...stackCommand(STACK_STEPS[toward], ({ design, catalog, ids }) => stepInStack(design, catalog, ids, toward)),
    enabled: editor => canStep(editor.state),
  };
}

export const sendToEnd = (toward: Toward): Command =>
  stackCommand(STACK_STEPS[toward], ({ design, catalog, ids }) => moveToEnd(design, catalog, ids, toward));

const isTucked = ({ state }: Editor): boolean => state.selected.every(piece => piece.placement.underBorders);

export const tuck: Command = {
  ...stackCommand('tuck', ({ design, ids }) => setUnderBorders(design, ids, true)),
  shown: editor => !isTucked(editor),
};

export const untuck: Command = {
  ...stackCommand('untuck', ({ design, ids }) => setUnderBorders(design, ids, false)),
  shown: isTucked,
};
