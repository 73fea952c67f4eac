import { dropScenery, lacksScenery, restoreScenery, sceneryAmong } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { editCommand, type Command } from './command';

const canDrop = ({ state }: Editor): boolean => sceneryAmong(state.selected).length > 0;

export const drop: Command = {
  ...editCommand('dropScenery', ({ design, catalog, ids }) => dropScenery(design, catalog, ids)),
  shown: canDrop,
  once: true,
};

export const restore: Command = {
  ...editCommand('restoreScenery', ({ design, catalog, ids, newId }) => restoreScenery(design, catalog, ids, newId)),
  shown: editor => !canDrop(editor) && lacksScenery(editor.state.selected),
  once: true,
};
