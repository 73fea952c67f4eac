import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import mark from '../../../../../assets/brand/mark.json';
import { colors } from '../../../theme';

/** The leaf with its line of stitches. */
export default function Mark({ size }: { readonly size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${mark.side} ${mark.side}`}>
        <Path d={mark.path} fill={colors.accent} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
