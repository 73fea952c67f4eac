import type { Editor } from '../Editor';
import type { Edit } from '../EditSession';
import { canChangeSelection } from '../editState';
import { nameOfSelected } from '../names';
import { stepLabel, type StepName } from '../stepNames';

/** What a button of the editor does, and when it can be pressed. */
export interface Command {
  run(editor: Editor): void;
  enabled?(editor: Editor): boolean;
  /** For a command that gives its place to another, as Lock does to Unlock. */
  shown?(editor: Editor): boolean;
  /** For a command that switches something on and off. */
  on?(editor: Editor): boolean;
  /** Something else takes the button's place, which the second half of a double tap must not press. */
  readonly once?: boolean;
}

/** A command that makes one edit to the selected objects. */
export const editCommand = (step: StepName, edit: Edit, enabled = canChangeSelection): Command => ({
  enabled: editor => enabled(editor.state),
  run: editor => void editor.edit(stepLabel(step, nameOfSelected(editor.state)), edit),
});
