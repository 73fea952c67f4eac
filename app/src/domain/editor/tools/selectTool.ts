import {
  BACKDROP_TAG,
  cornersOf,
  pieceAt,
  regionContains,
  selectedIds,
  selectObjects,
  selectPiece,
  type PlacedPiece,
  type Point,
} from '@pressleaf/core';
import { toQuilt } from '../canvas/camera';
import type { Editor } from '../Editor';
import { canChangeSelection, pickedPiece, selectionBox } from '../editState';
import { HANDLE_DRAGS } from './select/handleDrags';
import { handlesAround, type BoxHandle } from './select/handles';
import { selectionLines } from './selectionLines';
import type { Drag, Tool } from './tool';
import { handleAt, HIT_MARGIN_POINTS, hitAt } from './touchTargets';

/** A tap selects an object. A tap on one that is already selected picks the piece under the finger. */
export function selectAt(editor: Editor, point: Point): void {
  const hit = hitAt(editor, point);
  if (hit.kind !== 'piece') return editor.select(hit);
  const { design, selection } = editor.state;
  const { placement } = hit.piece;
  const again = selectedIds(selection).includes(placement.objectId) && pickedPiece(editor.state) !== hit.piece;
  editor.select(again ? selectPiece(design, placement) : selectObjects(design, [placement.objectId]));
}

/** Hills and water cover much of a quilt, so a drag on them pans unless they were selected first. */
const isBackdropOrLocked = ({ motif, placement }: PlacedPiece): boolean =>
  placement.locked || motif.tags.includes(BACKDROP_TAG);

function draggablePieceAt(editor: Editor, point: Point): PlacedPiece | undefined {
  const hit = hitAt(editor, point);
  return hit.kind === 'piece' && !isBackdropOrLocked(hit.piece) ? hit.piece : undefined;
}

/** True on the selection's own cloth, or inside its box with no other object to grab there. */
export function grabsSelection(editor: Editor, point: Point): boolean {
  if (!canChangeSelection(editor.state)) return false;
  const { selected } = editor.state;
  const { camera } = editor.view;
  const grabbed = draggablePieceAt(editor, point);
  if (!grabbed) return regionContains([cornersOf(selectionBox(editor.state))], toQuilt(camera, point));
  if (selected.includes(grabbed)) return true;
  const beneath = pieceAt(selected, toQuilt(camera, point), HIT_MARGIN_POINTS / camera.scale);
  return beneath !== undefined && !isBackdropOrLocked(beneath);
}

/** Selects the object under the finger and moves it. A cancelled drag gives the earlier selection back. */
function grabObject(editor: Editor, from: Point): Drag | undefined {
  const grabbed = draggablePieceAt(editor, from);
  if (!grabbed) return undefined;
  const { design, selection } = editor.state;
  editor.select(selectObjects(design, [grabbed.placement.objectId]));
  if (!canChangeSelection(editor.state)) return undefined;
  const drag = HANDLE_DRAGS.move(editor, from);
  return {
    move: drag.move,
    end(how) {
      drag.end(how);
      if (how === 'cancelled' && editor.state.design === design) editor.select(selection);
    },
  };
}

/** The tool in use when no other is: it selects, moves, resizes and turns objects. */
export function selectTool(editor: Editor): Tool {
  const handles = (): BoxHandle[] =>
    canChangeSelection(editor.state) ? handlesAround(editor, selectionBox(editor.state)) : [];
  return {
    tap(at) {
      if (!handleAt(handles(), at)) selectAt(editor, at);
    },
    drag(from) {
      const handle = handleAt(handles(), from);
      if (handle) return HANDLE_DRAGS[handle.kind](editor, from);
      return grabsSelection(editor, from) ? HANDLE_DRAGS.move(editor, from) : grabObject(editor, from);
    },
    overlay: () => ({ lines: selectionLines(editor), handles: handles() }),
  };
}
