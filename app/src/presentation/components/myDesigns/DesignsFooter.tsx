import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../hooks/useUser';
import { designStrings } from '../../strings/designs';
import { size, space } from '../../theme';
import Text from '../common/basics/Text';
import RecentlyDeletedButton from '../recentlyDeleted/RecentlyDeletedButton';

export default function DesignsFooter(): ReactElement {
  const isGuest = useUser() === null;
  return (
    <>
      <RecentlyDeletedButton />
      {isGuest && (
        <Text variant="small" tone="muted" centered style={styles.note}>
          {designStrings.whereGuestDesignsLive}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ note: { maxWidth: size.column, alignSelf: 'center', padding: space.md } });
