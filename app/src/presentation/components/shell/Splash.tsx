import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStrings } from '../../strings/common';
import Mark from '../common/basics/Mark';

/** Matches the native launch screen, so that the hand-over is unseen. */
export default function Splash(): ReactElement {
  return (
    <View accessible role="img" aria-label={commonStrings.appName} style={styles.splash}>
      <Mark size={120} />
    </View>
  );
}

const styles = StyleSheet.create({ splash: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
