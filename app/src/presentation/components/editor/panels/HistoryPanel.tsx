import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { panelStrings } from '../../../strings/editorPanels';
import Panel from './Panel';
import PanelRow from './PanelRow';

const strings = panelStrings.history;

/** The newest step first. Those that were undone are dimmed, and can be gone forward to. */
export default function HistoryPanel({ editor }: EditorProps): ReactElement {
  const { steps, position } = useEditor(editor, state => state.history);
  const rows = [{ id: 'start', label: strings.start }, ...steps].map(({ id, label }, index) => (
    <PanelRow
      key={id}
      title={label}
      selected={index === position}
      muted={index > position}
      onPress={() => editor.travel(index - position)}
    />
  ));
  return (
    <Panel bare editor={editor} title={strings.title} subtitle={strings.subtitle}>
      <ScrollView>{rows.reverse()}</ScrollView>
    </Panel>
  );
}
