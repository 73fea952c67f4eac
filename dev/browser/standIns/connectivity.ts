import type { Connectivity } from '@pressleaf/app/src/domain/services';

const EVENTS = ['online', 'offline'];

/** NetInfo listens only to `navigator.connection`, which reports no change in Chromium's headless shell. */
export const connectivity: Connectivity = {
  subscribe(listener) {
    const report = (): void => listener(navigator.onLine);
    queueMicrotask(report);
    EVENTS.forEach(name => addEventListener(name, report));
    return () => EVENTS.forEach(name => removeEventListener(name, report));
  },
};
