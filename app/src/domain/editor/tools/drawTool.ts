import { addDrawnShape, areasOfStroke, fabricIdsAround, isLand, type DrawnStroke, type Point } from '@pressleaf/core';
import type { Editor } from '../Editor';
import { Corners } from './draw/Corners';
import { MirrorLine } from './draw/MirrorLine';
import { fingerStroke, REACH_POINTS } from './fingerStroke';
import { newFabricId } from './newFabric';
import type { Tool, ToolControl } from './tool';
import { handleAt } from './touchTargets';

const words = {
  drawLoop: 'Draw a shape, or draw from edge to edge for land',
  drawHalf: 'Draw one half, starting and ending on the line',
  tapCorners: 'Tap each corner of your shape',
  tapHalf: 'Tap the corners on one side of the line',
  tapFirst: 'Tap more corners, or the first one to finish',
  freehand: 'Freehand',
  corners: 'Corners',
  mirror: 'Mirror',
  takeBack: 'Undo corner',
  finishShape: 'Finish shape',
  finishLand: 'Fill as land',
  steps: { shape: 'Draw a shape', land: 'Draw land' },
};

/** Draws one shape after another, freehand or from corner to corner, until Done. */
export function drawTool(editor: Editor): Tool {
  const mirror = new MirrorLine(editor);
  const corners = new Corners(editor, () => mirror.x);
  const freehand = fingerStroke(editor, stroke => addShape({ ...stroke, mirrorX: mirror.x }));
  let byCorners = false;

  function addShape(stroke: DrawnStroke): boolean {
    const kind = isLand(editor.state.design, stroke) ? 'land' : 'shape';
    return editor.edit(words.steps[kind], ({ design, catalog, newId }) => {
      // Land goes under the borders, so only the background and other scenery lie behind it.
      const behind = editor.state.pieces.filter(({ placement }) => kind === 'shape' || placement.underBorders);
      const frame = kind === 'shape' ? design : { ...design, borders: [] };
      const underIds = fabricIdsAround(frame, behind, areasOfStroke(design, stroke).flat());
      const fabricId = newFabricId(design, catalog, kind, underIds);
      return addDrawnShape(design, { ...stroke, fabricId, drawnAt: new Date() }, newId);
    });
  }

  const straightStroke = (points: readonly Point[]): DrawnStroke => ({
    points,
    tremorIn: 0,
    reachIn: REACH_POINTS / editor.view.camera.scale,
    mirrorX: mirror.x,
  });
  const cornersAreLand = (): boolean => isLand(editor.state.design, straightStroke(corners.points));
  const canFinish = (): boolean => corners.points.length > 2 || cornersAreLand();

  /** Corners that are refused stay on screen, so that they can be put right. */
  function finishCorners(points = corners.points): void {
    if (addShape(straightStroke(points))) corners.points = [];
  }

  function tapCorner(at: Point): void {
    const { points } = corners;
    const touched = corners.indexAt(at);
    if (touched < 0) corners.place(at);
    const [first] = points;
    if (!first || points.length < 3) return;
    const isBackOnMirror = touched < 0 && first.x === mirror.x && points.at(-1)?.x === mirror.x;
    if (touched === 0 || isBackOnMirror) finishCorners([...points, first]);
  }

  function prompt(): string {
    const mirrored = mirror.x !== undefined;
    if (!byCorners) return mirrored ? words.drawHalf : words.drawLoop;
    if (corners.points.length > 2) return words.tapFirst;
    return mirrored ? words.tapHalf : words.tapCorners;
  }

  const choices = (): ToolControl[] => [
    { label: words.freehand, on: !byCorners, press: () => (byCorners = false) },
    { label: words.corners, on: byCorners, press: () => (byCorners = true) },
    { label: words.mirror, on: mirror.x !== undefined, press: () => mirror.toggle() },
  ];

  const cornerControls = (): ToolControl[] => [
    { label: words.takeBack, press: () => corners.points.pop() },
    {
      label: cornersAreLand() ? words.finishLand : words.finishShape,
      disabled: !canFinish(),
      press: () => finishCorners(),
    },
  ];

  return {
    tap(at) {
      if (byCorners && !handleAt(mirror.handles, at)) tapCorner(at);
    },
    drag(from) {
      if (handleAt(mirror.handles, from)) return mirror.drag();
      return byCorners ? corners.drag(from) : freehand.drag(from);
    },
    overlay() {
      const points = byCorners ? corners.handles.map(({ at }) => at) : freehand.points();
      return { lines: [{ points }, ...mirror.linesWith(points)], handles: [...corners.handles, ...mirror.handles] };
    },
    bar: () => ({ prompt: prompt(), controls: corners.points.length > 0 ? cornerControls() : choices() }),
    leave() {
      if (canFinish()) finishCorners();
    },
  };
}
