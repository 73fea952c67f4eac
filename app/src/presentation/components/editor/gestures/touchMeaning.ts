import {
  BACKDROP_TAG,
  hitTest,
  pieceAt,
  regionContains,
  selectedIds,
  selectObjects,
  selectPiece,
  stanceOf,
  toggleSelected,
  type Hit,
  type PlacedPiece,
  type Point,
} from '@pressleaf/core';
import { isAuditionPanel, isLocked, pickedPiece } from '../../../store/editorStore';
import { toQuilt } from '../canvas/camera';
import { frameCorners, handleAt, placeHandles, type HandleKind } from '../canvas/handles';
import type { Stage } from '../canvas/Stage';
import { drawDrag, panDrag, type Drag } from './drags';
import { HANDLE_DRAGS } from './objectDrags';

const HIT_MARGIN_POINTS = 8;

function hitAt({ editor, camera }: Stage, point: Point): Hit {
  const { design, pieces } = editor.state;
  return hitTest(design, pieces, toQuilt(camera, point), HIT_MARGIN_POINTS / camera.scale);
}

function handleUnder({ editor, state }: Stage, point: Point): HandleKind | undefined {
  const places = placeHandles(editor.state, state);
  return places && handleAt(places, point);
}

export function tap(stage: Stage, point: Point): void {
  const { editor } = stage;
  const { design, selection, mode, panel } = editor.state;
  if (mode === 'draw' || handleUnder(stage, point)) return;
  const hit = hitAt(stage, point);
  if (hit.kind !== 'piece') {
    if (mode === 'edit') editor.select(hit);
    return;
  }
  const { placement } = hit.piece;
  const again = selectedIds(selection).includes(placement.objectId) && pickedPiece(editor.state) !== hit.piece;
  if (mode === 'pick') editor.select(toggleSelected(editor.state, placement.objectId));
  else if (again || panel === 'fabric') editor.select(selectPiece(design, placement));
  else editor.select(selectObjects(design, [placement.objectId]));
}

/** Hills and water cover much of a quilt, so until one is selected, a drag on it means what it does on the background. */
const liesStill = ({ motif, placement }: PlacedPiece): boolean => placement.locked || motif.tags.includes(BACKDROP_TAG);

/** On the selection's own cloth, or inside its frame with no other object to grab there. */
function holdsSelection({ editor, camera }: Stage, point: Point, grabbed: PlacedPiece | undefined): boolean {
  const { selected } = editor.state;
  if (selected.length === 0 || isLocked(selected)) return false;
  if (!grabbed) return regionContains([frameCorners(stanceOf(selected), camera)], point);
  if (selected.includes(grabbed)) return true;
  const beneath = pieceAt(selected, toQuilt(camera, point), HIT_MARGIN_POINTS / camera.scale);
  return beneath !== undefined && !liesStill(beneath);
}

export function startDrag(stage: Stage, from: Point): Drag {
  const { editor } = stage;
  const { design, mode, panel } = editor.state;
  if (mode === 'draw') return drawDrag(stage, from);
  if (isAuditionPanel(panel)) return panDrag(stage, from);
  const handle = handleUnder(stage, from);
  if (handle) return HANDLE_DRAGS[handle](stage, from);

  const hit = hitAt(stage, from);
  const grabbed = hit.kind === 'piece' && !liesStill(hit.piece) ? hit.piece : undefined;
  if (holdsSelection(stage, from, grabbed)) return HANDLE_DRAGS.move(stage, from);
  if (!grabbed || mode === 'pick') return panDrag(stage, from);
  editor.select(selectObjects(design, [grabbed.placement.objectId]));
  return isLocked(editor.state.selected) ? panDrag(stage, from) : HANDLE_DRAGS.move(stage, from);
}
