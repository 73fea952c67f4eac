import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { shelvedPattern, unshelve } from '../../../data/patterns/shelf';
import { reportError } from '../../../domain/services';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import EmptyState, { withRetry } from '../../components/common/status/EmptyState';
import Loaded from '../../components/common/status/Loaded';
import Screen from '../../components/common/layout/Screen';
import PatternActions from '../../components/patterns/PatternActions';
import PatternPages from '../../components/patterns/PatternPages';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useSource } from '../../hooks/useSource';
import { showFailure } from '../../store/toastStore';
import { patternStrings } from '../../strings/patterns';

/** Holds a title and all four actions. Half of a split screen is short, but not this wide. */
const WIDE_HEADER = 540;

export default function PatternViewerScreen({ route }: ScreenProps<'PatternViewer'>): ReactElement {
  const { patternId } = route.params;
  const { viewer, papers } = patternStrings;
  const queryClient = useQueryClient();
  const source = shelvedPattern(patternId);
  const opening = useSource(source);
  const pattern = opening.data;
  const [unreadable, setUnreadable] = useState(false);
  const { width } = useWindowDimensions();
  const inHeader = useIsShortScreen() && width >= WIDE_HEADER;
  const actions = pattern && !unreadable && <PatternActions pattern={pattern} />;

  const onError = useCallback((error: unknown) => {
    reportError(error);
    setUnreadable(true);
  }, []);

  async function downloadAgain(): Promise<void> {
    await unshelve(patternId);
    void queryClient.resetQueries({ queryKey: source.queryKey });
    setUnreadable(false);
  }

  return (
    <Screen
      title={pattern?.name ?? viewer.title}
      subtitle={pattern && viewer.printHint(papers[pattern.paper])}
      actions={inHeader && actions}
      footer={!inHeader && actions}
    >
      <Loaded from={opening} waiting={viewer.fetching} edgeToEdge>
        {({ localPath }) =>
          unreadable ? (
            <EmptyState {...withRetry(() => downloadAgain().catch(showFailure))} {...viewer.unreadable} />
          ) : (
            <PatternPages path={localPath} onError={onError} />
          )
        }
      </Loaded>
    </Screen>
  );
}
