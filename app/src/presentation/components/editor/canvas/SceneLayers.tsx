import { boundsOf, boxesOverlap, clamp, growBox, selectedIds, type Box, type ObjectIds } from '@pressleaf/core';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useEditor } from '../../../store/editorStore';
import { painter } from '../../quilt/paint';
import { stackOf, type StackItem } from '../../quilt/stack';
import { boxToQuilt, boxToScreen, viewportBox, type Viewport } from './camera';
import Carrier from './Carrier';
import SceneLayer from './SceneLayer';
import { useStage, type StageProps } from './Stage';

/** A lifted object is drawn this far past the screen's edge, so that dragging it inward shows no cut-off side. */
const OVERSCAN = 0.5;
const EDGE_ROOM = 3;

function liftedArea(onScreen: Box, viewport: Viewport): Box {
  const limit = growBox(viewportBox(viewport), Math.round(OVERSCAN * Math.min(viewport.width, viewport.height)));
  const left = clamp(Math.floor(onScreen.left - EDGE_ROOM), { min: limit.left, max: limit.right - 1 });
  const top = clamp(Math.floor(onScreen.top - EDGE_ROOM), { min: limit.top, max: limit.bottom - 1 });
  const right = clamp(Math.ceil(onScreen.right + EDGE_ROOM), { min: left + 1, max: limit.right });
  const bottom = clamp(Math.ceil(onScreen.bottom + EDGE_ROOM), { min: top + 1, max: limit.bottom });
  return { left, top, right, bottom };
}

/** The last objects that were selected. Leaving them lifted after they are deselected saves a redraw. */
function useLiftedIds({ stage }: StageProps): ObjectIds {
  const ids = useEditor(stage.editor, state => selectedIds(state.selection));
  const [last, setLast] = useState(ids);
  if (ids.length > 0 && ids !== last) setLast(ids);
  // Lifting changes nothing that shows, so it waits until the selection has been painted, unless a drag needs it now.
  const unhurried = useDeferredValue(last);
  return useStage(stage, state => (state.gesture === 'objects' ? last : unhurried));
}

/** The quilt in three layers: what is below the selection, the selection, and what is above it. */
export default function SceneLayers({ stage }: StageProps): ReactElement {
  const { editor } = stage;
  const design = useEditor(editor, state => state.design);
  const pieces = useEditor(editor, state => state.pieces);
  const showValues = useEditor(editor, state => state.showValues);
  const viewport = useStage(stage, state => state.viewport);
  const camera = useStage(stage, state => state.camera);
  const lift = useStage(stage, state => state.lift);
  const liftedIds = new Set(useLiftedIds({ stage }));
  const catalog = useCatalog();
  const paintOf = useMemo(() => painter(catalog, showValues), [catalog, showValues]);
  const view = useMemo(() => boxToQuilt(camera, viewportBox(viewport)), [camera, viewport]);
  const stack = useMemo(() => stackOf(design, pieces, view, camera.scale), [design, pieces, view, camera]);

  const chosen = stack.map(item => item.kind === 'run' && liftedIds.has(item.pieces[0].placement.objectId));
  const top = chosen.lastIndexOf(true);
  const adjacent = chosen.slice(chosen.indexOf(true), top).every(Boolean);
  // Objects with others between them share one depth only while they are held.
  const lifting = useStage(stage, state => top >= 0 && (adjacent || state.gesture === 'objects'));
  const isLifted = (_item: StackItem, index: number): boolean => lifting && chosen[index] === true;
  const isAbove = (index: number): boolean => lifting && index > top;
  const inView = (item: StackItem): boolean =>
    item.kind !== 'run' || item.pieces.some(piece => boxesOverlap(piece.bounds, view));

  const lifted = stack.filter(isLifted).flatMap(item => (item.kind === 'run' ? item.pieces : []));
  const liftedBox = lifted.length > 0 ? boxToScreen(camera, boundsOf(lifted)) : viewportBox({ width: 0, height: 0 });
  const layer = { stack, camera, paintOf, area: viewportBox(viewport) };
  return (
    <>
      <SceneLayer {...layer} shows={(item, index) => !isLifted(item, index) && !isAbove(index) && inView(item)} />
      <Carrier live={stage.liveLift} drawn={lift}>
        <SceneLayer {...layer} shows={isLifted} area={liftedArea(liftedBox, viewport)} />
      </Carrier>
      <SceneLayer {...layer} shows={(item, index) => isAbove(index) && inView(item)} />
    </>
  );
}
