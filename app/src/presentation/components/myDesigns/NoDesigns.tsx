import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStartDesign } from '../../hooks/useStartDesign';
import { designStrings } from '../../strings/designs';
import { syncStrings } from '../../strings/sync';
import { size, space } from '../../theme';
import type { ButtonProps } from '../common/buttons/Button';
import EmptyState from '../common/status/EmptyState';
import RecentlyDeletedButton from '../recentlyDeleted/RecentlyDeletedButton';
import StarterChoice from '../starters/StarterChoice';
import { useSyncStatus } from '../sync/useSync';

const STATES = {
  none: designStrings.empty,
  fetching: { icon: CloudDownload, ...syncStrings.fetching },
  notFetched: { icon: CloudDownload, ...syncStrings.notFetched },
};

/** An empty My Designs. It says that there are no designs only once the server has agreed. */
export default function NoDesigns({ create }: { readonly create: ButtonProps }): ReactElement {
  const start = useStartDesign();
  const state = useSyncStatus(({ awaitingDesigns, failure, problems }) => {
    if (awaitingDesigns) return failure ? 'notFetched' : 'fetching';
    return Object.keys(problems).length > 0 ? 'notFetched' : 'none';
  });

  return (
    <EmptyState {...STATES[state]} action={create}>
      {state === 'none' && (
        <View style={styles.starters}>
          <StarterChoice onStart={start} />
        </View>
      )}
      <RecentlyDeletedButton />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ starters: { width: '100%', maxWidth: size.column, marginTop: space.lg } });
