import * as core from '@pressleaf/core';
import { repeatTrial, wreathTrial } from '../../src/domain/editor/panels/repeating';
import { objectsIn, scene } from '../support/scenes';
import { TestEditor } from './TestEditor';

function withHeart() {
  const editor = new TestEditor(scene(30, ['heart', 8, 8]));
  editor.select(core.selectionOf(editor.saved.placements));
  return editor;
}

test('all the adjusting of a repeat is one step, and Cancel leaves none', () => {
  const editor = withHeart();
  const before = editor.saved;
  editor.panels.open('repeat');
  const trial = repeatTrial(editor);
  trial.show(trial.first);
  trial.show({ layout: 'corners' });
  expect(trial.show({ layout: 'border' })).toMatch('no border yet');
  expect([objectsIn(editor.saved).length, editor.steps]).toEqual([4, ['Repeat Heart']]);
  editor.cancelTries();
  expect([editor.saved, editor.state.history.steps, editor.panels.state.panel]).toEqual([before, [], null]);
});

test('a wreath reopens with its settings, and takes a step only when one is changed', () => {
  const editor = withHeart();
  const settings = { count: 7, radiusIn: 8.25, factor: 0.6, turnDeg: 30 };
  wreathTrial(editor).show(settings);
  editor.panels.open('wreath');
  const reopened = wreathTrial(editor);
  reopened.show(reopened.first);
  expect([reopened.first, editor.steps]).toEqual([settings, ['Make a wreath']]);
  reopened.show({ ...settings, count: 5 });
  expect([objectsIn(editor.saved).length, editor.steps]).toEqual([5, ['Make a wreath', 'Change Heart wreath']]);
});
