import { growBox, selectedIds, sumOf, type ObjectIds } from '@pressleaf/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { boxToQuilt } from '../../../../domain/editor/canvas/camera';
import type { Editor } from '../../../../domain/editor/Editor';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { usePaints } from '../../quilt/paint';
import { patchGroupOf, type PatchGroup } from '../../quilt/patchGroups';
import { stackOf, type StackItem } from '../../quilt/stack';
import MovingSelection from './MovingSelection';
import SceneLayer from './SceneLayer';
import TraceLayer from './TraceLayer';

/** The selection is painted this many points further out than the rest, so dragging it inward shows no cut-off side. */
const SELECTION_MARGIN = 128;

/** A change repaints only the bands that it touches, but each band costs a phone a bitmap up to the size of the canvas. */
const MOST_BANDS = 5;
const LEAST_BAND_PIECES = 64;

const piecesIn = (items: readonly StackItem[]): number =>
  sumOf(items, item => (item.kind === 'run' ? item.pieces.length : 0));

/** Slices the stack by depth. A band's size only ever doubles or halves, so most edits leave objects in their bands. */
function bandsOf(stack: readonly StackItem[], pieceCount: number): StackItem[][] {
  const size = Math.max(LEAST_BAND_PIECES, 2 ** Math.ceil(Math.log2((pieceCount + 1) / MOST_BANDS)));
  const bands: StackItem[][] = [];
  let behind = 0;
  for (const item of stack) {
    (bands[Math.floor(behind / size)] ??= []).push(item);
    if (item.kind === 'run') behind += item.pieces.length;
  }
  return bands;
}

/** The last objects that were selected. Leaving them on their own layer after they are deselected saves a redraw. */
function useMovableIds(editor: Editor): ObjectIds {
  const ids = useEditor(editor, state => selectedIds(state.selection));
  const [last, setLast] = useState(ids);
  if (ids.length > 0 && ids !== last) setLast(ids);
  // Giving them a layer changes nothing that shows, so it waits until the handles are painted, unless a drag needs it.
  const unhurried = useDeferredValue(last);
  return useEditor(editor.dragPreview, state => (state.dragging ? last : unhurried));
}

/** The quilt as a few layers, back to front. The one that holds the selection is split into below it, it, and above it. */
export default function SceneLayers({ editor }: EditorProps): ReactElement[] {
  const design = useEditor(editor, state => state.design);
  const pieces = useEditor(editor, state => state.pieces);
  const showValues = useEditor(editor.options, state => state.showValues);
  const painted = useEditor(editor.view, state => state.painted);
  const onlyPieces = useEditor(editor.dragPreview, state => state.onlyPieces);
  const movableIds = new Set(useMovableIds(editor));
  const paintOf = usePaints(showValues, design.ownFabrics);
  const stack = useMemo(
    () => stackOf(design, pieces, boxToQuilt(painted.camera, painted.area), painted.camera.scale, onlyPieces),
    [design, pieces, painted, onlyPieces],
  );

  const isChosen = (item: StackItem): boolean =>
    item.kind === 'run' && (onlyPieces?.has(item.pieces[0]) ?? movableIds.has(item.pieces[0].placement.objectId));
  const chosen = stack.filter(isChosen);
  const adjacent = stack[stack.findIndex(isChosen) + chosen.length - 1] === chosen.at(-1);
  // Selected objects with others between them are put on one layer only during a drag, since that changes their order.
  const movable = useEditor(editor.dragPreview, state => adjacent || state.dragging) ? chosen : [];
  const rests = (item: StackItem): boolean => movable.length === 0 || !isChosen(item);
  const groupsOf = (items: readonly StackItem[]): PatchGroup[] => items.map(item => patchGroupOf(item, paintOf));
  const layer = (key: string | number, items: readonly StackItem[], mounted = items): ReactElement => (
    <SceneLayer key={key} {...painted} shown={groupsOf(items.filter(rests))} mounted={groupsOf(mounted)} />
  );

  // A traced photo can lie between the background, which is first in the stack, and everything else.
  const tracesUnder = useEditor(editor.trace, state => state.photo?.lies === 'under');
  const layers = bandsOf(tracesUnder ? stack.slice(1) : stack, pieces.length).flatMap((band, number) => {
    const top = band.findIndex(item => item === movable.at(-1));
    if (top < 0) return layer(number, band);
    const [below, above] = [band.slice(0, top), band.slice(top + 1)];
    // The band's Svg keeps the larger side, so only the smaller is mounted afresh. The first band's keeps the
    // background, which iOS would show in flat color until its new images had loaded.
    const keepsBelow = number === 0 || piecesIn(below) >= piecesIn(above);
    const side = (items: readonly StackItem[], kept: boolean): ReactElement =>
      kept ? layer(number, items, band) : layer(`rest of ${number}`, items);
    return [
      side(below, keepsBelow),
      <MovingSelection key={`selection in ${number}`} editor={editor}>
        <SceneLayer camera={painted.camera} area={growBox(painted.area, SELECTION_MARGIN)} shown={groupsOf(movable)} />
      </MovingSelection>,
      side(above, !keepsBelow),
    ];
  });
  if (!tracesUnder) return layers;
  return [layer('background', stack.slice(0, 1)), <TraceLayer key="trace" editor={editor} lies="under" />, ...layers];
}
