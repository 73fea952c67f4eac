import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tints, type Tint } from '../../../theme';
import Icon, { type IconGlyph } from './Icon';
import Text from './Text';

interface Props {
  readonly label: string;
  readonly tint?: Tint;
  readonly icon?: IconGlyph;
}

export default function Badge({ label, tint = 'muted', icon }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: tints[tint] }]}>
      {icon && <Icon icon={icon} tone={tint} size={14} />}
      <Text variant="caption" tone={tint} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});
