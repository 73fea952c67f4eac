import {
  cornersOf,
  isBackdrop,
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
import { handlesAround, sideHandles, type BoxHandle, type SideHandle } from './select/handles';
import { stretchDrag } from './select/stretchDrag';
import { selectionLines } from './selectionLines';
import type { Drag, Tool } from './tool';
import { handleAt, hitAt, touchedAmong } from './touchTargets';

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
const isBackdropOrLocked = (piece: PlacedPiece): boolean => isBackdrop(piece) || piece.placement.locked;

function draggablePieceAt(editor: Editor, point: Point): PlacedPiece | undefined {
  const hit = hitAt(editor, point);
  return hit.kind === 'piece' && !isBackdropOrLocked(hit.piece) ? hit.piece : undefined;
}

/** True on the selection's cloth and in the gaps within its box, unless the finger is on an object in front of it. */
export function grabsSelection(editor: Editor, point: Point): boolean {
  if (!canChangeSelection(editor.state)) return false;
  const { pieces, selected } = editor.state;
  const inBox = regionContains([cornersOf(selectionBox(editor.state))], toQuilt(editor.view.camera, point));
  const touched = touchedAmong(editor, selected, point) ?? (inBox ? selected.at(-1) : undefined);
  if (!touched) return false;
  const other = draggablePieceAt(editor, point);
  return !other || selected.includes(other) || pieces.indexOf(other) < pieces.indexOf(touched);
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

/** The tool in use when no other is: it selects, moves, resizes, stretches and turns objects. */
export function selectTool(editor: Editor): Tool {
  function handles(): (BoxHandle | SideHandle)[] {
    if (!canChangeSelection(editor.state)) return [];
    const box = selectionBox(editor.state);
    const corners = handlesAround(editor, box);
    return [...corners, ...sideHandles(editor, box, corners)];
  }

  return {
    tap(at) {
      if (!handleAt(handles(), at)) selectAt(editor, at);
    },
    drag(from) {
      const handle = handleAt(handles(), from);
      if (handle?.kind === 'stretch') return stretchDrag(editor, from, handle);
      if (handle) return HANDLE_DRAGS[handle.kind](editor, from);
      return grabsSelection(editor, from) ? HANDLE_DRAGS.move(editor, from) : grabObject(editor, from);
    },
    overlay: () => ({ lines: selectionLines(editor), handles: handles() }),
  };
}
