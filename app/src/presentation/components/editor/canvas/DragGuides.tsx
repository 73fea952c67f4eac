import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEditor, type EditorProps } from '../../../hooks/useEditor';
import { colors, radius, space } from '../../../theme';
import Text from '../../common/basics/Text';
import { OWN_SURFACE, PAINTED_APART } from './surfaces';
import { useLiveValue } from './useLiveValue';

const GUIDE_WIDTH = 2.5;
/** Where a guide waits while nothing snaps to it. */
const OFF_SCREEN = -10;

function Readout({ editor }: EditorProps): ReactElement | null {
  const readout = useEditor(editor.dragPreview, state => state.readout);
  if (readout === null) return null;
  return (
    <View role="status" style={[PAINTED_APART, styles.readout]}>
      <Text variant="label">{readout}</Text>
    </View>
  );
}

/** What shows while an object is held: snapping guides, and its inches or degrees. */
export default function DragGuides({ editor }: EditorProps): ReactElement {
  const guides = useLiveValue(editor.dragPreview.liveGuides);
  const across = useAnimatedStyle(() => ({ transform: [{ translateX: guides.get().x ?? OFF_SCREEN }] }));
  const down = useAnimatedStyle(() => ({ transform: [{ translateY: guides.get().y ?? OFF_SCREEN }] }));
  return (
    <>
      <Animated.View testID="upright guide" style={[OWN_SURFACE, styles.guide, styles.upright, across]} />
      <Animated.View testID="level guide" style={[OWN_SURFACE, styles.guide, styles.level, down]} />
      <Readout editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  guide: { borderWidth: 0.5, borderColor: colors.scrim, backgroundColor: colors.text },
  upright: { left: -GUIDE_WIDTH / 2, width: GUIDE_WIDTH },
  level: { top: -GUIDE_WIDTH / 2, height: GUIDE_WIDTH },
  readout: {
    position: 'absolute',
    top: space.md,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
});
