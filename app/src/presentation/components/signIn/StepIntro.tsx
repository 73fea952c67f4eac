import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Text from '../common/basics/Text';

export default function StepIntro({
  title,
  message,
}: {
  readonly title: string;
  readonly message?: string;
}): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" aria-level={2} variant="display">
        {title}
      </Text>
      {message ? <Text tone="muted">{message}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.sm, paddingVertical: space.sm } });
