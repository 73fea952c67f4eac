import { fabricIdsOf } from '@pressleaf/core';
import { openBinding } from '../../src/domain/editor/commands/colorCommands';
import { openPanel } from '../../src/domain/editor/commands/navigationCommands';
import { flip } from '../../src/domain/editor/commands/objectCommands';
import { matchBindingToEdge, setFabricTarget, tryFabric } from '../../src/domain/editor/panels/fabricChoice';
import { scene, spotOn } from '../support/scenes';
import { TestEditor } from './TestEditor';

it('fabrics are tried on a piece, in its object or everywhere, as one undo step', () => {
  const design = scene(40, ['great-blue-heron', 10, 20], ['great-blue-heron', 30, 20]);
  const editor = new TestEditor(design);
  const cutFrom = (fabricId: string) => editor.saved.placements.filter(each => each.fabricId === fabricId).length;
  const [indigo, gold] = [cutFrom('indigo'), cutFrom('gold')];
  editor.press(openPanel('fabric'));
  editor.tapAt(spotOn(design, 0, 'crest'));
  tryFabric(editor, 'purple');
  expect(cutFrom('purple')).toBe(1);
  setFabricTarget(editor, 'object');
  expect(cutFrom('purple')).toBe(indigo / 2);
  setFabricTarget(editor, 'everywhere');

  // Trying a fabric that the quilt already has must not carry its pieces along to the next try.
  tryFabric(editor, 'gold');
  tryFabric(editor, 'teal');
  expect([cutFrom('teal'), cutFrom('gold')]).toEqual([indigo, gold]);
  editor.travel(-1);
  expect(editor.saved).toEqual(design);
  expect(editor.steps).toEqual([]);
});

it('fabrics still apply after an undo selects a whole object, and Done leaves it whole', () => {
  const design = scene(20, ['red-fox', 10, 10]);
  const editor = new TestEditor(design);
  editor.tapAt(spotOn(design));
  editor.press(flip('x'), openPanel('fabric'));
  editor.travel(-1);
  tryFabric(editor, 'teal');
  expect(fabricIdsOf(editor.saved)).toContain('teal');
  editor.panels.close();
  expect(editor.selectionName).toBe('Red Fox');
});

it('the reach stays This piece through undo and redo', () => {
  const design = scene(20, ['red-fox', 10, 10]);
  const editor = new TestEditor(design);
  editor.tapAt(spotOn(design));
  editor.press(flip('x'), openPanel('fabric'));
  setFabricTarget(editor, 'part');
  tryFabric(editor, 'teal');
  for (const steps of [-1, -1, 1, 1]) editor.travel(steps);
  expect(editor.panels.state.reach).toBe('part');
});

it('going from Everywhere to another part takes the wider swap back', () => {
  const design = { ...scene(20, ['red-fox', 10, 10]), backgroundFabricId: 'white', backingFabricId: 'white' };
  const editor = new TestEditor(design);
  editor.press(openPanel('fabric'));
  setFabricTarget(editor, 'backing');
  tryFabric(editor, 'teal');
  setFabricTarget(editor, 'everywhere');
  expect(fabricIdsOf(editor.saved)).not.toContain('white');
  setFabricTarget(editor, 'background');
  expect(editor.saved).toEqual({ ...design, backingFabricId: 'teal' });
  expect(editor.steps).toEqual(['Change fabric of Backing']);
});

it('a binding is chosen, tapped on or just outside the edge, and matched to the edge again', () => {
  const design = scene(20);
  const editor = new TestEditor(design);
  editor.press(openBinding);
  tryFabric(editor, 'red');
  editor.panels.close();
  expect(editor.saved).toEqual({ ...design, bindingFabricId: 'red' });
  const tapped = (y: number) => (editor.tapAt({ x: 10, y }), editor.selectionName);
  expect([19, 19.9, 20.5, 23].map(tapped)).toEqual(['Background', 'Binding', 'Binding', null]);
  matchBindingToEdge(editor);
  expect(editor.saved).toEqual(design);
});
