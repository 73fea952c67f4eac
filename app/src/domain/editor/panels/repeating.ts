import {
  changeWreath,
  clamp,
  factorRange,
  LIMITS,
  makeWreath,
  readWreath,
  repeatObjects,
  selectedIds,
  turnedBoxOf,
  type Repeat,
  type Wreath,
} from '@pressleaf/core';
import type { Editor } from '../Editor';
import type { EditState } from '../editState';
import { nameOfSelected } from '../names';
import { stepLabel, stepNames } from '../stepNames';

/** An edit that a panel shows on the quilt while its settings are adjusted. All its tries make one undo step. */
export interface Trial<Settings> {
  readonly first: Settings;
  /** Returns why the settings were refused, if they were. */
  show(settings: Settings): string | undefined;
}

/** The radius, and the size of each repeat, as a share of the block: eight of them then just meet. */
const BLOCK_SHARE = 0.3;

function firstWreath({ design, selected }: EditState): Wreath {
  const reachIn = BLOCK_SHARE * Math.min(design.blockWidthIn, design.blockHeightIn);
  const { widthIn, heightIn } = turnedBoxOf(design, selected);
  const fitting = Math.min(1, reachIn / Math.max(widthIn, heightIn));
  const least = factorRange(selected.map(piece => piece.placement)).min;
  const room = 1 + Math.floor((LIMITS.pieces - design.placements.length) / selected.length);
  return {
    count: clamp(room, { min: 2, max: 8 }),
    radiusIn: Math.round(reachIn * 4) / 4,
    factor: Math.ceil(100 * Math.max(fitting, least)) / 100,
    turnDeg: 0,
  };
}

/** Changes the selected wreath, or else makes one of the selection. */
export function wreathTrial(editor: Editor): Trial<Wreath> {
  const { design, catalog, selection } = editor.state;
  const old = readWreath(design, catalog, selectedIds(selection));
  if (!old) {
    return {
      first: firstWreath(editor.state),
      show: wreath =>
        editor.attemptTry(stepNames.wreath, ({ ids, newId }) => makeWreath(design, catalog, ids, wreath, newId)),
    };
  }
  const label = stepLabel('change', nameOfSelected(editor.state));
  return {
    first: old.settings,
    show: wreath =>
      editor.attemptTry(label, ({ newId }) =>
        wreath === old.settings ? design : changeWreath(design, old, wreath, newId),
      ),
  };
}

export function repeatTrial(editor: Editor): Trial<Repeat> {
  const label = stepLabel('repeat', nameOfSelected(editor.state));
  return {
    first: { layout: 'row' },
    show: repeat =>
      editor.attemptTry(label, ({ design, catalog, ids, newId }) => repeatObjects(design, catalog, ids, repeat, newId)),
  };
}
