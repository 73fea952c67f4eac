import { copyName, EMPTY_HISTORY, type Design, type History } from '@pressleaf/core';
import { reportError, type FileService, type KeyValueStorage } from '../../domain/services';
import { newId } from '../newId';
import { SyncedStore, type SyncedState } from '../sync/SyncedStore';
import { deletedNow, NO_BASE, type SyncSummary } from '../sync/syncSummary';
import { DesignWriter, type Content, type LoadedContent } from './DesignWriter';
import { picturesFolder, readSummaries } from './records';
import { editedSummary, type DesignSummary } from './summary';
import { UnreadableDesignError } from './UnreadableDesignError';

export type DesignsState = SyncedState<DesignSummary>;

/** Told at once when a design's content is replaced, or with null when it is removed. */
type ContentListener = (id: string, content: Content | null) => void;

/** The designs on this device, with their undo histories and thumbnails. A removed one goes to Recently deleted. */
export class DesignStore extends SyncedStore<Design, DesignSummary> {
  private readonly writer: DesignWriter;
  private readonly listeners = new Set<ContentListener>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly files: Pick<FileService, 'writeBase64' | 'remove'>,
  ) {
    super();
    this.writer = new DesignWriter(storage, saveState => this.showSaveState(saveState));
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

  /** This device's undo history does not apply to the server's copy. */
  replace(design: Design, synced: Partial<SyncSummary>): void {
    const summary = { ...editedSummary(design, this.summary(design.id), null), ...synced };
    this.put(design.id, summary, { design, history: EMPTY_HISTORY });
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

  async duplicate(id: string): Promise<void> {
    const { copy: design, ownerId } = await this.copyOf(id);
    this.put(design.id, editedSummary(design, undefined, ownerId), { design, history: EMPTY_HISTORY });
    void this.flush();
  }

  /** Takes a design out of Recently deleted, with its undo history. */
  restore(id: string): void {
    if (this.summary(id)?.recentlyDeleted)
      this.changeHere(id, { deleted: false, recentlyDeleted: null, restored: true });
  }

  /** Puts a copy that is about to be replaced in Recently deleted, as a design of its own. */
  override keepDiscarded(copy: Design, ownerId: string): void {
    const design = { ...copy, id: newId(), name: copyName(copy.name) };
    // It is new to the server, so there is no deletion to send.
    const summary = {
      ...editedSummary(design, undefined, ownerId),
      ...deletedNow('notChosen'),
      syncState: 'synced',
    } as const;
    this.put(design.id, summary, { design, history: EMPTY_HISTORY });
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

  protected readSummaries(): Promise<DesignSummary[]> {
    return readSummaries(this.storage);
  }

  protected erase(id: string, summary: DesignSummary | null): void {
    this.put(id, summary && { ...summary, thumbnailPath: null }, null);
    this.files.remove(picturesFolder(id)).catch(reportError);
    void this.flush();
  }

  protected put(id: string, summary: DesignSummary | null, content?: Content | null): void {
    this.writer.queue(id, content === undefined ? { summary } : { summary, content });
    this.show(id, summary);
    if (content !== undefined) for (const listener of this.listeners) listener(id, content);
  }
}
