import { useEffect } from 'react';
import { create } from 'zustand';
import { reportError } from '../../domain/services';
import { backgroundTasks, hydrations } from './tasks';

type Phase = 'waiting' | 'starting' | 'failed' | 'ready';

// Kept outside React, because Android can mount the app again while its JavaScript lives on.
const usePhase = create<Phase>(() => 'waiting');

async function start(): Promise<void> {
  usePhase.setState('starting');
  try {
    await Promise.all(hydrations.map(hydrate => hydrate()));
    for (const startTask of backgroundTasks) startTask();
    usePhase.setState('ready');
  } catch (error) {
    reportError(error);
    usePhase.setState('failed');
  }
}

export function useStartup(): { readonly phase: Phase; readonly retry: () => void } {
  useEffect(() => {
    if (usePhase.getState() === 'waiting') void start();
  }, []);
  return { phase: usePhase(), retry: start };
}
