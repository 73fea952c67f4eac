import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary, useErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { designStore } from '../../../data/designs';
import { reportError } from '../../../domain/services';
import { commonStrings } from '../../strings/common';
import Screen from '../common/layout/Screen';
import EmptyState from '../common/status/EmptyState';

function Recovery({ resetErrorBoundary }: FallbackProps): ReactElement {
  const [work, setWork] = useState<'saving' | 'saved' | 'notSaved'>('saving');
  useEffect(() => {
    designStore()
      .flush()
      .then(stored => setWork(stored ? 'saved' : 'notSaved'), reportError);
  }, []);
  const { crash } = commonStrings;
  return (
    <Screen>
      <EmptyState
        title={crash.title}
        message={crash[work]}
        action={{ label: crash.action, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}

/** An error in a touch handler or a timer reaches no boundary by itself, and a phone would close the app unsaved. */
function UncaughtErrors(): null {
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    if (Platform.OS === 'web') return undefined;
    const usual = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => (isFatal ? showBoundary(error) : usual(error, isFatal)));
    return () => ErrorUtils.setGlobalHandler(usual);
  }, [showBoundary]);
  return null;
}

interface Props {
  /** Told whether the app is starting over after a crash. */
  readonly children: (recovered: boolean) => ReactNode;
}

export default function CrashBoundary({ children }: Props): ReactElement {
  const [recovered, setRecovered] = useState(false);
  return (
    <ErrorBoundary FallbackComponent={Recovery} onError={reportError} onReset={() => setRecovered(true)}>
      <UncaughtErrors />
      {children(recovered)}
    </ErrorBoundary>
  );
}
