import { addBorder, groupObjects, plainGroup, selectObjects, type Design } from '@pressleaf/core';
import { nextId } from '@pressleaf/core/test';
import { sendToEnd, stepToward } from '../../src/domain/editor/commands/stackCommands';
import { layerRows, moveRow } from '../../src/domain/editor/panels/layerRows';
import { objectIn, objectsIn, scene } from '../support/scenes';
import { TestEditor } from './TestEditor';

const [forward, back] = [stepToward('front'), stepToward('back')];
const bordered = (design: Design) => addBorder(design, { id: nextId(), widthIn: 2, fabricId: 'gold' });
const stackOf = ({ saved }: TestEditor) =>
  objectsIn(saved).map(({ motifId, underBorders }) => motifId + (underBorders ? ' tucked' : ''));

function selecting(index: number, design: Design) {
  const editor = new TestEditor(design);
  editor.select(selectObjects(design, [objectIn(design, index).objectId]));
  return editor;
}

const landscape = scene(24, ['rolling-hills', 12, 17.4], ['fir', 1, 12]);
const AS_BEFORE = ['rolling-hills tucked', 'fir'];

it('a tree that overlaps the border passes it in a step of its own, which is said', () => {
  const editor = selecting(1, bordered(landscape));
  editor.press(back);
  expect(stackOf(editor)).toEqual(['rolling-hills tucked', 'fir tucked']);
  editor.press(forward);
  expect(stackOf(editor)).toEqual(AS_BEFORE);
  expect(editor.messages).toEqual(['Fir moved under the borders', 'Fir moved over the borders']);
  editor.press(back, back);
  expect(stackOf(editor)).toEqual(['fir tucked', 'rolling-hills tucked']);
  editor.press(forward, forward);
  expect(stackOf(editor)).toEqual(AS_BEFORE);
});

describe.each([
  ['with a border', bordered(landscape)],
  ['before there is a border', landscape],
])('%s', (_, design) => {
  it.each([
    ['a tree goes back and forward', 1, [back, forward]],
    ['a tree goes to the back and the front', 1, [sendToEnd('back'), sendToEnd('front')]],
    ['hills go forward and back', 0, [forward, back]],
    ['hills go to the front and the back', 0, [sendToEnd('front'), sendToEnd('back')]],
  ])('all is as before after %s', (_name, index, commands) => {
    const editor = selecting(index, design);
    editor.press(...commands);
    expect(editor.steps).toHaveLength(2);
    expect(stackOf(editor)).toEqual(AS_BEFORE);
  });

  it('Forward and Send back are disabled when there is nothing to pass', () => {
    const enabled = (index: number) => [forward, back].map(command => selecting(index, design).canPress(command));
    expect(enabled(0)).toEqual([true, false]);
    expect(enabled(1)).toEqual([false, true]);
  });
});

it('Layers matches the quilt when something lies between the members of a group', () => {
  const three = scene(30, ['fir', 14, 14], ['poppy', 15, 15], ['red-fox', 16, 16]);
  const ends = [0, 2].map(index => objectIn(three, index).objectId);
  const editor = new TestEditor(groupObjects(three, ends, plainGroup(nextId())));
  const rows = () => layerRows(editor.state, null).filter(row => row.kind === 'unit');
  const listed = () => rows().map(row => [...new Set(row.pieces.map(piece => piece.motif.id))].join(' '));
  expect(listed()).toEqual(['red-fox', 'poppy', 'fir']);
  for (const poppy of rows().slice(1, 2)) moveRow(editor, poppy, 'front');
  expect(listed()).toEqual(['poppy', 'fir red-fox']);
  expect(stackOf(editor)).toEqual(['fir', 'red-fox', 'poppy']);
});
