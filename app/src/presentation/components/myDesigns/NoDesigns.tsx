import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { designStrings } from '../../strings/designs';
import { syncStrings } from '../../strings/sync';
import type { ButtonProps } from '../common/buttons/Button';
import EmptyState from '../common/status/EmptyState';
import RecentlyDeletedButton from '../recentlyDeleted/RecentlyDeletedButton';
import { useSyncStatus } from '../sync/useSync';

const STATES = {
  none: designStrings.empty,
  fetching: { icon: CloudDownload, ...syncStrings.fetching },
  notFetched: { icon: CloudDownload, ...syncStrings.notFetched },
};

/** An empty My Designs. It says that there are no designs only once the server has agreed. */
export default function NoDesigns({ create }: { readonly create: ButtonProps }): ReactElement {
  const state = useSyncStatus(({ awaitingDesigns, failure, problems }) => {
    if (awaitingDesigns) return failure ? 'notFetched' : 'fetching';
    return Object.keys(problems).length > 0 ? 'notFetched' : 'none';
  });
  return (
    <EmptyState {...STATES[state]} action={create}>
      <RecentlyDeletedButton />
    </EmptyState>
  );
}
