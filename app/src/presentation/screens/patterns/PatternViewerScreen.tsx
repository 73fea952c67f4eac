import { useState, type ReactElement } from 'react';
import { downloadPdfAgain, isShelved, shelvedPattern } from '../../../data/patterns/shelf';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Screen from '../../components/common/layout/Screen';
import FailedPattern from '../../components/patterns/FailedPattern';
import MoreFilesSheet from '../../components/patterns/MoreFilesSheet';
import PatternActions from '../../components/patterns/PatternActions';
import StoredPdf, { usePdfRepair } from '../../components/patterns/StoredPdf';
import { useIsSideways } from '../../hooks/useIsSideways';
import { useSource } from '../../hooks/useSource';
import { patternStrings } from '../../strings/patterns';

export default function PatternViewerScreen({ route }: ScreenProps<'PatternViewer'>): ReactElement {
  const { patternId } = route.params;
  const { viewer, papers } = patternStrings;
  const opening = useSource(shelvedPattern(patternId), { gcTime: 0 });
  const pattern = opening.data;
  const shelved = pattern && isShelved(pattern) ? pattern : undefined;
  const repair = usePdfRepair(() => downloadPdfAgain(patternId));
  // Held here, since turning the phone moves the actions and mounts them afresh.
  const [showsMore, setShowsMore] = useState(false);
  const inHeader = useIsSideways();
  const actions = shelved && !repair.unreadable && (
    <PatternActions pattern={shelved} onMore={() => setShowsMore(true)} />
  );

  if (pattern?.status === 'failed') return <FailedPattern pattern={pattern} />;
  return (
    <Screen
      title={pattern?.name ?? viewer.title}
      subtitle={pattern && viewer.printHint(papers[pattern.paper])}
      actions={inHeader && actions}
      footer={!inHeader && actions}
    >
      <StoredPdf path={{ ...opening, data: shelved?.localPath }} waiting={viewer.fetching} repair={repair} />
      {showsMore && shelved && <MoreFilesSheet pattern={shelved} onClose={() => setShowsMore(false)} />}
    </Screen>
  );
}
