import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tints, type Tint } from '../../theme';
import Icon, { type IconGlyph } from './Icon';
import Text from './Text';

interface Props {
  readonly title?: string;
  readonly message: string;
  readonly tint?: Tint;
  readonly icon?: IconGlyph;
  readonly children?: ReactNode;
}

/** A message that stays in the page, for what a toast would take away too soon. */
export default function Notice({ title, message, tint = 'accent', icon, children }: Props): ReactElement {
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: tints[tint] }]}>
      <Icon icon={icon ?? (tint === 'danger' ? TriangleAlert : Info)} tone={tint} size={20} />
      <View style={styles.words}>
        {title ? <Text variant="strong">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  words: { flex: 1, gap: space.xs },
});
