import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { syncEngine } from '../../../data/sync';
import { syncStrings } from '../../strings/sync';
import { space } from '../../theme';
import Notice from '../common/status/Notice';
import Pinned from '../common/layout/Pinned';
import ConflictSheet from './ConflictSheet';

/** The editor's banner. There the choice opens only when it is asked for, so that no tap meant for a tool lands on it. */
export default function ConflictNotice({ designId }: { readonly designId: string }): ReactElement {
  const { title, choose } = syncStrings.conflict;
  const [choosing, setChoosing] = useState(false);
  const action = { label: choose, onPress: () => setChoosing(true) };
  const putOff = (): void => {
    setChoosing(false);
    syncEngine().askAbout(null);
  };
  return (
    <>
      <Pinned>
        <Notice icon={Copy} message={title} action={action} style={styles.notice} />
      </Pinned>
      {choosing && <ConflictSheet designId={designId} onClose={putOff} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.sm, marginBottom: space.sm } });
