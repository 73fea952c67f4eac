import type { KitQuoteLine } from '@pressleaf/core/api';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { kitStrings } from '../../strings/kit';
import { colors, radius, space } from '../../theme';
import Badge from '../common/basics/Badge';
import Icon from '../common/basics/Icon';
import Text from '../common/basics/Text';
import Tappable from '../common/buttons/Tappable';
import ListRow from '../common/cards/ListRow';
import FabricSwatch from '../fabricPicker/FabricSwatch';
import FabricLine from './FabricLine';

interface Props {
  readonly line: KitQuoteLine;
  readonly currency: string;
  /** These two follow the quilter's taps at once, before the new price has come. */
  readonly included: boolean;
  readonly swap: string | undefined;
  readonly onToggle: () => void;
  readonly onSwap: (fabricId: string) => void;
}

export default function QuoteLine({ line, currency, included, swap, onToggle, onSwap }: Props): ReactElement {
  const { fabric, patternFabricId, yards, buyYards, priceCents, matches } = line;
  return (
    <View>
      <Tappable role="checkbox" aria-checked={included} onPress={onToggle} style={styles.row}>
        <View style={styles.box}>
          <Icon icon={included ? SquareCheck : Square} tone={included ? 'accent' : 'muted'} />
        </View>
        <View style={styles.fabric}>
          <FabricLine
            fabricId={fabric.id}
            name={fabric.name}
            sku={fabric.sku}
            amounts={kitStrings.amounts(yards, buyYards)}
            priceCents={included ? priceCents : null}
            currency={currency}
          >
            {fabric.discontinued && <Badge tint="danger" label={kitStrings.discontinued} />}
            {fabric.id !== patternFabricId && <Badge tint="success" label={kitStrings.swapped} />}
          </FabricLine>
        </View>
      </Tappable>
      {included && matches.length > 0 && (
        <View role="group" aria-label={kitStrings.matches} style={styles.matches}>
          <Text variant="label" tone="muted">
            {kitStrings.matches}
          </Text>
          {matches.map(match => (
            <ListRow
              key={match.id}
              leading={<FabricSwatch fabricId={match.id} size={40} />}
              title={match.name}
              subtitle={kitStrings.makerAndSku(match)}
              selected={match.id === swap}
              onPress={() => onSwap(match.id)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  box: { paddingTop: 2 * space.md },
  fabric: { flex: 1 },
  matches: {
    marginBottom: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
});
