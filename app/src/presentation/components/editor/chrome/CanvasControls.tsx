import { NO_SELECTION, selectionOf } from '@pressleaf/core';
import Scan from 'lucide-react-native/icons/scan';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { isLocked, useEditor, type EditorProps, type EditorState } from '../../../store/editorStore';
import { commonStrings } from '../../../strings/common';
import { editorStrings } from '../../../strings/editor';
import { colors, radius, space } from '../../../theme';
import Button from '../../common/buttons/Button';
import IconButton from '../../common/buttons/IconButton';
import Text from '../../common/basics/Text';
import { useStage, type StageProps } from '../canvas/Stage';
import { selectionName } from '../selectionName';

const strings = editorStrings.canvas;

function caption(state: EditorState): string | null {
  const { mode, panel, selection, selected } = state;
  if (mode === 'draw') return strings.draw;
  if (mode === 'pick' && selected.length === 0) return strings.pick;
  if (panel !== null || selection.kind === 'none') return null;
  return isLocked(selected) ? strings.locked(selectionName(state)) : selectionName(state);
}

function SelectionTag({ editor }: EditorProps): ReactElement | null {
  const text = useEditor(editor, caption);
  const mode = useEditor(editor, state => state.mode);
  if (text === null) return null;
  const selectAll = (): void => editor.select(selectionOf(editor.state.design.placements.filter(each => !each.locked)));
  return (
    <View style={styles.tag}>
      <Text testID="selection" aria-live="polite" variant="label" numberOfLines={2} style={styles.words}>
        {text}
      </Text>
      {mode === 'pick' && <Button compact variant="quiet" label={strings.selectAll} onPress={selectAll} />}
      {mode === 'edit' ? (
        <IconButton icon={X} tone="muted" label={strings.deselect} onPress={() => editor.select(NO_SELECTION)} />
      ) : (
        <Button compact variant="quiet" label={commonStrings.done} onPress={() => editor.arrange({ mode: 'edit' })} />
      )}
    </View>
  );
}

/** Floats along the top of the canvas: what is selected, and the way back to the whole quilt. */
export default function CanvasControls({ stage }: StageProps): ReactElement | null {
  const fitted = useStage(stage, state => state.fitted);
  const dragging = useStage(stage, state => state.gesture === 'objects');
  const inMode = useEditor(stage.editor, state => state.mode !== 'edit');
  useAndroidBack(() => stage.editor.arrange({ mode: 'edit' }), inMode);
  if (dragging) return null;
  return (
    <View style={styles.strip}>
      <SelectionTag editor={stage.editor} />
      {!fitted && <IconButton icon={Scan} label={strings.fit} onPress={() => stage.fit()} style={styles.fit} />}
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
