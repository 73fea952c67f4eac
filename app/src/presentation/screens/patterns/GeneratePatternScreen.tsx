import { useState, type ReactElement } from 'react';
import { designStore } from '../../../data/designs';
import { uploadNow } from '../../../data/sync';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Card from '../../components/common/Card';
import SwitchRow from '../../components/common/SwitchRow';
import DesignSummary from '../../components/patterns/DesignSummary';
import PatternCheckout from '../../components/patterns/PatternCheckout';
import { useDesignSummary } from '../../hooks/useDesigns';
import { useSource } from '../../hooks/useSource';
import { patternStrings } from '../../strings/patterns';

export default function GeneratePatternScreen({ route }: ScreenProps<'GeneratePattern'>): ReactElement {
  const { designId } = route.params;
  const [submitToStore, setSubmitToStore] = useState(false);
  const summary = useDesignSummary(designId);
  const design = useSource(
    { queryKey: ['design', designId, summary?.revision], queryFn: () => designStore().read(designId) },
    { gcTime: 0 },
  );
  return (
    <PatternCheckout
      {...patternStrings.generate}
      subtitle={summary?.name}
      quilt={design}
      quoteFor={summary?.syncState === 'synced' ? { designId, designVersion: summary.version } : {}}
      // Edits go up first, so that the pattern is of what is on screen.
      prepare={async () => ({ designId, designVersion: await uploadNow(designId), submitToStore })}
      renderSummary={loaded => <DesignSummary design={loaded} />}
      renderOptions={locked => (
        <Card>
          <SwitchRow {...patternStrings.submit} value={submitToStore} onChange={setSubmitToStore} disabled={locked} />
        </Card>
      )}
    />
  );
}
