import {
  alignObjects,
  breakApart,
  deleteObjects,
  deletePiecesOf,
  distributeObjects,
  duplicateObjects,
  flipObjects,
  groupObjects,
  objectsOf,
  piecesOf,
  plainGroup,
  setLocked,
  setName,
  transformObjects,
  turnedBoxOf,
  ungroupObjects,
  type Axis,
  type Edge,
} from '@pressleaf/core';
import type { Editor } from '../Editor';
import { canChangeSelection, isLocked, pickedPiece, selectedUnits } from '../editState';
import { nameOfSelected, selectionName } from '../names';
import { stepLabel } from '../stepNames';
import { editCommand, type Command } from './command';

const evenIfLocked = (): boolean => true;

export const flip = (axis: Axis): Command =>
  editCommand('flip', ({ design, catalog, ids }) => flipObjects(design, catalog, ids, axis));

export const quarterTurn = editCommand('rotate', ({ design, catalog, ids }) =>
  transformObjects(design, ids, { pivot: turnedBoxOf(design, piecesOf(design, catalog, ids)).center, degrees: 90 }),
);

export const align = (axis: Axis, edge: Edge): Command =>
  editCommand('align', ({ design, catalog, ids }) => alignObjects(design, catalog, ids, axis, edge));

export const spaceEvenly = (axis: Axis): Command =>
  editCommand(
    'space',
    ({ design, catalog, ids }) => distributeObjects(design, catalog, ids, axis),
    state => canChangeSelection(state) && selectedUnits(state).length > 2,
  );

export const duplicate = editCommand(
  'duplicate',
  ({ design, ids, newId }) => duplicateObjects(design, ids, newId),
  evenIfLocked,
);

/** Deletes the picked piece, or else all that is selected. */
export const remove: Command = {
  once: true,
  shown: ({ state }) => !isLocked(state.selected),
  run(editor) {
    const picked = pickedPiece(editor.state);
    editor.edit(stepLabel('remove', selectionName(editor.state)), ({ design, ids }) =>
      picked ? deletePiecesOf(design, ids, [picked]) : deleteObjects(design, ids),
    );
  },
};

export const lock: Command = {
  ...editCommand('lock', ({ design, ids }) => setLocked(design, ids, true)),
  shown: ({ state }) => !isLocked(state.selected),
};

export const unlock: Command = {
  ...editCommand('unlock', ({ design, ids }) => setLocked(design, ids, false), evenIfLocked),
  shown: ({ state }) => isLocked(state.selected),
  once: true,
};

const isOneGroup = ({ state }: Editor): boolean =>
  state.selected.some(piece => piece.placement.groupId !== null) && selectedUnits(state).length === 1;

export const group: Command = {
  ...editCommand(
    'group',
    ({ design, ids, newId }) => groupObjects(design, ids, plainGroup(newId())),
    state => canChangeSelection(state) && selectedUnits(state).length > 1,
  ),
  shown: editor => !isOneGroup(editor),
};

export const ungroup: Command = {
  ...editCommand('ungroup', ({ design, ids }) => ungroupObjects(design, ids)),
  shown: isOneGroup,
};

export const split = editCommand(
  'breakApart',
  context => breakApart(context, context.newId),
  state => canChangeSelection(state) && objectsOf(state.selected).length < state.selected.length,
);

export function renameSelected(editor: Editor, name: string): void {
  const [unit] = selectedUnits(editor.state);
  const oldName = nameOfSelected(editor.state);
  if (unit && name !== oldName)
    editor.edit(stepLabel('rename', oldName), ({ design }) => setName(design, unit.id, name));
}
