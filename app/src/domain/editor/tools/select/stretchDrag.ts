import { applyMatrix, clamp, ORIGIN, pivotMatrix, stretchRange, stretchToBox, type Point } from '@pressleaf/core';
import type { Editor } from '../../Editor';
import { selectionBox } from '../../editState';
import { nameOfSelected } from '../../names';
import { stepLabel } from '../../stepNames';
import type { Drag } from '../tool';
import { previewedDrag, sizeReadout } from './handleDrags';
import type { SideHandle } from './handles';

/** Pulls one side of the selection in or out, while the opposite side stays where it is. */
export function stretchDrag(editor: Editor, from: Point, { axis, degrees }: SideHandle): Drag {
  const { scale } = editor.view.camera;
  const box = selectionBox(editor.state);
  const side = axis === 'x' ? 'widthIn' : 'heightIn';
  const range = stretchRange(
    editor.state.selected.map(piece => piece.placement),
    box.angleDeg,
    axis,
  );
  const outward = applyMatrix(pivotMatrix(ORIGIN, degrees), { x: 1, y: 0 });
  const fromCenter = (inches: number): Point => ({
    x: box.center.x + outward.x * inches,
    y: box.center.y + outward.y * inches,
  });
  const along = { pivot: fromCenter(-box[side] / 2), degrees };
  return previewedDrag(editor, stepLabel('stretch', nameOfSelected(editor.state)), to => {
    const pulledIn = ((to.x - from.x) * outward.x + (to.y - from.y) * outward.y) / scale;
    const factor = clamp(1 + pulledIn / box[side], range);
    const wanted = { ...box, [side]: box[side] * factor, center: fromCenter((box[side] * (factor - 1)) / 2) };
    return {
      stretch: { ...along, factor },
      readout: sizeReadout(wanted),
      edit: ({ design, catalog, ids }) => stretchToBox(design, catalog, ids, wanted),
    };
  });
}
