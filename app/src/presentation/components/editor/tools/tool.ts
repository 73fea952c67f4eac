import { isLocked, type Edit, type Editor, type EditorState } from '../../../store/editorStore';
import { stepLabel, type StepName, type ToolName } from '../../../strings/editor';
import type { IconGlyph } from '../../common/basics/Icon';

/** A button of the editor: its name, when it can be used, and what it does. */
export interface Tool {
  readonly name: ToolName;
  readonly icon: IconGlyph;
  readonly run: (editor: Editor) => void;
  readonly enabled?: (state: EditorState) => boolean;
  /** For a tool that switches something on and off. */
  readonly on?: (state: EditorState) => boolean;
  /** For a tool whose place something else takes, which the second half of a double tap must not reach. */
  readonly once?: boolean;
}

export const canChangeSelection = ({ selected }: EditorState): boolean => selected.length > 0 && !isLocked(selected);

/** A tool that makes one edit to the selected objects. */
export const editTool = (
  name: ToolName,
  icon: IconGlyph,
  step: StepName,
  edit: Edit,
  enabled = canChangeSelection,
): Tool => ({ name, icon, enabled, run: editor => void editor.edit(stepLabel(step, editor.state.selected), edit) });
