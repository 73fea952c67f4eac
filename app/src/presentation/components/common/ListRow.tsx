import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import Icon, { type IconGlyph } from './Icon';
import Tappable from './Tappable';
import Text from './Text';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconGlyph;
  /** A picture, in place of an icon. */
  readonly leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given; null leaves it bare. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  readonly destructive?: boolean;
  readonly disabled?: boolean;
  /** More, under the subtitle. */
  readonly children?: ReactNode;
}

/** Has no side padding: its card, sheet or screen supplies the gutter. */
export default function ListRow(props: Props): ReactElement {
  const { title, subtitle, icon, leading, trailing, onPress, destructive, disabled, children } = props;
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={destructive ? 'danger' : 'muted'} /> : leading}
      <View style={styles.words}>
        <Text tone={destructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} tone="muted" size={size.iconSmall} /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable disabled={disabled} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
});
