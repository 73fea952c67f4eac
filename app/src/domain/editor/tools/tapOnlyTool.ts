import type { Editor } from '../Editor';
import { selectionLines } from './selectionLines';
import { selectAt } from './selectTool';
import type { Tool } from './tool';

/** For a panel that is trying edits on the quilt, which a stray drag must not disturb. Taps select, and drags pan. */
export function tapOnlyTool(editor: Editor): Tool {
  return { tap: at => selectAt(editor, at), overlay: () => ({ lines: selectionLines(editor) }) };
}
