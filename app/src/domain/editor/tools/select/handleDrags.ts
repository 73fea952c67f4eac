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
  turnedBoxOf,
  unitsOf,
  type Box,
  type Motion,
  type PlacedPiece,
  type Point,
  type Size,
} from '@pressleaf/core';
import { toScreen } from '../../canvas/camera';
import type { DragMoment } from '../../canvas/DragPreview';
import type { Editor } from '../../Editor';
import type { Edit } from '../../EditSession';
import { nameOfSelected } from '../../names';
import { stepLabel, type StepName } from '../../stepNames';
import type { Drag } from '../tool';
import { SNAP_POINTS } from '../touchTargets';

/** What a handle moves: the whole selection, or some of its pieces. */
export interface Dragged {
  readonly pieces: readonly PlacedPiece[];
  readonly name: string;
  readonly snaps: boolean;
  /** What they turn about, if not their center. */
  readonly joint?: Point;
  edit(motion: Motion): Edit;
}

/** With more objects than this to snap to, every spot is on some guide and nothing can be placed freely. */
const SNAP_NEIGHBORS = 3;
/** A resize is measured as if its handle were at least this far from the center, or a nearer one would be too quick. */
const LEAST_RADIUS = 48;

const wholeSelection = ({ state, options }: Editor): Dragged => ({
  pieces: state.selected,
  name: nameOfSelected(state),
  snaps: options.state.snapping,
  edit:
    motion =>
    ({ design, ids }) =>
      transformObjects(design, ids, motion),
});

/** Shows a preview while the finger is down, and changes the design once, at the end. */
export function previewedDrag(editor: Editor, label: string, read: (to: Point) => DragMoment & { edit: Edit }): Drag {
  const { selection } = editor.state;
  let edit: Edit | undefined;
  return {
    move(to) {
      const moment = read(to);
      edit = moment.edit;
      editor.dragPreview.show(moment);
    },
    end(how) {
      // An undo, or a change from another device, during the drag leaves it nothing to apply to.
      if (edit && how !== 'cancelled' && editor.state.selection === selection) editor.edit(label, edit);
      editor.dragPreview.end();
    },
  };
}

function motionDrag(
  editor: Editor,
  dragged: Dragged,
  step: StepName,
  read: (to: Point) => DragMoment & { motion: Motion },
): Drag {
  const onlyPieces = dragged.pieces === editor.state.selected ? undefined : new Set(dragged.pieces);
  return previewedDrag(editor, stepLabel(step, dragged.name), to => {
    const moment = read(to);
    return { ...moment, onlyPieces, edit: dragged.edit(moment.motion) };
  });
}

export const sizeReadout = ({ widthIn, heightIn }: Size): string =>
  formatSize({ widthIn: nearestEighth(widthIn) || widthIn, heightIn: nearestEighth(heightIn) || heightIn });

const nearestTo = (point: Point, boxes: readonly Box[]): Box[] =>
  boxes
    .map(box => ({ box, gap: distance(point, boxCenter(box)) }))
    .sort((a, b) => a.gap - b.gap)
    .slice(0, SNAP_NEIGHBORS)
    .map(({ box }) => box);

function moveDrag(editor: Editor, from: Point, dragged = wholeSelection(editor)): Drag {
  const { camera } = editor.view;
  const { design, pieces } = editor.state;
  const bounds = boundsOf(dragged.pieces);
  const { center } = turnedBoxOf(design, dragged.pieces);
  const held = new Set(dragged.pieces);
  const still = pieces.filter(piece => !held.has(piece));
  const others = unitsOf(design, still).map(unit => boundsOf(unit.pieces));
  const blockLines = snapLinesOf([blockBox(design)]);
  const ruled = (inches: number): string => formatInches(nearestEighth(inches));
  return motionDrag(editor, dragged, 'move', to => {
    const free = { x: (to.x - from.x) / camera.scale, y: (to.y - from.y) / camera.scale };
    const neighbors = (): Box[] => nearestTo({ x: center.x + free.x, y: center.y + free.y }, others);
    const tiers = dragged.snaps ? [blockLines, snapLinesOf(neighbors())] : [];
    const { shift, guideX, guideY } = snapShift(bounds, free, tiers, SNAP_POINTS / camera.scale);
    const readout = `${ruled(center.x + shift.x)} in across, ${ruled(center.y + shift.y)} in down`;
    return { motion: { shift }, guideX, guideY, readout };
  });
}

function resizeDrag(editor: Editor, from: Point, dragged = wholeSelection(editor)): Drag {
  const { center, widthIn, heightIn } = turnedBoxOf(editor.state.design, dragged.pieces);
  const pivot = toScreen(editor.view.camera, center);
  const range = factorRange(dragged.pieces.map(piece => piece.placement));
  const radius = distance(pivot, from);
  return motionDrag(editor, dragged, 'resize', to => {
    const factor = clamp(1 + (distance(pivot, to) - radius) / Math.max(radius, LEAST_RADIUS), range);
    const readout = sizeReadout({ widthIn: widthIn * factor, heightIn: heightIn * factor });
    return { motion: { pivot: center, factor }, readout };
  });
}

function rotateDrag(editor: Editor, from: Point, dragged = wholeSelection(editor)): Drag {
  const { center, angleDeg } = turnedBoxOf(editor.state.design, dragged.pieces);
  const { joint = center } = dragged;
  const pivot = toScreen(editor.view.camera, joint);
  return motionDrag(editor, dragged, 'rotate', to => {
    const free = angleDeg + bearingDeg(pivot, to) - bearingDeg(pivot, from);
    const degrees = Math.round((dragged.snaps ? snapAngle(free) : free) - angleDeg);
    return { motion: { pivot: joint, degrees }, readout: `${normalizeDegrees(Math.round(angleDeg + degrees))}°` };
  });
}

export const HANDLE_DRAGS = { move: moveDrag, resize: resizeDrag, rotate: rotateDrag };
