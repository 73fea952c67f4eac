import { NO_SELECTION } from '@pressleaf/core';
import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isLocked, type EditState } from '../../../../domain/editor/editState';
import { selectionName } from '../../../../domain/editor/names';
import type { ToolBar } from '../../../../domain/editor/tools/tool';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { commonStrings } from '../../../strings/common';
import { editorStrings } from '../../../strings/editor';
import { colors, radius, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import IconButton from '../../common/buttons/IconButton';

const strings = editorStrings.canvas;

function Tag({ text, children }: { readonly text: string; readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.tag}>
      <Text testID="selection" aria-live="polite" variant="label" numberOfLines={2} style={styles.words}>
        {text}
      </Text>
      {children}
    </View>
  );
}

function caption(state: EditState): string | null {
  if (state.selection.kind === 'none') return null;
  return isLocked(state.selected) ? strings.locked(selectionName(state)) : selectionName(state);
}

export function SelectionTag({ editor }: EditorProps): ReactElement | null {
  const text = useEditor(editor, caption);
  const panel = useEditor(editor.panels, state => state.panel);
  if (text === null || panel) return null;
  return (
    <Tag text={text}>
      <IconButton icon={X} tone="muted" label={strings.deselect} onPress={() => editor.select(NO_SELECTION)} />
    </Tag>
  );
}

function ToolTag({ editor: { tool }, bar }: EditorProps & { readonly bar: ToolBar }): ReactElement {
  return (
    <Tag text={bar.prompt}>
      {bar.controls?.map(control => (
        <Button key={control.label} compact variant="quiet" label={control.label} onPress={() => tool.press(control)} />
      ))}
      <Button compact variant="quiet" label={commonStrings.done} onPress={() => tool.finish()} />
    </Tag>
  );
}

/** Floats along the top of the canvas: the selection's name, and the button that shows the whole quilt again. */
export default function CanvasControls({
  editor,
  showsName,
}: EditorProps & { readonly showsName: boolean }): ReactElement | null {
  const fitted = useEditor(editor.view, view => view.fitted);
  const dragging = useEditor(editor.dragPreview, preview => preview.dragging);
  const bar = useEditor(editor.tool, tool => tool.bar);
  const barFloats = useEditor(editor.tool, tool => tool.current.keepsToolbar);
  useAndroidBack(() => editor.tool.finish(), bar !== undefined);
  if (dragging) return null;
  return (
    <View style={styles.strip}>
      {bar ? barFloats && <ToolTag editor={editor} bar={bar} /> : showsName && <SelectionTag editor={editor} />}
      {!fitted && <IconButton icon={Scan} label={strings.fit} onPress={() => editor.view.fit()} style={styles.fit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    top: space.xs,
    left: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  words: { flexShrink: 1 },
  fit: { marginLeft: 'auto', borderRadius: radius.round, backgroundColor: colors.page },
});
