import { NO_SELECTION } from '@pressleaf/core';
import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { isLocked, type EditState } from '../../../../domain/editor/editState';
import { selectionName } from '../../../../domain/editor/names';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { commonStrings } from '../../../strings/common';
import { editorStrings } from '../../../strings/editor';
import { colors, radius, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Button from '../../common/buttons/Button';
import IconButton from '../../common/buttons/IconButton';

const strings = editorStrings.canvas;

function caption(state: EditState): string | null {
  if (state.selection.kind === 'none') return null;
  return isLocked(state.selected) ? strings.locked(selectionName(state)) : selectionName(state);
}

/** Names the selection. While several objects are being selected, it holds that tool's prompt and buttons instead. */
export function SelectionTag({ editor, style }: EditorProps & Pick<ViewProps, 'style'>): ReactElement | null {
  const name = useEditor(editor, caption);
  const panel = useEditor(editor.panels, state => state.panel);
  const bar = useEditor(editor.tool, tool => tool.bar);
  const keepsToolbar = useEditor(editor.tool, tool => tool.current.keepsToolbar);
  const isShown = bar ? keepsToolbar : name !== null && !panel;
  if (!isShown) return null;
  const { tool } = editor;
  return (
    <View style={[styles.tag, style]}>
      <Text testID="selection" aria-live="polite" variant="label" numberOfLines={2} style={styles.words}>
        {bar?.prompt ?? name}
      </Text>
      {bar?.controls?.map(control => (
        <Button key={control.label} compact variant="quiet" label={control.label} onPress={() => tool.press(control)} />
      ))}
      {bar ? (
        <Button compact variant="quiet" label={commonStrings.done} onPress={() => tool.finish()} />
      ) : (
        <IconButton icon={X} tone="muted" label={strings.deselect} onPress={() => editor.select(NO_SELECTION)} />
      )}
    </View>
  );
}

/** Floats along the top of the canvas: the selection's name, and the button that shows the whole quilt again. */
export default function CanvasControls({
  editor,
  showsName,
}: EditorProps & { readonly showsName: boolean }): ReactElement | null {
  const fitted = useEditor(editor.view, view => view.fitted);
  const dragging = useEditor(editor.dragPreview, preview => preview.dragging);
  const hasBar = useEditor(editor.tool, tool => tool.bar !== undefined);
  useAndroidBack(() => editor.tool.finish(), hasBar);
  if (dragging) return null;
  return (
    <View style={styles.strip}>
      {showsName && <SelectionTag editor={editor} />}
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
  words: { flexGrow: 1, flexShrink: 1 },
  fit: { marginLeft: 'auto', borderRadius: radius.round, backgroundColor: colors.page },
});
