import type { SubmissionChoice } from '@pressleaf/core/api';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../../../infrastructure/navigation/routes';
import Card from '../../components/common/cards/Card';
import DesignPreview from '../../components/patterns/DesignPreview';
import PatternCheckout from '../../components/patterns/PatternCheckout';
import SubmitSwitch from '../../components/patterns/SubmitSwitch';
import { useDesignContent } from '../../hooks/useDesignContent';
import { useDesignSummary } from '../../hooks/useDesigns';
import { patternStrings } from '../../strings/patterns';

export default function GeneratePatternScreen({ route }: ScreenProps<'GeneratePattern'>): ReactElement {
  const { designId } = route.params;
  const [submission, setSubmission] = useState<SubmissionChoice>({});
  const summary = useDesignSummary(designId);
  const design = useDesignContent(designId, summary?.revision);
  return (
    <PatternCheckout
      {...patternStrings.generate}
      subtitle={summary?.name}
      quilt={design}
      choice={{ designId }}
      wishes={submission}
      renderQuilt={loaded => <DesignPreview design={loaded} />}
      renderOptions={locked => (
        <Card>
          <SubmitSwitch design={design.data} value={submission} onChange={setSubmission} disabled={locked} />
        </Card>
      )}
    />
  );
}
