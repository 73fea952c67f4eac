import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Copy from 'lucide-react-native/icons/copy';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { syncStrings } from '../../strings/sync';
import { space, type Tone } from '../../theme';
import Icon, { type IconGlyph } from '../common/basics/Icon';
import Text from '../common/basics/Text';
import type { ShownSyncState } from './useSync';

const LOOKS: Record<ShownSyncState, { icon: IconGlyph; tone: Tone }> = {
  local: { icon: Smartphone, tone: 'muted' },
  pending: { icon: CloudUpload, tone: 'muted' },
  synced: { icon: CloudCheck, tone: 'muted' },
  conflict: { icon: Copy, tone: 'accent' },
  problem: { icon: CloudAlert, tone: 'danger' },
};

export default function SyncMark({ state }: { readonly state: ShownSyncState }): ReactElement {
  return (
    <View style={styles.mark}>
      <Icon {...LOOKS[state]} size={14} />
      <Text variant="caption" tone={LOOKS[state].tone} style={styles.words}>
        {syncStrings.state[state]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingTop: space.xxs },
  words: { flexShrink: 1 },
});
