import Move from 'lucide-react-native/icons/move';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor } from '../../../store/editorStore';
import { editorStrings } from '../../../strings/editor';
import { colors, radius, size } from '../../../theme';
import Icon from '../../common/basics/Icon';
import { HANDLE_KINDS, HANDLE_TARGET, placeHandles } from './handles';
import { useStage, type StageProps } from './Stage';

const ICONS = { rotate: RotateCw, resize: MoveDiagonal, move: Move };

/** Only drawn here. The canvas takes the touches, so that a pinch can start on a handle. */
export default function SelectionHandles({ stage }: StageProps): ReactElement[] | null {
  const editing = useEditor(stage.editor, state => state);
  const atRest = useStage(stage, state => state.gesture === 'none' && state);
  const places = atRest && placeHandles(editing, atRest);
  if (!places) return null;
  return HANDLE_KINDS.map(kind => (
    <View
      key={kind}
      role="img"
      aria-label={editorStrings.canvas.handles[kind]}
      style={[styles.target, { left: places[kind].x, top: places[kind].y }]}
    >
      <View style={styles.knob}>
        <Icon icon={ICONS[kind]} tone="onAccent" size={size.iconSmall} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: HANDLE_TARGET, height: HANDLE_TARGET, margin: -HANDLE_TARGET / 2, padding: 6 },
  knob: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
});
