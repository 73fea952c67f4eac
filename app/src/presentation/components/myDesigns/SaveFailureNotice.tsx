import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSaveState } from '../../hooks/useDesigns';
import { editorStrings } from '../../strings/editor';
import { space } from '../../theme';
import Notice from '../common/status/Notice';
import Pinned from '../common/layout/Pinned';

export default function SaveFailureNotice(): ReactElement | null {
  if (useSaveState() !== 'failed') return null;
  return (
    <View style={styles.room}>
      <Pinned>
        <Notice tint="danger" message={editorStrings.saveFailed} />
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({ room: { padding: space.sm } });
