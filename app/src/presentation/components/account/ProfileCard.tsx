import type { User } from '@pressleaf/core/api';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { accountStrings } from '../../strings/account';
import { space } from '../../theme';
import Card from '../common/cards/Card';
import IconButton from '../common/buttons/IconButton';
import Patch from '../common/basics/Patch';
import Text from '../common/basics/Text';
import HandleDialog from './HandleDialog';

export default function ProfileCard({ user }: { readonly user: User }): ReactElement {
  const [editing, setEditing] = useState(false);
  const roomy = !useIsLargeText();
  return (
    <Card style={styles.card}>
      {roomy && (
        <Patch size={56}>
          <Text variant="title" tone="accent" allowFontScaling={false}>
            {[...user.handle][0]?.toUpperCase()}
          </Text>
        </Patch>
      )}
      <View style={styles.words}>
        <Text variant="heading" numberOfLines={roomy ? 1 : 2} adjustsFontSizeToFit minimumFontScale={0.75}>
          {user.handle}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={roomy ? 1 : undefined} ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      <IconButton icon={Pencil} tone="muted" label={accountStrings.handle.change} onPress={() => setEditing(true)} />
      {editing && <HandleDialog handle={user.handle} onClose={() => setEditing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  words: { flex: 1 },
});
