import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { designStore } from '../../../data/designs';
import { reportError } from '../../../domain/services';
import { commonStrings } from '../../strings/common';
import EmptyState from '../common/EmptyState';

function Recovery({ resetErrorBoundary }: FallbackProps): ReactElement {
  const [work, setWork] = useState<'saving' | 'saved' | 'notSaved'>('saving');
  useEffect(() => {
    designStore()
      .flush()
      .then(stored => setWork(stored ? 'saved' : 'notSaved'), reportError);
  }, []);
  const { crash } = commonStrings;
  return (
    <EmptyState
      title={crash.title}
      message={crash[work]}
      action={{ label: crash.action, onPress: resetErrorBoundary }}
    />
  );
}

interface Props {
  /** Told whether the app is starting over after a crash. */
  readonly children: (recovered: boolean) => ReactNode;
}

export default function CrashBoundary({ children }: Props): ReactElement {
  const [recovered, setRecovered] = useState(false);
  return (
    <ErrorBoundary FallbackComponent={Recovery} onError={reportError} onReset={() => setRecovered(true)}>
      {children(recovered)}
    </ErrorBoundary>
  );
}
