import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useUser } from '../../hooks/useUser';
import { patternStrings } from '../../strings/patterns';
import IconButton from '../common/buttons/IconButton';

/** Draws nothing for a guest, who has no patterns. */
export default function MyPatternsButton(): ReactElement | null {
  const navigation = useNavigation();
  const user = useUser();
  const { title, short } = patternStrings.mine;
  return (
    user && (
      <IconButton
        icon={FileText}
        label={title}
        caption={short}
        once
        onPress={() => navigation.navigate('MyPatterns')}
      />
    )
  );
}
