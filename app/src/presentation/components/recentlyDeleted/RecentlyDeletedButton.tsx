import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRecentlyDeleted } from '../../hooks/useDesigns';
import { designStrings } from '../../strings/designs';
import { space } from '../../theme';
import Button from '../common/buttons/Button';

/** Draws nothing while there is nothing to restore. */
export default function RecentlyDeletedButton(): ReactElement | null {
  const navigation = useNavigation();
  if (useRecentlyDeleted().length === 0) return null;
  return (
    <Button
      variant="quiet"
      icon={Trash}
      label={designStrings.recentlyDeleted.title}
      onPress={() => navigation.navigate('RecentlyDeleted')}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', marginTop: space.sm } });
