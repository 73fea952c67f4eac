import { NO_SELECTION } from '@pressleaf/core';
import type { EditorOptions } from '../Editor';
import type { EditState } from '../editState';
import type { PanelName, SheetName } from '../panels/panelRules';
import type { ToolFactory } from '../tools/tool';
import type { Command } from './command';

type Condition = (state: EditState) => boolean;

const always: Condition = () => true;

/** On a screen that keeps the toolbar beside a panel, the same button also closes it. */
export const openPanel = (panel: PanelName, enabled = always): Command => ({
  once: true,
  enabled: editor => enabled(editor.state),
  on: ({ panels }) => panels.state.panel === panel,
  run: ({ panels }) => (panels.state.panel === panel ? panels.close() : panels.open(panel)),
});

export const openBorders: Command = {
  ...openPanel('borders'),
  run(editor) {
    // An object's box and handles would only be in the way.
    if (editor.state.selection.kind !== 'border') editor.select(NO_SELECTION);
    openPanel('borders').run(editor);
  },
};

export const openSheet = (sheet: SheetName, enabled = always): Command => ({
  once: true,
  enabled: editor => enabled(editor.state),
  run: editor => editor.panels.openSheet(sheet),
});

export const startTool = (factory: ToolFactory, enabled = always): Command => ({
  once: true,
  enabled: editor => enabled(editor.state),
  on: ({ tool }) => tool.state.factory === factory,
  run(editor) {
    if (editor.tool.state.factory === factory) return editor.tool.finish();
    // Tools work on objects, so a selected background or border is let go.
    if (editor.state.selected.length === 0) editor.select(NO_SELECTION);
    editor.tool.start(factory);
  },
});

export const toggleOption = (option: keyof EditorOptions): Command => ({
  on: ({ options }) => options.state[option],
  run: ({ options }) => options.set({ [option]: !options.state[option] }),
});
