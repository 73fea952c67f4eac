import type { User } from '@pressleaf/core/api';
import Gem from 'lucide-react-native/icons/gem';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGemsHeld } from '../../hooks/useGemsHeld';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { storeStrings } from '../../strings/store';
import { space } from '../../theme';
import Card from '../common/cards/Card';
import Icon from '../common/basics/Icon';
import Patch from '../common/basics/Patch';
import Text from '../common/basics/Text';

export default function WalletCard({ user }: { readonly user: User }): ReactElement {
  const gemsHeld = useGemsHeld();
  const roomy = !useIsLargeText();
  return (
    <Card style={styles.card}>
      {roomy && (
        <Patch size={64}>
          <Icon icon={Gem} tone="accent" size={28} />
        </Patch>
      )}
      <View accessible role="group" aria-label={storeStrings.wallet(user, gemsHeld)} style={styles.words}>
        <Text variant="display">{storeStrings.gems(user.gemBalance)}</Text>
        {gemsHeld > 0 && <Text tone="accent">{storeStrings.held(gemsHeld)}</Text>}
        <Text tone={user.hasActivePass ? 'success' : 'muted'}>{storeStrings.passStatus(user)}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1 },
});
