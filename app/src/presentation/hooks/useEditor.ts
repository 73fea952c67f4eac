import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Editor } from '../../domain/editor/Editor';
import type { Observable } from '../../domain/editor/Observable';

export interface EditorProps {
  readonly editor: Editor;
}

export interface EditorSheetProps extends EditorProps {
  readonly onClose: () => void;
}

/** Watches the editor's design and selection, or one of its parts, such as `editor.panels`. */
export const useEditor = <State, Value>(part: Observable<State>, select: (state: State) => Value): Value =>
  useStore(part.store, select);

/** Watches a value that may come from any of the design, the panels, the options and the tool. */
export function useEditorValue<Value>(editor: Editor, read: (editor: Editor) => Value): Value {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [editor, editor.panels, editor.options, editor.tool].map(part => part.store.subscribe(onChange));
      return () => stops.forEach(stop => stop());
    },
    [editor],
  );
  return useSyncExternalStore(subscribe, () => read(editor));
}
