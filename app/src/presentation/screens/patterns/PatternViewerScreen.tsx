import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { downloadPdfAgain, isShelved, shelvedPattern } from '../../../data/patterns/shelf';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Screen from '../../components/common/layout/Screen';
import FailedPattern from '../../components/patterns/FailedPattern';
import PatternActions from '../../components/patterns/PatternActions';
import StoredPdf, { usePdfRepair } from '../../components/patterns/StoredPdf';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useSource } from '../../hooks/useSource';
import { patternStrings } from '../../strings/patterns';

/** Holds a title and all five actions. Half of a split screen is short, but not this wide. */
const WIDE_HEADER = 540;

export default function PatternViewerScreen({ route }: ScreenProps<'PatternViewer'>): ReactElement {
  const { patternId } = route.params;
  const { viewer, papers } = patternStrings;
  const opening = useSource(shelvedPattern(patternId), { gcTime: 0 });
  const pattern = opening.data;
  const shelved = pattern && isShelved(pattern) ? pattern : undefined;
  const repair = usePdfRepair(() => downloadPdfAgain(patternId));
  const { width } = useWindowDimensions();
  const inHeader = useIsShortScreen() && width >= WIDE_HEADER;
  const actions = shelved && !repair.unreadable && <PatternActions pattern={shelved} />;

  if (pattern?.status === 'failed') return <FailedPattern pattern={pattern} />;
  return (
    <Screen
      title={pattern?.name ?? viewer.title}
      subtitle={pattern && viewer.printHint(papers[pattern.paper])}
      actions={inHeader && actions}
      footer={!inHeader && actions}
    >
      <StoredPdf path={{ ...opening, data: shelved?.localPath }} waiting={viewer.fetching} repair={repair} />
    </Screen>
  );
}
