import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors } from '../../../theme';

/** The app's divider: a running stitch. Drawn, because iOS dashes a border only on all four sides at once. */
export default function Stitches(): ReactElement {
  return (
    <View aria-hidden>
      <Svg width="100%" height={1}>
        <Line x2="100%" y1={0.5} y2={0.5} stroke={colors.outline} strokeOpacity={0.5} strokeDasharray="6 5" />
      </Svg>
    </View>
  );
}
