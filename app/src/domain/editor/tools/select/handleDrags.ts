import {
  bearingDeg,
  blockBox,
  boundsOf,
  boxCenter,
  clamp,
  distance,
  factorRange,
  formatInches,
  formatSize,
  nearestEighth,
  normalizeDegrees,
  snapAngle,
  snapLinesOf,
  snapShift,
  transformObjects,
  unitsOf,
  type Box,
  type Motion,
  type Point,
} from '@pressleaf/core';
import { toScreen } from '../../canvas/camera';
import type { DragMoment } from '../../canvas/DragPreview';
import type { Editor } from '../../Editor';
import { selectionBox } from '../../editState';
import { nameOfSelected } from '../../names';
import { stepLabel, type StepName } from '../../stepNames';
import type { Drag } from '../tool';
import type { BoxHandle } from './handles';

const SNAP_POINTS = 8;
/** With more objects than this to snap to, every spot is on some guide and nothing can be placed freely. */
const SNAP_NEIGHBORS = 3;
/** A handle pushed close to the center by the screen's edge would otherwise resize wildly. */
const LEAST_LEVER = 48;

/** Moves only the drawn layer while the finger is down, and changes the design once, at the end. */
function objectDrag(editor: Editor, step: StepName, read: (to: Point) => DragMoment): Drag {
  const { selection } = editor.state;
  let last: Motion = {};
  return {
    move(to) {
      const moment = read(to);
      last = moment.motion;
      editor.dragPreview.show(moment);
    },
    end(how) {
      // An undo, or a change from another device, during the drag leaves it nothing to apply to.
      if (how !== 'cancelled' && editor.state.selection === selection) {
        editor.edit(stepLabel(step, nameOfSelected(editor.state)), ({ design, ids }) =>
          transformObjects(design, ids, last),
        );
      }
      editor.dragPreview.end();
    },
  };
}

const nearestTo = (point: Point, boxes: readonly Box[]): Box[] =>
  boxes
    .map(box => ({ box, gap: distance(point, boxCenter(box)) }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, SNAP_NEIGHBORS)
    .map(({ box }) => box);

function moveDrag(editor: Editor, from: Point): Drag {
  const { camera } = editor.view;
  const { design, pieces, selected } = editor.state;
  const { snapping } = editor.options.state;
  const bounds = boundsOf(selected);
  const { center } = selectionBox(editor.state);
  const held = new Set(selected);
  const others = unitsOf(
    design,
    pieces.filter(piece => !held.has(piece)),
  ).map(unit => boundsOf(unit.pieces));
  const blockLines = snapLinesOf([blockBox(design)]);
  const ruled = (inches: number): string => formatInches(nearestEighth(inches));
  return objectDrag(editor, 'move', to => {
    const free = { x: (to.x - from.x) / camera.scale, y: (to.y - from.y) / camera.scale };
    const neighbors = (): Box[] => nearestTo({ x: center.x + free.x, y: center.y + free.y }, others);
    const tiers = snapping ? [blockLines, snapLinesOf(neighbors())] : [];
    const { shift, guideX, guideY } = snapShift(bounds, free, tiers, SNAP_POINTS / camera.scale);
    return {
      motion: { shift },
      guideX,
      guideY,
      readout: `${ruled(center.x + shift.x)} in across, ${ruled(center.y + shift.y)} in down`,
    };
  });
}

function resizeDrag(editor: Editor, from: Point): Drag {
  const { selected } = editor.state;
  const { center, widthIn, heightIn } = selectionBox(editor.state);
  const pivot = toScreen(editor.view.camera, center);
  const range = factorRange(selected.map(piece => piece.placement));
  const lever = distance(pivot, from);
  const ruled = (inches: number): number => nearestEighth(inches) || inches;
  return objectDrag(editor, 'resize', to => {
    const factor = clamp(1 + (distance(pivot, to) - lever) / Math.max(lever, LEAST_LEVER), range);
    const size = { widthIn: ruled(widthIn * factor), heightIn: ruled(heightIn * factor) };
    return { motion: { pivot: center, factor }, readout: formatSize(size) };
  });
}

function rotateDrag(editor: Editor, from: Point): Drag {
  const { snapping } = editor.options.state;
  const { center, angleDeg } = selectionBox(editor.state);
  const pivot = toScreen(editor.view.camera, center);
  return objectDrag(editor, 'rotate', to => {
    const free = angleDeg + bearingDeg(pivot, to) - bearingDeg(pivot, from);
    const degrees = Math.round((snapping ? snapAngle(free) : free) - angleDeg);
    return { motion: { pivot: center, degrees }, readout: `${normalizeDegrees(Math.round(angleDeg + degrees))}°` };
  });
}

export const HANDLE_DRAGS: Readonly<Record<BoxHandle['kind'], (editor: Editor, from: Point) => Drag>> = {
  move: moveDrag,
  resize: resizeDrag,
  rotate: rotateDrag,
};
