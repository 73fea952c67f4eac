import {
  breakApart,
  deleteObjects,
  deletePlacements,
  duplicateObjects,
  flipObjects,
  moveToEnd,
  objectsOf,
  piecesOf,
  selectObjects,
  setGroup,
  setLocked,
  setUnderBorders,
  stanceOf,
  stepInStack,
  transformObjects,
  unitsOf,
} from '@pressleaf/core';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import Group from 'lucide-react-native/icons/group';
import LayersArrowDown from 'lucide-react-native/icons/layers-arrow-down';
import LayersArrowUp from 'lucide-react-native/icons/layers-arrow-up';
import Loader from 'lucide-react-native/icons/loader';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import SquareArrowDown from 'lucide-react-native/icons/square-arrow-down';
import SquareArrowUp from 'lucide-react-native/icons/square-arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import MirroredDown from 'lucide-react-native/icons/triangles-centerline-dashed-horizontal';
import MirroredAcross from 'lucide-react-native/icons/triangles-centerline-dashed-vertical';
import Ungroup from 'lucide-react-native/icons/ungroup';
import { newId } from '../../../../data/newId';
import { pickedPiece } from '../../../store/editorStore';
import { nameOfPiece, stepLabel } from '../../../strings/editor';
import { canChangeSelection, editTool, type Tool } from './tool';

const always = (): boolean => true;

export const flipH = editTool('flipH', MirroredAcross, 'flip', ({ design, catalog, ids }) =>
  flipObjects(design, catalog, ids, 'x'),
);
export const flipV = editTool('flipV', MirroredDown, 'flip', ({ design, catalog, ids }) =>
  flipObjects(design, catalog, ids, 'y'),
);
export const quarterTurn = editTool('quarterTurn', RotateCwSquare, 'rotate', ({ design, catalog, ids }) =>
  transformObjects(design, ids, { pivot: stanceOf(piecesOf(design, catalog, ids)).center, degrees: 90 }),
);

export const forward = editTool('forward', LayersArrowUp, 'raise', ({ design, catalog, ids }) =>
  stepInStack(design, catalog, ids, 'front'),
);
export const back = editTool('back', LayersArrowDown, 'lower', ({ design, catalog, ids }) =>
  stepInStack(design, catalog, ids, 'back'),
);
export const toFront = editTool('toFront', ArrowUpToLine, 'raise', ({ design, ids }) =>
  moveToEnd(design, ids, 'front'),
);
export const toBack = editTool('toBack', ArrowDownToLine, 'lower', ({ design, ids }) => moveToEnd(design, ids, 'back'));
export const tuck = editTool('tuck', SquareArrowDown, 'tuck', ({ design, ids }) => setUnderBorders(design, ids, true));
export const untuck = editTool('untuck', SquareArrowUp, 'untuck', ({ design, ids }) =>
  setUnderBorders(design, ids, false),
);

export const duplicate = editTool(
  'duplicate',
  CopyPlus,
  'duplicate',
  ({ design, ids }) => duplicateObjects(design, ids, newId),
  always,
);
export const remove: Tool = {
  ...editTool('remove', Trash, 'remove', ({ design, ids }) => deleteObjects(design, ids)),
  once: true,
};
export const removePiece: Tool = {
  name: 'removePiece',
  icon: Eraser,
  enabled: state => canChangeSelection(state) && pickedPiece(state) !== undefined,
  run(editor) {
    const picked = pickedPiece(editor.state);
    if (!picked) return;
    editor.edit(stepLabel('remove', nameOfPiece(picked)), ({ design, ids }) => {
      const rest = deletePlacements(design, [picked.placement]).design;
      return { design: rest, selection: selectObjects(rest, ids) };
    });
  },
};
export const lock = editTool('lock', Lock, 'lock', ({ design, ids }) => setLocked(design, ids, true));
export const unlock: Tool = {
  ...editTool('unlock', LockOpen, 'unlock', ({ design, ids }) => setLocked(design, ids, false), always),
  once: true,
};

export const group = editTool(
  'group',
  Group,
  'group',
  ({ design, ids }) => setGroup(design, ids, newId()),
  state => canChangeSelection(state) && unitsOf(state.selected).length > 1,
);
export const ungroup = editTool('ungroup', Ungroup, 'ungroup', ({ design, ids }) => setGroup(design, ids, null));
export const split = editTool(
  'breakApart',
  Puzzle,
  'breakApart',
  draft => breakApart(draft, newId),
  state => canChangeSelection(state) && objectsOf(state.selected).length < state.selected.length,
);

export const wreath: Tool = {
  name: 'wreath',
  icon: Loader,
  once: true,
  enabled: canChangeSelection,
  run: editor => editor.openPanel('wreath'),
};
