import { EMPTY_HISTORY, type Design, type History } from '@pressleaf/core';
import { Mutex } from 'async-mutex';
import { reportError, type KeyValueStorage } from '../../domain/services';
import { historyWrite, readHistory, type StoredHistory } from './historyRecords';
import { contentEntries, designPrefix, readContent, summaryEntries } from './records';
import type { DesignSummary } from './summary';

const SAVE_DELAY_MS = 400;
const RETRY_DELAY_MS = 2000;

export type SaveState = 'saved' | 'saving' | 'failed';

export interface Content {
  readonly design: Design;
  readonly history: History;
}

export interface LoadedContent extends Content {
  readonly recovered: boolean;
}

/** What is still to be stored of one design. A null erases that part, and an absent content is left alone. */
interface Unsaved {
  readonly summary: DesignSummary | null;
  readonly content?: Content | null;
}

/** Takes changes at once and stores them shortly after, one transaction a design, retrying until they are in. */
export class DesignWriter {
  private readonly unsaved = new Map<string, Unsaved>();
  private readonly turn = new Mutex();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failing = false;
  /** What storage holds of the design last loaded for editing. */
  private stored: { id: string; text: string; steps: StoredHistory | undefined } | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onState: (state: SaveState) => void,
  ) {}

  queue(id: string, change: Unsaved): void {
    this.unsaved.set(id, { ...this.unsaved.get(id), ...change });
    this.report();
  }

  /** Resolves to whether all that was queued is now stored. */
  flush(): Promise<boolean> {
    return this.turn.runExclusive(async () => {
      clearTimeout(this.timer);
      this.timer = undefined;
      const results = await Promise.allSettled([...this.unsaved].map(([id, change]) => this.write(id, change)));
      const failure = results.find(result => result.status === 'rejected');
      if (failure && !this.failing) reportError(failure.reason);
      this.failing = failure !== undefined;
      this.report();
      return !this.failing;
    });
  }

  /** The latest content, stored or not. Null when neither copy can be read. */
  load(id: string, withHistory: boolean): Promise<LoadedContent | null> {
    return this.turn.runExclusive(async () => {
      const found = this.unsaved.get(id)?.content === undefined ? await readContent(this.storage, id) : null;
      const steps = found && withHistory && !found.recovered ? await readHistory(this.storage, id) : undefined;
      if (found && withHistory) this.stored = { id, text: found.text, steps };
      // Looked up again, since a change may have been queued during the read.
      const waiting = this.unsaved.get(id)?.content;
      if (waiting !== undefined) return waiting && { ...waiting, recovered: false };
      return found && { design: found.design, history: steps?.history ?? EMPTY_HISTORY, recovered: found.recovered };
    });
  }

  private report(): void {
    if (this.unsaved.size === 0) return this.onState('saved');
    // Later edits do not put the timer back, so steady editing cannot hold off a save.
    this.timer ??= setTimeout(() => void this.flush(), this.failing ? RETRY_DELAY_MS : SAVE_DELAY_MS);
    this.onState(this.failing ? 'failed' : 'saving');
  }

  private async write(id: string, change: Unsaved): Promise<void> {
    const entries = change.summary ? summaryEntries(change.summary) : {};
    const known = this.stored?.id === id ? this.stored : undefined;
    if (change.content) {
      const { design, history } = change.content;
      const text = JSON.stringify(design);
      const steps = historyWrite(id, history, known?.steps);
      Object.assign(entries, contentEntries(id, text, known?.text), steps.entries);
      await this.storage.setMany(entries);
      if (known || history.steps.length > 0) this.stored = { id, text, steps: steps.stored };
      await this.remove(known ? steps.staleKeys : await this.keysBeside(id, entries));
    } else {
      if (change.summary) await this.storage.setMany(entries);
      if (change.content === null) {
        if (known) this.stored = undefined;
        await this.remove(await this.keysBeside(id, entries));
      }
    }
    if (this.unsaved.get(id) === change) this.unsaved.delete(id);
  }

  private async keysBeside(id: string, kept: Record<string, string>): Promise<string[]> {
    return (await this.storage.keys()).filter(key => key.startsWith(designPrefix(id)) && !(key in kept));
  }

  private async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.removeMany(keys);
  }
}
