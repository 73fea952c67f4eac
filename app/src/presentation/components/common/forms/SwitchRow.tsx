import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { colors, size, space } from '../../../theme';
import Text from '../basics/Text';

interface Props {
  readonly label: string;
  readonly hint?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
  readonly disabled?: boolean;
}

const switchColors = {
  trackColor: { false: colors.outline, true: colors.accent },
  ios_backgroundColor: colors.outline,
  thumbColor: colors.text,
  activeThumbColor: colors.text,
};

export default function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <Text variant="strong">{label}</Text>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} disabled={disabled} {...switchColors} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, minHeight: size.target, justifyContent: 'center', gap: space.xxs },
});
