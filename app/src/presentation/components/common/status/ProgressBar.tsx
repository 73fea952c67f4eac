import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors, size, space } from '../../../theme';
import Text from '../basics/Text';

interface Props {
  readonly label: string;
  /** From 0 to 1. */
  readonly progress: number;
}

/** As tall as the button that it stands in for. */
export default function ProgressBar({ label, progress }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.progress}
    >
      <Text centered>{label}</Text>
      <Bar
        progress={progress}
        indeterminate={progress === 0}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.raised}
      />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { minHeight: size.control, justifyContent: 'center', gap: space.sm } });
