import {
  addBorder,
  applyMatrix,
  boxContainsPoint,
  distance,
  growBox,
  pieceAt,
  pivotMatrix,
  placedPieces,
  type Point,
} from '@pressleaf/core';
import { nextId } from '@pressleaf/core/test';
import { viewportBox } from '../../src/domain/editor/canvas/camera';
import { toggleOption } from '../../src/domain/editor/commands/navigationCommands';
import { catalog, objectIn, objectsIn, scene, spotOn } from '../support/scenes';
import { near, plus, TestEditor } from './TestEditor';

jest.useFakeTimers();

it('a tap selects by true outline, a second the piece, and others the background or a border', () => {
  const design = addBorder(scene(30, ['great-blue-heron', 15, 15]), { id: nextId(), widthIn: 2, fabricId: 'gold' });
  const editor = new TestEditor(design);
  const names = [{ x: 9, y: 21 }, spotOn(design), spotOn(design, 0, 'beak'), { x: -1, y: 15 }].map(point => {
    editor.tapAt(point);
    return editor.selectionName;
  });
  expect(names).toEqual(['Background', 'Great Blue Heron', 'Great Blue Heron: beak', 'Border 1']);
});

it('a dragged object stays under the finger, keeps its depth, and snaps unless told not to', () => {
  const design = scene(40, ['red-fox', 10, 12], ['poppy', 31, 31]);
  const editor = new TestEditor(design);
  const grip = spotOn(design);
  editor.drag(grip, plus(grip, 9.6, 2));
  expect(objectsIn(editor.saved)).toMatchObject([
    { motifId: 'red-fox', center: near({ x: 20, y: 14 }) },
    { motifId: 'poppy' },
  ]);
  expect(editor.steps).toEqual(['Move Red Fox']);

  editor.travel(-1);
  editor.press(toggleOption('snapping'));
  editor.drag(grip, plus(grip, 9.6, 2));
  expect(objectIn(editor.saved).center).toEqual(near({ x: 19.6, y: 14 }));
});

it('handles resize and rotate about the center, show their figure, and keep to the limits', () => {
  const design = scene(40, ['red-fox', 20, 20]);
  const editor = new TestEditor(design);
  editor.tapAt(spotOn(design));
  const center = editor.onScreen({ x: 20, y: 20 });
  const pull = (kind: 'resize' | 'rotate', degrees: number, factor: number, readout: RegExp) => {
    const handle = editor.handle(kind);
    editor.fingers
      .press(handle)
      .slide([applyMatrix(pivotMatrix(center, degrees, factor), handle)])
      .wait(100);
    expect(editor.dragPreview.state.readout).toMatch(readout);
    editor.fingers.release();
    return objectIn(editor.saved);
  };
  expect(pull('resize', 0, 1.5, /×24 in$/)).toMatchObject({
    scale: expect.closeTo(1.5),
    center: near({ x: 20, y: 20 }),
  });
  expect(pull('rotate', -30, 1, /^330°$/).rotationDeg).toBe(330);
  expect(pull('rotate', 117, 1, /^90°$/).rotationDeg).toBe(90);
  expect(pull('resize', 0, 0, / in$/).scale).toBe(0.1);

  editor.fingers.drag(editor.handle('move'), plus(editor.handle('move'), -60, 0));
  expect(objectIn(editor.saved).center.x).toBeLessThan(15);
});

it('a pinch zooms about the fingers, deep enough to tap an eye on a 120 in quilt', () => {
  const design = scene(120, ['great-blue-heron', 60, 64, 0.5]);
  const editor = new TestEditor(design);
  const pupil = spotOn(design, 0, 'pupil');
  const onScreen = editor.onScreen(pupil);
  for (let pinch = 0; pinch < 3; pinch++) editor.fingers.pinch(onScreen, 50, 280);
  expect(editor.onScreen(pupil)).toEqual(near(onScreen, 0));
  expect(distance(editor.onScreen(plus(pupil, 1 / 8, 0)), onScreen)).toBeGreaterThan(44);
  editor.tapAt(pupil);
  editor.tapAt(pupil);
  expect(editor.selectionName).toBe('Great Blue Heron: pupil');
  const withinReach = growBox(viewportBox(editor.view.state.viewport), -22);
  for (const kind of ['move', 'resize', 'rotate'] as const) {
    expect(boxContainsPoint(withinReach, editor.handle(kind))).toBe(true);
  }

  editor.view.fit();
  expect(editor.onScreen(pupil)).toEqual(near(onScreen, 0));
  editor.drag({ x: 10, y: 10 }, { x: 30, y: 20 });
  expect(editor.onScreen(plus(pupil, -20, -10))).toEqual(near(onScreen, 0));
  expect(editor.steps).toEqual([]);
});

it('a zoomed view keeps the selection in sight when a panel opens, and goes to one chosen in a list', () => {
  const design = scene(60, ['simple-tulip', 20, 46, 0.5], ['poppy', 55, 5, 0.3]);
  const editor = new TestEditor(design);
  const inSight = () => objectsIn(design).map(({ center }) => boxContainsPoint(editor.view.visibleBox, center));
  editor.fingers.pinch(editor.onScreen({ x: 20, y: 30 }), 60, 150);
  editor.tapAt(spotOn(design));
  editor.view.resize({ width: 390, height: 350 }, 0);
  expect(inSight()).toEqual([true, false]);
  editor.select({ kind: 'objects', objectIds: [objectIn(design, 1).objectId] });
  expect(inSight()).toEqual([false, true]);
});

it('a second finger mid-drag makes nothing jump, and a cancelled drag changes nothing', () => {
  const design = scene(40, ['red-fox', 12, 12]);
  const editor = new TestEditor(design);
  editor.press(toggleOption('snapping'));
  const grip = spotOn(design);
  const [from, to] = [editor.onScreen(grip), editor.onScreen(plus(grip, 4, 5))];
  editor.fingers.press(from).slide([to]).cancel();
  expect(editor.saved).toEqual(design);

  editor.fingers
    .press(from)
    .slide([to])
    .press(plus(to, 80, 0))
    .slide([to, plus(to, 160, 0)])
    .release();
  expect(objectIn(editor.saved)).toMatchObject({ center: near({ x: 16, y: 17 }), scale: 1 });
  expect(editor.onScreen(plus(grip, 4, 5))).toEqual(near(to, 0));
  expect(editor.onScreen(grip)).toEqual(near(plus(from, from.x - to.x, from.y - to.y), 0));
  expect(editor.selectionName).toBe('Red Fox');
});

it('a pinch whose first finger slides on an object only zooms', () => {
  const design = scene(30, ['red-fox', 12, 12]);
  const editor = new TestEditor(design);
  const { scale } = editor.view.camera;
  const from = editor.onScreen(spotOn(design));
  const slid = plus(from, 14, 0);
  editor.fingers
    .press(from)
    .slide([slid])
    .press(plus(slid, 80, 0))
    .slide([slid, plus(slid, 160, 0)])
    .release();
  expect(editor.view.camera.scale).toBeCloseTo(2 * scale);
  expect(editor.saved).toBe(design);
  expect(editor.selectionName).toBeNull();
});

it('a drag in a gap of the selection moves it, and a drag on something in front of it moves that', () => {
  const design = scene(24, ['oak-tree', 12, 12], ['distant-geese', 12, 9, 0.8], ['chickadee', 6, 12, 0.4]);
  const pieces = placedPieces(design, catalog);
  const onlyOak = (point: Point) =>
    pieceAt(pieces, point, 0)?.motif.id === 'oak-tree' &&
    !pieceAt(
      pieces.filter(({ motif }) => motif.id !== 'oak-tree'),
      point,
      0.7,
    );
  const gaps = [8, 10, 12, 14, 15].flatMap(x => [7.5, 9, 10.5].map(y => ({ x, y }))).filter(onlyOak);
  const stepsAfterDrag = (selectedIndex: number, from: Point) => {
    const editor = new TestEditor(design);
    editor.select({ kind: 'objects', objectIds: [objectIn(design, selectedIndex).objectId] });
    editor.drag(from, plus(from, 2, 2));
    return editor.steps;
  };
  expect(new Set(gaps.flatMap(gap => stepsAfterDrag(1, gap)))).toEqual(new Set(['Move Distant Geese']));
  expect(stepsAfterDrag(0, spotOn(design, 2))).toEqual(['Move Chickadee']);
});

it.each([1, 15, 29])('on a phone on its side, the handles stay by a small object that is %d in down', y => {
  const design = scene(30, ['poppy', 8, y, 0.15]);
  const editor = new TestEditor(design);
  editor.view.resize({ width: 400, height: 310 }, 0);
  editor.tapAt(spotOn(design));
  const gaps = editor.tool.overlay.handles?.map(({ at }) => distance(at, editor.onScreen({ x: 8, y }))) ?? [];
  expect(gaps).toHaveLength(3);
  expect(gaps.filter(gap => gap < 30 || gap > 60)).toEqual([]);
});
