import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore, type ReactElement } from 'react';
import { syncEngine } from '../../../data/sync';
import type { StackRoutes, TabRoutes } from '../../../infrastructure/navigation/routes';
import ConflictSheet from './ConflictSheet';
import { useSyncStatus } from './useSync';

/** The list of designs, and the screens that cannot go on without the choice. Elsewhere it could catch a stray tap. */
const ASKING_SCREENS: readonly (keyof (StackRoutes & TabRoutes))[] = ['MyDesigns', 'GeneratePattern', 'Feedback'];

function useScreenName(): string | undefined {
  const container = use(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? ((): void => undefined),
    [container],
  );
  return useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name);
}

/** Opens the choice by itself when sync finds a conflict, or as soon as the quilter comes to a screen where it may. */
export default function ConflictQuestion(): ReactElement | null {
  const askingId = useSyncStatus(status => status.askingId);
  const screen = useScreenName();
  if (!askingId || !ASKING_SCREENS.some(name => name === screen)) return null;
  return <ConflictSheet designId={askingId} onClose={() => syncEngine().askAbout(null)} />;
}
