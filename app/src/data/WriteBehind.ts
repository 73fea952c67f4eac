import { Mutex } from 'async-mutex';
import { reportError } from '../domain/services';

const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 2000;

export type SaveState = 'saved' | 'saving' | 'failed';

/** Takes changes at once and stores them shortly after, retrying until they are in. Changes with one id are merged. */
export abstract class WriteBehind<Change extends object> {
  protected readonly unsaved = new Map<string, Change>();
  protected readonly turn = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failing = false;

  constructor(private readonly onState: (state: SaveState) => void) {}

  queue(id: string, change: Change): void {
    this.unsaved.set(id, { ...this.unsaved.get(id), ...change });
    this.report();
  }

  /** Resolves to whether all that was queued is now stored. */
  flush(): Promise<boolean> {
    return this.turn.runExclusive(async () => {
      clearTimeout(this.timer);
      this.timer = undefined;
      const writes = [...this.unsaved].map(async ([id, change]) => {
        await this.write(id, change);
        if (this.unsaved.get(id) === change) this.unsaved.delete(id);
      });
      const failure = (await Promise.allSettled(writes)).find(result => result.status === 'rejected');
      if (failure && !this.failing) reportError(failure.reason);
      this.failing = failure !== undefined;
      this.report();
      return !this.failing;
    });
  }

  protected abstract write(id: string, change: Change): Promise<void>;

  private report(): void {
    if (this.unsaved.size === 0) return this.onState('saved');
    // Later edits do not put the timer back, so steady editing cannot hold off a save.
    this.timer ??= setTimeout(() => void this.flush(), this.failing ? RETRY_DELAY_MS : SAVE_DELAY_MS);
    this.onState(this.failing ? 'failed' : 'saving');
  }
}
