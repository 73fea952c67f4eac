import {
  piecesOf,
  stretchToBox,
  transformObjects,
  turnedBoxOf,
  type Motion,
  type ObjectIds,
  type TurnedBox,
} from '@pressleaf/core';
import type { Editor } from '../Editor';
import type { Edit } from '../EditSession';
import { nameOfPieces } from '../names';
import { stepLabel } from '../stepNames';

const STEPS = { widthIn: 'resize', heightIn: 'resize', x: 'move', y: 'move', angleDeg: 'rotate' } as const;

/** A number in the Size & angle panel. `x` and `y` are the center's. */
export type Adjustable = keyof typeof STEPS;

export const valueIn = (box: TurnedBox, field: Adjustable): number => ({ ...box, ...box.center })[field];

function motionTo(box: TurnedBox, field: Adjustable, value: number): Motion {
  const now = valueIn(box, field);
  switch (STEPS[field]) {
    case 'resize':
      return { pivot: box.center, factor: value / now };
    case 'rotate':
      return { pivot: box.center, degrees: value - now };
    case 'move':
      return { shift: { x: 0, y: 0, [field]: value - now } };
  }
}

/** Gives objects an exact size, place or angle. Returns the reason for a refusal. */
export function adjust(
  editor: Editor,
  ids: ObjectIds,
  field: Adjustable,
  value: number,
  runKey?: string,
): string | undefined {
  const stretches = STEPS[field] === 'resize' && !editor.options.state.keepProportions;
  const edit: Edit = ({ design, catalog }) => {
    if (stretches) return stretchToBox(design, catalog, ids, { [field]: value });
    return transformObjects(design, ids, motionTo(turnedBoxOf(design, piecesOf(design, catalog, ids)), field, value));
  };
  const { design, catalog } = editor.state;
  const name = nameOfPieces(design, piecesOf(design, catalog, ids));
  return editor.attempt(stepLabel(stretches ? 'stretch' : STEPS[field], name), edit, runKey);
}
