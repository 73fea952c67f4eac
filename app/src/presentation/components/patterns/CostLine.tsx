import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import Icon, { type IconGlyph } from '../common/basics/Icon';
import Text from '../common/basics/Text';

interface Props {
  readonly icon: IconGlyph;
  readonly price: string;
  readonly note: string | undefined;
}

/** Stands over the button that spends, so that no screen is too short to show the price first. */
export default function CostLine({ icon, price, note }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} tone="accent" size={size.iconSmall} />
      <View style={styles.words}>
        <Text variant="label">{price}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
