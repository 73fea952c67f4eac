import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../strings/common';
import { colors, space } from '../../theme';
import Text from './Text';

export default function LoadingState({ message }: { readonly message?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={message ?? commonStrings.loading} size="large" color={colors.accent} />
      {message ? (
        <Text tone="muted" centered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
