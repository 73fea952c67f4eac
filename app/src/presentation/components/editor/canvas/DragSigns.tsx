import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BAR_TEXT_SCALE, colors, radius, space } from '../../../theme';
import Text from '../../common/Text';
import { useStage, type StageProps } from './Stage';

function Readout({ stage }: StageProps): ReactElement | null {
  const readout = useStage(stage, state => state.readout);
  if (readout === null) return null;
  return (
    <View role="status" style={styles.readout}>
      <Text variant="label" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {readout}
      </Text>
    </View>
  );
}

/** What shows while an object is held: snapping guides, and its inches or degrees. */
export default function DragSigns({ stage }: StageProps): ReactElement {
  const guideX = useStage(stage, state => state.guideX);
  const guideY = useStage(stage, state => state.guideY);
  return (
    <>
      {guideX !== null && <View testID="guide" style={[styles.guide, styles.upright, { left: guideX - 1 }]} />}
      {guideY !== null && <View testID="guide" style={[styles.guide, styles.level, { top: guideY - 1 }]} />}
      <Readout stage={stage} />
    </>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', borderWidth: 0.5, borderColor: colors.scrim, backgroundColor: colors.text },
  upright: { top: 0, bottom: 0, width: 2.5 },
  level: { left: 0, right: 0, height: 2.5 },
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
