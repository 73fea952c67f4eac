import {
  blockBox,
  boxContainsBox,
  boxContainsPoint,
  growBox,
  intersect,
  placedPieces,
  pointsOf,
  quiltBox,
  transformObjects,
} from '@pressleaf/core';
import fc from 'fast-check';
import { boxToQuilt, boxWithin, viewportBox } from '../../src/domain/editor/canvas/camera';
import { linesInView } from '../../src/domain/editor/canvas/linesInView';
import { batchesByFabric } from '../../src/presentation/components/quilt/batches';
import { boxPatch, piecesPatch } from '../../src/presentation/components/quilt/patches';
import { runsOf } from '../../src/presentation/components/quilt/stack';
import { catalog, publisherQuilt, scene } from '../support/scenes';
import { plus, TestEditor } from './TestEditor';

const MIDDLE = { x: 195, y: 300 };
const foxEditor = () => new TestEditor(scene(30, ['red-fox', 15, 15]));
const paintedBox = ({ view }: TestEditor) => boxToQuilt(view.state.painted.camera, view.state.painted.area);
const resize = (editor: TestEditor, height: number) => editor.view.resize({ width: 390, height }, 0);

describe('what is painted', () => {
  it.each([
    ['fitted', 1],
    ['zoomed', 4],
  ])('stays the same through a panel, the keyboard and a short pan of a %s quilt', (_name, zoom) => {
    const editor = foxEditor();
    if (zoom > 1) editor.fingers.pinch(MIDDLE, 50, 50 * zoom);
    const { painted } = editor.view.state;
    for (const height of [320, 70, 320, 600]) resize(editor, height);
    editor.fingers.press(MIDDLE, plus(MIDDLE, 50, 0)).slide([plus(MIDDLE, 50, 50), plus(MIDDLE, 100, 50)]);
    editor.fingers.release();
    expect(editor.view.camera).not.toEqual(painted.camera);
    expect(editor.view.state.painted).toBe(painted);
  });

  it('is ready for the closing of a panel after a zoom made while it was open', () => {
    const editor = foxEditor();
    resize(editor, 200);
    editor.fingers.pinch({ x: 195, y: 100 }, 20, 200);
    const { painted } = editor.view.state;
    resize(editor, 600);
    expect(editor.view.state.painted).toBe(painted);
  });

  it('always covers all of the quilt that is in view, sharply', () => {
    const step = fc.record({
      height: fc.integer({ min: 64, max: 700 }),
      gap: fc.integer({ min: 20, max: 300 }),
      shift: fc.integer({ min: -200, max: 200 }),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 6 }), steps => {
        const editor = foxEditor();
        for (const { height, gap, shift } of steps) {
          const to = plus(MIDDLE, shift, shift);
          editor.fingers.press(MIDDLE, plus(MIDDLE, 100, 0)).slide([to, plus(to, gap, 0)]);
          editor.fingers.release();
          resize(editor, height);
          const inView = boxWithin(quiltBox(editor.saved), editor.view.visibleBox);
          const isEmpty = inView.left === inView.right || inView.top === inView.bottom;
          expect(isEmpty || boxContainsBox(paintedBox(editor), inView)).toBe(true);
          expect(editor.view.camera.scale / editor.view.state.painted.camera.scale).toBeLessThan(1.05);
        }
      }),
    );
  });

  it('takes in an object that is moved far beside the quilt while a panel is open', () => {
    const editor = foxEditor();
    resize(editor, 100);
    const ids = editor.saved.placements.map(each => each.objectId).slice(0, 1);
    editor.edit('Move', ({ design }) => transformObjects(design, ids, { shift: { x: 40, y: 0 } }));
    expect(editor.state.pieces.every(({ bounds }) => boxContainsBox(paintedBox(editor), bounds))).toBe(true);
  });

  it('moves with the finger in a drag while a panel has shrunk it', () => {
    const editor = foxEditor();
    resize(editor, 200);
    editor.dragPreview.show({ motion: { shift: { x: 3, y: 0 } }, readout: '' });
    const shrunk = editor.view.camera.scale / editor.view.state.painted.camera.scale;
    expect(shrunk).toBeLessThan(0.6);
    expect(editor.dragPreview.liveTransform.state.x * shrunk).toBeCloseTo(3 * editor.view.camera.scale);
    editor.dragPreview.end();
  });
});

it('cuts an outline down to the stretches that are in view', () => {
  const viewport = { width: 390, height: 600 };
  const points = [MIDDLE, plus(MIDDLE, 50_000, 0), plus(MIDDLE, 50_000, 50_000), plus(MIDDLE, 0, 50_000)];
  const [across, down, ...others] = linesInView([{ points, closed: true }], viewport).map(line => line.points);
  expect([across?.[0], down?.[1], others]).toEqual([MIDDLE, MIDDLE, []]);
  for (const end of [across?.[1] ?? MIDDLE, down?.[0] ?? MIDDLE]) {
    expect([0, 10].map(margin => boxContainsPoint(viewportBox(viewport), end, margin))).toEqual([false, true]);
  }
});

describe('patches', () => {
  const paint = { fabricId: 'red', color: 'red', repeatIn: 8, tile: 1 };
  const runs = runsOf(placedPieces(publisherQuilt('Heron Lake'), catalog));

  it('join pieces of one fabric, and keep any two that overlap apart and in order', () => {
    const sizes = runs.flatMap(({ pieces }) => {
      const batches = batchesByFabric(pieces);
      const depths = pieces.map(piece => batches.findIndex(batch => batch.includes(piece)));
      pieces.forEach((upper, index) => {
        const notUnder = pieces.filter((_, at) => at < index && (depths[at] ?? 0) >= (depths[index] ?? 0));
        expect(notUnder.flatMap(lower => intersect(lower.shape.region, upper.shape.region))).toEqual([]);
      });
      expect(depths).not.toContain(-1);
      for (const batch of batches) expect(new Set(batch.map(each => each.placement.fabricId)).size).toBe(1);
      return batches.map(batch => batch.length);
    });
    expect(Math.max(...sizes)).toBeGreaterThan(2);
  });

  it('have a tile under every point of their outlines', () => {
    for (const batch of runs.flatMap(run => batchesByFabric(run.pieces))) {
      const { tiles, tileSide } = piecesPatch(batch, batch, paint, true);
      const boxes = tiles.map(({ x, y }) => ({ left: x, top: y, right: x + tileSide, bottom: y + tileSide }));
      const points = batch.flatMap(({ shape }) => pointsOf(shape.region));
      expect(points.filter(point => !boxes.some(box => boxContainsPoint(box, point, 1e-3)))).toEqual([]);
    }
  });

  it('lay no tiles in the middle of a border', () => {
    const outer = blockBox(scene(40));
    expect(boxPatch('background', paint, outer).tiles).toHaveLength(25);
    expect(boxPatch('border', paint, outer, growBox(outer, -3)).tiles).toHaveLength(16);
  });
});
