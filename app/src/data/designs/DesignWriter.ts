import { EMPTY_HISTORY, type Design, type History } from '@pressleaf/core';
import type { KeyValueStorage } from '../../domain/services';
import { WriteBehind, type SaveState } from '../WriteBehind';
import { historyWrite, readHistory, type StoredHistory } from './historyRecords';
import { contentEntries, designPrefix, readContent, summaryEntries } from './records';
import type { DesignSummary } from './summary';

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

/** Stores each design in one transaction. */
export class DesignWriter extends WriteBehind<Unsaved> {
  /** What storage holds of the design last loaded for editing. */
  private stored: { id: string; text: string; steps: StoredHistory | undefined } | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    onState: (state: SaveState) => void,
  ) {
    super(onState);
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

  protected async write(id: string, change: Unsaved): Promise<void> {
    const entries = change.summary ? summaryEntries(change.summary) : {};
    const known = this.stored?.id === id ? this.stored : undefined;
    if (change.content) {
      const { design, history } = change.content;
      const text = JSON.stringify(design);
      const steps = historyWrite(id, history, known?.steps);
      Object.assign(entries, contentEntries(id, text, known?.text), steps.entries);
      await this.storage.setMany(entries);
      if (known || history.steps.length > 0) this.stored = { id, text, steps: steps.stored };
      await this.remove(known?.steps ? steps.staleKeys : await this.keysBeside(id, entries));
    } else {
      if (change.summary) await this.storage.setMany(entries);
      if (change.content === null) {
        if (known) this.stored = undefined;
        await this.remove(await this.keysBeside(id, entries));
      }
    }
  }

  private async keysBeside(id: string, kept: Record<string, string>): Promise<string[]> {
    return (await this.storage.keys()).filter(key => key.startsWith(designPrefix(id)) && !(key in kept));
  }

  private async remove(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.removeMany(keys);
  }
}
