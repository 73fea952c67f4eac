import Gem from 'lucide-react-native/icons/gem';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../hooks/useUser';
import { patternStrings } from '../../strings/patterns';
import { size, space } from '../../theme';
import Icon from '../common/basics/Icon';
import Text from '../common/basics/Text';
import type { PatternMaking } from './usePatternMaking';

/** Stands over the button that spends, so that no screen is too short to show the price first. */
export default function CostLine({ quote }: Pick<PatternMaking, 'quote'>): ReactElement {
  const { cost } = patternStrings;
  const price = quote.data ? cost[quote.data.cost] : cost[quote.isFetching ? 'checking' : 'unknown'];
  const user = useUser();
  // The balance is the session's, since back from the Store the quote's is out of date for a moment.
  const balance = user && quote.data?.cost === 'gem' && cost.balance(user.gemBalance, quote.data.gemsHeld);
  const note = user ? balance : cost.guest;
  return (
    <View style={styles.line}>
      <Icon icon={quote.data?.cost === 'pass' ? Ticket : Gem} tone="accent" size={size.iconSmall} />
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
