import { copyName, EMPTY_HISTORY, unusedCopyName, type Design, type History } from '@pressleaf/core';
import { createStore } from 'zustand/vanilla';
import { reportError, type FileService, type KeyValueStorage } from '../../domain/services';
import { newId } from '../newId';
import { DesignWriter, type Content, type LoadedContent, type SaveState } from './DesignWriter';
import { picturesFolder, readSummaries } from './records';
import { deletedNow, editedSummary, NO_BASE, type Base, type DesignSummary } from './summary';
import { UnreadableDesignError } from './UnreadableDesignError';

export interface DesignsState {
  /** Every account's, deleted ones included. */
  readonly summaries: Readonly<Record<string, DesignSummary>>;
  readonly accountId: string | null;
  readonly saveState: SaveState;
}

/** Told at once when a design's content is replaced, or with null when it is removed. */
type ContentListener = (id: string, content: Content | null) => void;

export const isVisible = (summary: DesignSummary, accountId: string | null): boolean =>
  !summary.deleted && summary.ownerId === accountId;

/** The designs on this device. A change shows in `state` at once and is stored behind. */
export class DesignStore {
  readonly state = createStore<DesignsState>(() => ({ summaries: {}, accountId: null, saveState: 'saved' }));
  private readonly writer: DesignWriter;
  private readonly listeners = new Set<ContentListener>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: Pick<FileService, 'writeBase64' | 'remove'>,
  ) {
    this.writer = new DesignWriter(storage, saveState => {
      if (saveState !== this.state.getState().saveState) this.state.setState({ saveState });
    });
  }

  async hydrate(): Promise<void> {
    const stored = Object.fromEntries((await readSummaries(this.storage)).map(summary => [summary.id, summary]));
    this.state.setState(({ summaries }) => ({ summaries: { ...stored, ...summaries } }));
    this.setAccount(this.state.getState().accountId);
  }

  summary(id: string): DesignSummary | undefined {
    return this.state.getState().summaries[id];
  }

  ownedBy(ownerId: string | null): DesignSummary[] {
    return Object.values(this.state.getState().summaries).filter(summary => summary.ownerId === ownerId);
  }

  /** The accounts that have designs here. */
  ownerIds(): string[] {
    return [...new Set(Object.values(this.state.getState().summaries).flatMap(({ ownerId }) => ownerId ?? []))];
  }

  /** A guest's designs join the account that signs in. */
  setAccount(accountId: string | null): void {
    this.state.setState({ accountId });
    if (!accountId) return;
    for (const { id } of this.ownedBy(null)) this.amend(id, { ownerId: accountId, syncState: 'pending' });
  }

  async forgetAccount(accountId: string): Promise<void> {
    for (const { id } of this.ownedBy(accountId)) this.purge(id);
    await this.flush();
  }

  create(design: Design): void {
    this.save(design, EMPTY_HISTORY);
    void this.flush();
  }

  /** Takes a change made on this device. */
  save(design: Design, history: History): void {
    const summary = editedSummary(design, this.summary(design.id), this.state.getState().accountId);
    this.put(design.id, summary, { design, history });
  }

  /** Takes the server's copy in place of this device's, whose undo history no longer applies. */
  replace(design: Design, server: Base & Pick<DesignSummary, 'ownerId' | 'updatedAt'>): void {
    const summary = editedSummary(design, this.summary(design.id), server.ownerId);
    const synced = { ...summary, ...server, restored: false, syncState: 'synced' } as const;
    this.put(design.id, synced, { design, history: EMPTY_HISTORY });
  }

  amend(id: string, fields: Partial<Omit<DesignSummary, 'id'>>): void {
    const summary = this.summary(id);
    if (summary) this.put(id, { ...summary, ...fields });
  }

  /** The content with its undo history, for the editor. */
  open(id: string): Promise<LoadedContent> {
    return this.load(id, true);
  }

  async read(id: string): Promise<Design> {
    return (await this.load(id, false)).design;
  }

  async rename(id: string, name: string): Promise<void> {
    const { design, history } = await this.open(id);
    if (name !== design.name) this.save({ ...design, name }, history);
  }

  /** The copy has the original's owner, even if the account changes while it is read. */
  async duplicate(id: string): Promise<void> {
    const original = await this.read(id);
    const ownerId = this.summary(id)?.ownerId ?? null;
    const listed = Object.values(this.state.getState().summaries).filter(each => isVisible(each, ownerId));
    const name = unusedCopyName(original.name, new Set(listed.map(each => each.name)));
    const design = { ...original, id: newId(), name };
    const summary = editedSummary(design, undefined, ownerId);
    this.put(design.id, summary, { design, history: EMPTY_HISTORY });
    void this.flush();
  }

  /** Moves a design to Recently deleted. */
  remove(id: string): void {
    this.changeHere(id, deletedNow('deletedHere'));
  }

  /** Takes a design out of Recently deleted, with its undo history. */
  restore(id: string): void {
    if (this.summary(id)?.recentlyDeleted)
      this.changeHere(id, { deleted: false, recentlyDeleted: null, restored: true });
  }

  /** Puts a copy that is about to be replaced in Recently deleted, as a design of its own. */
  keepDiscarded(copy: Design, ownerId: string): void {
    const design = { ...copy, id: newId(), name: copyName(copy.name) };
    // It is new to the server, so there is no deletion to send.
    const summary = {
      ...editedSummary(design, undefined, ownerId),
      ...deletedNow('notChosen'),
      syncState: 'synced',
    } as const;
    this.put(design.id, summary, { design, history: EMPTY_HISTORY });
  }

  /** Erases a deleted design. Its summary stays while sync has still to send the deletion. */
  deleteForever(id: string): void {
    const summary = this.summary(id);
    if (!summary?.deleted) return;
    this.erase(id, summary.syncState === 'pending' ? { ...summary, recentlyDeleted: null, thumbnailPath: null } : null);
  }

  /** Removes every trace of a design from this device. */
  purge(id: string): void {
    this.erase(id, null);
  }

  /** Each revision gets a new file name, since images are cached by name. */
  async keepThumbnail(id: string, revision: number, pngBase64: string): Promise<void> {
    const thumbnailPath = `${picturesFolder(id)}/${newId()}.png`;
    await this.files.writeBase64(thumbnailPath, pngBase64);
    const summary = this.summary(id);
    if (!summary || (summary.deleted && !summary.recentlyDeleted)) return this.files.remove(picturesFolder(id));
    this.amend(id, { thumbnailPath, thumbnailRevision: revision });
    if (summary.thumbnailPath && (await this.flush())) await this.files.remove(summary.thumbnailPath);
  }

  /** Resolves to whether everything is now stored. */
  flush(): Promise<boolean> {
    return this.writer.flush();
  }

  onContent(listener: ContentListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private async load(id: string, forEditing: boolean): Promise<LoadedContent> {
    const loaded = await this.writer.load(id, forEditing);
    // With no base, sync fetches the design again. If the spare copy passed for the synced version, the next edit would
    // undo the last save on every device.
    if ((!loaded || loaded.recovered) && this.summary(id)?.syncState === 'synced') this.amend(id, NO_BASE);
    if (!loaded) throw new UnreadableDesignError('The design cannot be read');
    const summary = this.summary(id);
    if (loaded.recovered && forEditing && summary) {
      this.put(id, { ...editedSummary(loaded.design, summary, null), syncState: summary.syncState }, loaded);
    }
    return loaded;
  }

  /** A change that leaves the content alone, but that the server must hear of. */
  private changeHere(id: string, fields: Partial<DesignSummary>): void {
    const summary = this.summary(id);
    if (!summary) return;
    this.amend(id, { ...fields, revision: summary.revision + 1, syncState: summary.ownerId ? 'pending' : 'local' });
    void this.flush();
  }

  private erase(id: string, summary: DesignSummary | null): void {
    this.put(id, summary, null);
    this.files.remove(picturesFolder(id)).catch(reportError);
    void this.flush();
  }

  private put(id: string, summary: DesignSummary | null, content?: Content | null): void {
    this.writer.queue(id, content === undefined ? { summary } : { summary, content });
    this.state.setState(({ summaries: { [id]: _replaced, ...others } }) => ({
      summaries: summary ? { ...others, [id]: summary } : others,
    }));
    if (content !== undefined) for (const listener of this.listeners) listener(id, content);
  }
}
