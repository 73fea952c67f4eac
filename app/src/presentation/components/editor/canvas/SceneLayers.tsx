import { boundsOf, boxesOverlap, clamp, growBox, selectedIds, type Box, type ObjectIds } from '@pressleaf/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { boxToQuilt, boxToScreen, viewportBox, type Viewport } from '../../../../domain/editor/canvas/camera';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { usePaints } from '../../quilt/paint';
import { stackOf, type StackItem } from '../../quilt/stack';
import MovingSelection from './MovingSelection';
import SceneLayer from './SceneLayer';
import TraceLayer from './TraceLayer';

/** The selection is drawn this far past the screen's edge, so that dragging it inward shows no cut-off side. */
const OVERSCAN = 0.5;
const EDGE_ROOM = 3;

function selectionArea(onScreen: Box, viewport: Viewport): Box {
  const limit = growBox(viewportBox(viewport), Math.round(OVERSCAN * Math.min(viewport.width, viewport.height)));
  const left = clamp(Math.floor(onScreen.left - EDGE_ROOM), { min: limit.left, max: limit.right - 1 });
  const top = clamp(Math.floor(onScreen.top - EDGE_ROOM), { min: limit.top, max: limit.bottom - 1 });
  const right = clamp(Math.ceil(onScreen.right + EDGE_ROOM), { min: left + 1, max: limit.right });
  const bottom = clamp(Math.ceil(onScreen.bottom + EDGE_ROOM), { min: top + 1, max: limit.bottom });
  return { left, top, right, bottom };
}

/** A change repaints only the bands that it touches, but each band costs a phone a bitmap the size of the canvas. */
const MOST_BANDS = 5;
const LEAST_BAND_PIECES = 64;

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
function useMovableIds({ editor }: EditorProps): ObjectIds {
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
  const viewport = useEditor(editor.view, state => state.viewport);
  const camera = useEditor(editor.view, state => state.camera);
  const onlyPieces = useEditor(editor.dragPreview, state => state.onlyPieces);
  const movableIds = new Set(useMovableIds({ editor }));
  const paintOf = usePaints(showValues, design.ownFabrics);
  const view = useMemo(() => boxToQuilt(camera, viewportBox(viewport)), [camera, viewport]);
  const stack = useMemo(
    () => stackOf(design, pieces, view, camera.scale, onlyPieces),
    [design, pieces, view, camera, onlyPieces],
  );

  const isChosen = (item: StackItem): boolean =>
    item.kind === 'run' && (onlyPieces?.has(item.pieces[0]) ?? movableIds.has(item.pieces[0].placement.objectId));
  const chosen = stack.filter(isChosen);
  const adjacent = stack[stack.findIndex(isChosen) + chosen.length - 1] === chosen.at(-1);
  // Selected objects with others between them are put on one layer only during a drag, since that changes their order.
  const movable = useEditor(editor.dragPreview, state => adjacent || state.dragging) ? chosen : [];
  const rests = (item: StackItem): boolean =>
    !(movable.length > 0 && isChosen(item)) &&
    (item.kind !== 'run' || item.pieces.some(piece => boxesOverlap(piece.bounds, view)));

  const layer = { camera, paintOf, area: viewportBox(viewport) };
  // A traced photo can lie between the background, which is first in the stack, and everything else.
  const tracesUnder = useEditor(editor.trace, state => state.photo?.lies === 'under');
  const layers = bandsOf(tracesUnder ? stack.slice(1) : stack, pieces.length).flatMap((band, number) => {
    const top = band.findIndex(item => item === movable.at(-1));
    if (top < 0) return <SceneLayer key={number} {...layer} stack={band} shows={rests} />;
    const movableBox = boxToScreen(camera, boundsOf(movable.flatMap(item => (item.kind === 'run' ? item.pieces : []))));
    return [
      <SceneLayer key={number} {...layer} stack={band} shows={(item, index) => index < top && rests(item)} />,
      <MovingSelection key={`selection in ${number}`} editor={editor}>
        <SceneLayer {...layer} stack={movable} shows={isChosen} area={selectionArea(movableBox, viewport)} />
      </MovingSelection>,
      <SceneLayer
        key={`above in ${number}`}
        {...layer}
        stack={band}
        shows={(item, index) => index > top && rests(item)}
      />,
    ];
  });
  if (!tracesUnder) return layers;
  return [
    <SceneLayer key="background" {...layer} stack={stack.slice(0, 1)} shows={rests} />,
    <TraceLayer key="trace" editor={editor} lies="under" />,
    ...layers,
  ];
}
