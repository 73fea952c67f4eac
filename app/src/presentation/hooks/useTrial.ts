import { useEffect, useState } from 'react';
import type { Editor } from '../../domain/editor/Editor';
import type { Trial } from '../../domain/editor/panels/repeating';
import { showRefusal } from '../store/toastStore';

/** Shows a panel's edit on the quilt at once. It gives the settings, and a way to try others that returns any refusal. */
export function useTrial<Settings>(
  editor: Editor,
  start: (editor: Editor) => Trial<Settings>,
): [Settings, (settings: Settings) => string | undefined] {
  const [trial] = useState(() => start(editor));
  const [settings, setSettings] = useState(trial.first);
  useEffect(() => showRefusal(trial.show(trial.first)), [trial]);

  const change = (next: Settings): string | undefined => {
    // A number left half typed when the edit was cancelled, undone or deselected has nothing to change.
    if (!editor.state.beforeTries) return undefined;
    const refusal = trial.show(next);
    if (!refusal) setSettings(next);
    return refusal;
  };
  return [settings, change];
}
