import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { radius, space, tints, type Tint } from '../../../theme';
import Button, { type ButtonProps } from '../buttons/Button';
import Icon, { type IconGlyph } from '../basics/Icon';
import Text from '../basics/Text';
import { useWrappingRow } from '../layout/useWrappingRow';

interface Props {
  readonly title?: string;
  readonly message?: string;
  readonly tint?: Tint;
  readonly icon?: IconGlyph;
  readonly action?: ButtonProps;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A message that stays in the page, for what a toast would take away too soon. */
export default function Notice({
  title,
  message,
  tint = 'accent',
  icon,
  action,
  style,
  children,
}: Props): ReactElement {
  const wrapping = useWrappingRow();
  useAnnouncement([title, message].filter(Boolean).join('. '));
  return (
    <View
      role="alert"
      style={[styles.notice, wrapping.row, action && styles.withAction, { backgroundColor: tints[tint] }, style]}
    >
      <Icon icon={icon ?? (tint === 'danger' ? TriangleAlert : Info)} tone={tint} size={20} />
      <View style={[styles.words, wrapping.words, action && styles.besideAction]}>
        {title ? <Text variant="strong">{title}</Text> : null}
        {message ? <Text variant="small">{message}</Text> : null}
        {children}
      </View>
      {action && <Button variant="quiet" compact {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md, padding: space.md, borderRadius: radius.control },
  withAction: { alignItems: 'center', paddingVertical: space.xs, paddingRight: space.xs },
  words: { flex: 1, gap: space.xs },
  action: { marginLeft: 'auto' },
  besideAction: { paddingVertical: space.sm },
});
