import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../../theme';

interface Props {
  readonly size: number;
  readonly children: ReactNode;
}

const SEAM_INSET = 6;
const STITCH_AND_GAP = 11;

/** A round appliqué with a stitched edge, behind an icon or an initial. */
export default function Patch({ size, children }: Props): ReactElement {
  const seamRadius = size / 2 - SEAM_INSET;
  const seam = 2 * Math.PI * seamRadius;
  const stitch = seam / Math.round(seam / STITCH_AND_GAP) / 2;
  return (
    <View aria-hidden style={[styles.patch, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx="50%" cy="50%" r={size / 2} fill={colors.raised} />
        <Circle
          cx="50%"
          cy="50%"
          r={seamRadius}
          fill="none"
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeDasharray={[stitch, stitch]}
        />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ patch: { alignItems: 'center', justifyContent: 'center' } });
