import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../../theme';
import Text from '../../common/basics/Text';
import Tappable from '../../common/buttons/Tappable';
import { toggledProps } from '../../common/buttons/toggledProps';

interface Props {
  readonly title: string;
  readonly detail?: string;
  /** Shown under the title, such as a warning. */
  readonly badge?: ReactNode;
  readonly picture?: ReactNode;
  readonly selected: boolean;
  readonly muted?: boolean;
  readonly indented?: boolean;
  readonly onPress: () => void;
  /** Buttons at the right. */
  readonly children?: ReactNode;
}

/** A row of a panel's list that can be chosen. */
export default function PanelRow(props: Props): ReactElement {
  const { title, detail, badge, picture, selected, muted, indented, onPress, children } = props;
  const restingTone = muted ? 'muted' : 'text';
  return (
    <View style={[styles.row, indented && styles.indented, selected && styles.selected]}>
      <Tappable {...toggledProps(selected)} onPress={onPress} style={styles.face}>
        {picture}
        <View style={styles.words}>
          <Text tone={selected ? 'accent' : restingTone} numberOfLines={2}>
            {title}
          </Text>
          {badge}
          {detail ? (
            <Text variant="small" tone="muted" numberOfLines={selected ? 4 : 1}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: space.sm, borderRadius: radius.control },
  indented: { marginLeft: space.xxl },
  selected: { backgroundColor: colors.accentTint },
  face: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.sm,
    paddingVertical: space.xs,
  },
  words: { flex: 1 },
});
