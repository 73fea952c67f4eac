import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { exportCutFiles, mailPattern, savePattern } from '../../../data/patterns/sending';
import type { ShelvedPattern } from '../../../data/patterns/shelf';
import { useSystemSheet } from '../../hooks/useSystemSheet';
import { showToast } from '../../store/toastStore';
import { patternStrings } from '../../strings/patterns';
import { space } from '../../theme';
import IconButton from '../common/buttons/IconButton';

interface Props {
  readonly pattern: ShelvedPattern;
  readonly onMore: () => void;
}

export default function PatternActions({ pattern, onMore }: Props): ReactElement {
  const navigation = useNavigation();
  const { viewer } = patternStrings;
  const send = useSystemSheet();

  const save = async (): Promise<void> => {
    if ((await savePattern(pattern)) === 'done') showToast(viewer.saved, 'success');
  };
  return (
    <View style={styles.actions}>
      <IconButton
        caption
        icon={Mail}
        label={viewer.mail}
        onPress={() => send(() => mailPattern(pattern, viewer.letter(pattern.name)))}
        style={[styles.action, styles.oneWord]}
      />
      <IconButton caption icon={FolderDown} label={viewer.save} onPress={() => send(save)} style={styles.action} />
      <IconButton
        caption={viewer.exportCutsShort}
        icon={Scissors}
        label={viewer.exportCuts}
        onPress={() => send(() => exportCutFiles(pattern))}
        style={styles.action}
      />
      <IconButton
        caption
        icon={Package}
        tone="accent"
        label={viewer.orderKit}
        once
        onPress={() => navigation.navigate('OrderKit', { patternId: pattern.id })}
        style={styles.action}
      />
      <IconButton
        caption
        once
        icon={Ellipsis}
        label={viewer.more}
        onPress={onMore}
        style={[styles.action, styles.oneWord]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  action: { flexGrow: 1, flexShrink: 1 },
  oneWord: { flexShrink: 0 },
});
