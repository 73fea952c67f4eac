import { NO_SELECTION } from '@pressleaf/core';
import { startTool, toggleOption } from '../../src/domain/editor/commands/navigationCommands';
import * as objects from '../../src/domain/editor/commands/objectCommands';
import { sendToEnd, stepToward, tuck } from '../../src/domain/editor/commands/stackCommands';
import { selectSeveralTool } from '../../src/domain/editor/tools/selectSeveralTool';
import { objectIn, objectsIn, scene, spotOn } from '../support/scenes';
import { near, plus, TestEditor } from './TestEditor';

it('objects are restacked, tucked, flipped, duplicated, locked and deleted', () => {
  const design = scene(50, ['red-fox', 12, 12], ['fir', 40, 40], ['poppy', 20, 20]);
  const editor = new TestEditor(design);
  const stackAfter = (...commands: Parameters<TestEditor['press']>) => {
    editor.press(...commands);
    return objectsIn(editor.saved)
      .map(({ motifId }) => motifId)
      .join(' ');
  };
  editor.tapAt(spotOn(design));
  expect(stackAfter(stepToward('front'))).toBe('fir poppy red-fox');
  expect(stackAfter(stepToward('back'))).toBe('fir red-fox poppy');
  expect(stackAfter(objects.flip('y'), sendToEnd('back'))).toBe('red-fox fir poppy');
  expect(stackAfter(sendToEnd('front'))).toBe('fir poppy red-fox');
  editor.press(tuck, objects.lock);

  editor.drag(spotOn(editor.saved), { x: 18, y: 8 });
  expect(objectIn(editor.saved)).toMatchObject({
    motifId: 'red-fox',
    underBorders: true,
    flipV: true,
    center: near({ x: 12, y: 12 }),
  });
  expect(objects.remove.shown?.(editor)).toBe(false);
  expect(stackAfter(objects.duplicate)).toBe('red-fox red-fox fir poppy');
  expect(stackAfter(objects.remove)).toBe('red-fox fir poppy');
});

it('several objects are aligned, spaced, grouped and moved as one', () => {
  const design = scene(50, ['simple-tulip', 8, 20], ['simple-tulip', 18, 30], ['simple-tulip', 40, 25]);
  const editor = new TestEditor(design);
  editor.press(toggleOption('snapping'), startTool(selectSeveralTool));
  for (const index of [0, 1, 2]) editor.tapAt(spotOn(design, index));
  expect(editor.tool.state.bar?.prompt).toBe('3 objects');
  editor.tool.finish();
  editor.press(objects.align('y', 'start'), objects.spaceEvenly('x'), objects.group);
  editor.select(NO_SELECTION);
  const grip = spotOn(editor.saved);
  editor.drag(grip, plus(grip, 0, 10));
  expect(objectsIn(editor.saved).map(({ center }) => center)).toEqual([8, 24, 40].map(x => near({ x, y: 30 })));
});

it('one piece is deleted from a motif, whole or broken apart', () => {
  const design = scene(24, ['great-blue-heron', 12, 12]);
  const editor = new TestEditor(design);
  editor.tapAt(spotOn(design));
  editor.tapAt(spotOn(design, 0, 'beak'));
  const kept = design.placements.filter(({ pieceId }) => pieceId !== 'beak');
  editor.press(objects.remove);
  expect(editor.saved.placements).toEqual(kept);
  expect(editor.steps).toEqual(['Delete Great Blue Heron: beak']);
  editor.travel(-1);
  editor.press(objects.split, objects.remove);
  expect(objectsIn(editor.saved).map(({ id }) => id)).toEqual(kept.map(({ id }) => id));
});
