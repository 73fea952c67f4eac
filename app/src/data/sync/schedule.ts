import type { SyncedDocument, SyncedState, Syncable } from './SyncedStore';
import type { SyncEngine } from './SyncEngine';
import type { SyncSummary } from './syncSummary';

const PAUSE_MS = 2000;
const LONGEST_WAIT_MS = 30_000;
const FIRST_RETRY_MS = 10_000;
const CHECK_EVERY_MS = 60_000;

/** An edit, a deletion, or a damaged document that wants the server's copy. */
const hasNewWork = ({ summaries }: SyncedState<SyncSummary>, before: SyncedState<SyncSummary>): boolean =>
  summaries !== before.summaries &&
  Object.values(summaries).some(({ id, syncState, revision, version }) => {
    const old = before.summaries[id];
    if (syncState === 'synced') return version === 0 && old?.version !== 0;
    return syncState === 'pending' && revision !== old?.revision;
  });

/** Starts rounds: after a pause in editing, now and then during steady editing, and to hear from other devices. */
export function scheduleSync<Doc extends SyncedDocument>(store: Syncable<Doc>, engine: SyncEngine<Doc>): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let overdue: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const run = (): void => {
    clearTimeout(timer);
    clearTimeout(overdue);
    overdue = undefined;
    timer = setTimeout(run, CHECK_EVERY_MS);
    void engine.syncNow();
  };
  const runIn = (delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(run, delayMs);
  };

  store.state.subscribe((state, before) => {
    if (!hasNewWork(state, before)) return;
    overdue ??= setTimeout(run, LONGEST_WAIT_MS);
    runIn(PAUSE_MS);
  });
  engine.status.subscribe(({ failure }, before) => {
    if (failure === before.failure) return;
    failures = failure ? failures + 1 : 0;
    if (failure && !overdue) runIn(Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), CHECK_EVERY_MS));
  });
  runIn(CHECK_EVERY_MS);
}
