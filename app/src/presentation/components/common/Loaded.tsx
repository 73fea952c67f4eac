import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Loading } from '../../hooks/useSource';
import { space } from '../../theme';
import FailureNotice from './FailureNotice';
import FailureState from './FailureState';
import LoadingState from './LoadingState';

interface Props<Data> {
  readonly from: Loading<Data>;
  /** Its parent has no gutter, so a notice needs its own. */
  readonly edgeToEdge?: boolean;
  readonly children: (data: Data) => ReactNode;
}

/** Shows the loading, offline or error state until there is data. A later failure stands above the data. */
export default function Loaded<Data>({ from, edgeToEdge, children }: Props<Data>): ReactElement {
  const { data, error, isFetching, refetch } = from;
  if (data === undefined) return error ? <FailureState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <>
      <FailureNotice error={error} onRetry={refetch} busy={isFetching} style={edgeToEdge && styles.inset} />
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.lg, marginVertical: space.xs } });
