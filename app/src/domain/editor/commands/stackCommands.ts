import { moveToEnd, setUnderBorders, stepInStack, type Toward } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { editCommand, type Command } from './command';

const STEPS = { front: 'raise', back: 'lower' } as const;

/** Passes the next object that overlaps the selection. */
export const stepToward = (toward: Toward): Command =>
  editCommand(STEPS[toward], ({ design, catalog, ids }) => stepInStack(design, catalog, ids, toward));

export const sendToEnd = (toward: Toward): Command =>
  editCommand(STEPS[toward], ({ design, ids }) => moveToEnd(design, ids, toward));

const isTucked = ({ state }: Editor): boolean => state.selected.every(piece => piece.placement.underBorders);

export const tuck: Command = {
  ...editCommand('tuck', ({ design, ids }) => setUnderBorders(design, ids, true)),
  shown: editor => !isTucked(editor),
};

export const untuck: Command = {
  ...editCommand('untuck', ({ design, ids }) => setUnderBorders(design, ids, false)),
  shown: isTucked,
};
