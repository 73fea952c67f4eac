import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, radius, space } from '../../../theme';
import Text from '../../common/basics/Text';
import { useStage, type StageProps } from './Stage';
import { OWN_SURFACE } from './surfaces';

const GUIDE_WIDTH = 2.5;

function Readout({ stage }: StageProps): ReactElement | null {
  const readout = useStage(stage, state => state.readout);
  if (readout === null) return null;
  return (
    <View role="status" style={styles.readout}>
      <Text variant="label">{readout}</Text>
    </View>
  );
}

/** What shows while an object is held: snapping guides, and its inches or degrees. */
export default function DragSigns({ stage }: StageProps): ReactElement {
  const { liveGuideX, liveGuideY } = stage;
  const across = useAnimatedStyle(() => ({ transform: [{ translateX: liveGuideX.get() }] }));
  const down = useAnimatedStyle(() => ({ transform: [{ translateY: liveGuideY.get() }] }));
  return (
    <>
      <Animated.View testID="upright guide" style={[OWN_SURFACE, styles.guide, styles.upright, across]} />
      <Animated.View testID="level guide" style={[OWN_SURFACE, styles.guide, styles.level, down]} />
      <Readout stage={stage} />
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
