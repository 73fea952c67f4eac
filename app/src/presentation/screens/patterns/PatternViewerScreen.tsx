import { useMutation } from '@tanstack/react-query';
import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { downloadPdfAgain, isShelved, shelvedPattern } from '../../../data/patterns/shelf';
import { reportError } from '../../../domain/services';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import EmptyState, { withRetry } from '../../components/common/status/EmptyState';
import Loaded from '../../components/common/status/Loaded';
import Screen from '../../components/common/layout/Screen';
import FailedPattern from '../../components/patterns/FailedPattern';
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
  const opening = useSource(shelvedPattern(patternId), { gcTime: 0 });
  const pattern = opening.data;
  const shelved = pattern && isShelved(pattern) ? pattern : undefined;
  const [unreadable, setUnreadable] = useState(false);
  const { width } = useWindowDimensions();
  const inHeader = useIsShortScreen() && width >= WIDE_HEADER;
  const actions = shelved && !unreadable && <PatternActions pattern={shelved} />;

  const onError = useCallback((error: unknown) => {
    reportError(error);
    setUnreadable(true);
  }, []);

  const downloading = useMutation({
    mutationFn: () => downloadPdfAgain(patternId),
    onError: showFailure,
    // Even when no fresh copy came, the one on the device is tried again.
    onSettled: () => setUnreadable(false),
  });

  if (pattern?.status === 'failed') return <FailedPattern pattern={pattern} />;
  return (
    <Screen
      title={pattern?.name ?? viewer.title}
      subtitle={pattern && viewer.printHint(papers[pattern.paper])}
      actions={inHeader && actions}
      footer={!inHeader && actions}
    >
      <Loaded
        from={{ ...opening, data: downloading.isPending ? undefined : shelved }}
        waiting={viewer.fetching}
        edgeToEdge
      >
        {({ localPath }) =>
          unreadable ? (
            <EmptyState {...withRetry(() => downloading.mutate())} {...viewer.unreadable} />
          ) : (
            <PatternPages path={localPath} onError={onError} />
          )
        }
      </Loaded>
    </Screen>
  );
}
