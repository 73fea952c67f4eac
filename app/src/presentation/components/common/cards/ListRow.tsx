import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { size, space } from '../../../theme';
import Icon, { type IconGlyph } from '../basics/Icon';
import Tappable from '../buttons/Tappable';
import Text from '../basics/Text';
import { toggledProps } from '../buttons/toggledProps';
import { useWrappingRow } from '../layout/useWrappingRow';

interface Props {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconGlyph;
  /** A picture, in place of an icon. */
  readonly leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given; null leaves it bare. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** For one of several choices. Each ends in a circle, and the chosen one's holds a check. */
  readonly selected?: boolean;
  readonly destructive?: boolean;
  readonly disabled?: boolean;
  /** More, under the subtitle. */
  readonly children?: ReactNode;
}

/** Has no side padding: its card, sheet or screen supplies the gutter. */
export default function ListRow(props: Props): ReactElement {
  const { title, subtitle, icon, leading, trailing, onPress, selected, destructive, disabled, children } = props;
  const wrapping = useWrappingRow();
  const rowStyle = [styles.row, wrapping.row];
  const hasChevron = !useIsLargeText() && onPress && trailing === undefined && selected === undefined;
  const content = (
    <>
      {icon ? <Icon icon={icon} tone={destructive ? 'danger' : 'muted'} /> : leading}
      <View style={[styles.words, wrapping.words]}>
        <Text tone={destructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {hasChevron && <Icon icon={ChevronRight} tone="muted" size={size.iconSmall} />}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {selected !== undefined && <Icon icon={selected ? CircleCheck : Circle} tone={selected ? 'accent' : 'muted'} />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Tappable {...toggledProps(selected)} disabled={disabled} once onPress={onPress} style={rowStyle}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { flex: 1, gap: space.xxs },
  trailing: { marginLeft: 'auto' },
});
