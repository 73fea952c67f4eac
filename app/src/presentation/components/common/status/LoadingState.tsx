import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../../strings/common';
import { colors, space } from '../../../theme';
import Text from '../basics/Text';

export default function LoadingState({ message = commonStrings.loading }: { readonly message?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={message} size="large" color={colors.accent} />
      <Text aria-hidden tone="muted" centered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
});
