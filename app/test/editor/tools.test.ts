import { NO_SELECTION } from '@pressleaf/core';
import { openPanel, openSheet, startTool } from '../../src/domain/editor/commands/navigationCommands';
import { selectSeveralTool } from '../../src/domain/editor/tools/selectSeveralTool';
import { selectTool } from '../../src/domain/editor/tools/selectTool';
import type { Tool } from '../../src/domain/editor/tools/tool';
import { scene, spotOn } from '../support/scenes';
import { plus, TestEditor } from './TestEditor';

const design = scene(20, ['red-fox', 10, 10]);

function editorWith(tool: (editor: TestEditor) => Tool) {
  const editor = new TestEditor(design);
  editor.tapAt(spotOn(design));
  editor.press(startTool(() => tool(editor)));
  return editor;
}

it('a tool alone says what a touch means, and a drag that it does not take pans', () => {
  let taps = 0;
  const editor = editorWith(() => ({ tap: () => taps++, bar: () => ({ prompt: `${taps} taps` }) }));
  editor.tapAt({ x: 0.5, y: 0.5 });
  editor.drag(spotOn(design), plus(spotOn(design), 5, 0));
  expect(editor.tool.state.bar?.prompt).toBe('1 taps');
  expect(editor.tool.overlay).toEqual({});
  expect([editor.selectionName, editor.saved, editor.view.state.fitted]).toEqual(['Red Fox', design, false]);
});

it.each([
  ['a panel opens', (editor: TestEditor) => editor.press(openPanel('layers'))],
  ['a sheet opens', (editor: TestEditor) => editor.press(openSheet('info'))],
  ['it has nothing left to work on', (editor: TestEditor) => editor.select(NO_SELECTION)],
])('a tool ends, and its drag is cancelled, when %s', (_, interrupt) => {
  const [end, leave] = [jest.fn(), jest.fn()];
  const editor = editorWith(started => ({
    drag: () => ({ move: jest.fn(), end }),
    canContinue: () => started.state.selected.length > 0,
    leave,
  }));
  editor.fingers.press({ x: 100, y: 100 }).slide([{ x: 200, y: 200 }]);
  interrupt(editor);
  editor.fingers.release();
  expect(editor.tool.state.factory).toBe(selectTool);
  expect(end.mock.calls).toEqual([['cancelled']]);
  expect(leave).toHaveBeenCalledTimes(1);
});

it('Select several goes on beside Layers, but gives way to the Fabric panel', () => {
  const editor = new TestEditor(design);
  editor.press(startTool(selectSeveralTool), openPanel('layers'));
  expect(editor.tool.state.factory).toBe(selectSeveralTool);
  editor.press(openPanel('fabric'));
  editor.drag(spotOn(design), plus(spotOn(design), 5, 0));
  expect(editor.saved).toBe(design);
  editor.panels.close();
  expect(editor.tool.state.factory).toBe(selectTool);
});

it.each([
  ['tool', startTool(() => ({}))],
  ['sheet', openSheet('size')],
])('what a %s tries does not replace what an earlier panel tried', (_, command) => {
  const editor = new TestEditor(design);
  editor.press(openPanel('fabric'));
  editor.tryEdit('First', current => ({ ...current.design, backgroundFabricId: 'gold' }));
  editor.panels.close();
  editor.press(command);
  editor.tryEdit('Second', current => ({ ...current.design, backingFabricId: 'teal' }));
  expect(editor.steps).toEqual(['First', 'Second']);
});
