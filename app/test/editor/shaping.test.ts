import { applyMatrix, boundsOf, boxCenter, boxContainsBox, pivotMatrix, quiltBox, type Motif } from '@pressleaf/core';
import { materialsOf } from '@pressleaf/core/yardage';
import { startTool } from '../../src/domain/editor/commands/navigationCommands';
import { flip, renameSelected } from '../../src/domain/editor/commands/objectCommands';
import { adjust } from '../../src/domain/editor/panels/adjustments';
import { placeMotif } from '../../src/domain/editor/placeMotif';
import { movePieceTool } from '../../src/domain/editor/tools/movePieceTool';
import { catalog, objectIn, objectsIn, scene, spotOn } from '../support/scenes';
import { near, plus, TestEditor } from './TestEditor';

jest.useFakeTimers();

const heron = scene(24, ['great-blue-heron', 12, 12]);
const ids = [objectIn(heron).objectId];

function selecting(design = heron) {
  const editor = new TestEditor(design);
  editor.tapAt(spotOn(design));
  return editor;
}

it('the top handle lowers hills, and leaves their other three sides and their cloth’s scale alone', () => {
  const design = scene(24, ['rolling-hills', 12, 17]);
  const editor = selecting(design);
  const { top, ...sides } = boundsOf(editor.state.selected);
  const handle = editor.handle('stretch');
  editor.fingers.drag(handle, plus(handle, 0, 6 * editor.view.camera.scale));
  const wanted = Object.entries({ ...sides, top: top + 6 }).map(([side, at]) => [side, expect.closeTo(at)]);
  expect(boundsOf(editor.state.selected)).toEqual(Object.fromEntries(wanted));
  expect(objectIn(editor.saved).scale).toBe(objectIn(design).scale);
  expect(editor.steps).toEqual(['Stretch Rolling Hills']);

  editor.fingers.drag(editor.handle('stretch'), plus(handle, 0, 900));
  expect([objectIn(editor.saved).stretch, editor.messages]).toEqual([0.1, []]);
});

it('a typed height changes the width only while proportions are kept', () => {
  const editor = selecting();
  const { widthIn } = objectIn(heron);
  adjust(editor, ids, 'heightIn', 10);
  editor.options.set({ keepProportions: false });
  adjust(editor, ids, 'heightIn', 5);
  expect(objectIn(editor.saved)).toMatchObject({ widthIn: expect.closeTo(widthIn / 2), heightIn: expect.closeTo(5) });
  expect(editor.steps).toEqual(['Resize Great Blue Heron', 'Stretch Great Blue Heron']);
});

it('52 nudges of one field are one undo step, and a nudge after another edit is a new one', () => {
  const editor = selecting();
  editor.press(flip('x'));
  for (let angle = 1; angle <= 52; angle++) adjust(editor, ids, 'angleDeg', angle, 'angle');
  expect(objectIn(editor.saved).angleDeg).toBe(52);
  editor.press(flip('y'));
  adjust(editor, ids, 'angleDeg', 1, 'angle');
  expect(editor.steps.map(step => step.split(' ')[0])).toEqual(['Flip', 'Rotate', 'Flip', 'Rotate']);
  editor.travel(-4);
  expect(editor.saved).toEqual(heron);
});

describe('Move piece', () => {
  const changedIn = ({ saved }: TestEditor) => saved.placements.filter(each => !heron.placements.includes(each));

  it('moves, turns and sizes one piece, and leaves the bird one upright object', () => {
    const editor = selecting();
    editor.press(startTool(movePieceTool));
    const wing = spotOn(heron, 0, 'wing');
    editor.drag(wing, plus(wing, 1, -3));
    expect(changedIn(editor)).toMatchObject([{ pieceId: 'wing', ...near({ x: 13, y: 9 }) }]);

    const center = editor.onScreen(
      boxCenter(boundsOf(editor.state.selected.filter(({ piece }) => piece.pieceId === 'wing'))),
    );
    for (const [kind, degrees, factor] of [
      ['resize', 0, 1.5],
      ['rotate', -40, 1],
    ] as const) {
      editor.fingers.drag(editor.handle(kind), applyMatrix(pivotMatrix(center, degrees, factor), editor.handle(kind)));
    }
    expect(changedIn(editor)).toMatchObject([{ pieceId: 'wing', rotationDeg: 320, scale: expect.closeTo(1.5) }]);
    expect(objectsIn(editor.saved)).toMatchObject([{ angleDeg: 0 }]);
    expect(editor.steps).toEqual(['Move', 'Resize', 'Rotate'].map(verb => `${verb} Great Blue Heron: wing`));
  });

  it('turns a leg about the place where it joins the body', () => {
    const editor = selecting();
    const leg = () => boundsOf(editor.state.selected.filter(({ piece }) => piece.pieceId === 'near-leg'));
    const before = leg();
    editor.press(startTool(movePieceTool));
    editor.tapAt(spotOn(heron, 0, 'near-leg'));
    const [hip, handle] = [editor.onScreen({ x: before.right - 0.5, y: before.top }), editor.handle('rotate')];
    editor.fingers.drag(handle, applyMatrix(pivotMatrix(hip, 60), handle));
    expect(leg().top).toBeCloseTo(before.top, 0);
    expect(leg().bottom).toBeLessThan(before.bottom - 1);
  });

  it('moves several pieces together', () => {
    const editor = selecting();
    editor.press(startTool(movePieceTool), 'Several pieces');
    for (const id of ['wing', 'neck', 'shoulder', 'neck']) editor.tapAt(spotOn(heron, 0, id));
    editor.fingers.drag(editor.handle('move'), plus(editor.handle('move'), 0, -50));
    expect(changedIn(editor).map(({ pieceId }) => pieceId)).toEqual(['wing', 'shoulder']);
    expect(editor.steps).toEqual(['Move 2 pieces']);
  });
});

it('a new name shows in the editor and the materials list, and an empty one gives the old name back', () => {
  const editor = selecting();
  renameSelected(editor, 'Henry');
  editor.tapAt(spotOn(heron, 0, 'wing'));
  expect(editor.selectionName).toBe('Henry: wing');
  expect(materialsOf(editor.saved, catalog).lines.flatMap(line => line.uses)).toContainEqual(
    expect.stringMatching(/^Henry: /),
  );
  renameSelected(editor, '');
  expect(editor.saved).toEqual(heron);
  expect(editor.steps).toEqual(['Rename Great Blue Heron', 'Rename Henry']);
});

it.each([
  ['a little', 3, { x: 20, y: 12 }, true],
  ['too far for a motif that can be cut', 25, { x: 20, y: 12 }, true],
  ['on a corner', 3, { x: 0, y: 0 }, false],
])('a motif added while zoomed in %s is whole on the screen and on the quilt', (_, zoom, at, centered) => {
  const editor = new TestEditor(scene(30));
  editor.fingers.pinch(editor.onScreen(at), 10, 10 * zoom);
  const { center } = editor.view;
  const fox = catalog.motif('red-fox') as Motif;
  placeMotif(editor, fox);
  const bounds = boundsOf(editor.state.selected);
  const inner = { ...bounds, left: bounds.left + 0.01, top: bounds.top + 0.01 };
  expect([editor.view.visibleBox, quiltBox(editor.saved)].map(box => boxContainsBox(box, inner))).toEqual([true, true]);
  expect(objectIn(editor.saved).scale).toBeGreaterThanOrEqual(fox.minScale);
  if (centered) expect(boxCenter(bounds)).toEqual(near(center));
});
