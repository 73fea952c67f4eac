import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useRetryAll } from '../../../hooks/useRetryAll';
import type { Loading } from '../../../hooks/useSource';
import { space } from '../../../theme';
import FailureNotice from './FailureNotice';
import FailureState, { isUnavailable } from './FailureState';
import LoadingState from './LoadingState';
import Pinned from '../layout/Pinned';

interface Props<Data> {
  readonly from: Loading<Data>;
  /** What the wait is for, where it can be long. */
  readonly waiting?: string;
  /** Its parent neither scrolls nor has a gutter, so a notice is pinned, with a gutter of its own. */
  readonly edgeToEdge?: boolean;
  readonly children: (data: Data) => ReactNode;
}

/** Shows the loading, offline or error state until there is data. A later failure stands above the data. */
export default function Loaded<Data>({ from, waiting, edgeToEdge, children }: Props<Data>): ReactElement {
  const { data, error, isFetching, refetch } = from;
  const retry = useRetryAll(refetch);

  if (data === undefined || isUnavailable(error))
    return error ? <FailureState error={error} onRetry={retry} /> : <LoadingState message={waiting} />;
  const notice = <FailureNotice error={error} onRetry={retry} busy={isFetching} style={edgeToEdge && styles.inset} />;
  return (
    <>
      {edgeToEdge ? <Pinned>{notice}</Pinned> : notice}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.lg, marginVertical: space.xs } });
