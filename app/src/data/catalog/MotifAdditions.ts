import { motifSchema, summaryOf, type Motif } from '@pressleaf/core';
import { motifChangesSchema, type MotifChanges, type PublishedMotif } from '@pressleaf/core/api';
import { api } from '../api/client';
import { readJson, writeJson } from '../storedJson';
import { thumbnailDownload, withPictures } from './pictures';
import { StoredList } from './StoredList';
import { addedMotifSchema, type AddedMotif, type Bundle } from './types';

const geometryKey = (motifId: string): string => `catalog/geometry/${motifId}`;

const addedMotifOf = (motif: PublishedMotif): AddedMotif =>
  addedMotifSchema.parse({ ...summaryOf(motif), pack: motif.pack });

/** Motifs from the server. Their geometry stays in storage until a design or the picker needs it. */
export class MotifAdditions {
  readonly list = new StoredList('catalog/motifs', addedMotifSchema);
  readonly loaded = new Map<string, Motif>();

  constructor(private readonly bundle: Bundle) {}

  /** Stores all that the server has added or retired, and gives its last reply. */
  async update(): Promise<MotifChanges> {
    let { since } = this.list.cursor;
    let isWhole = true;
    for (;;) {
      const reply = await api.get('/motifs', motifChangesSchema, { since });
      const ready = await withPictures(reply.motifs, motif => thumbnailDownload(this.bundle, motif));
      const geometry = ready
        .filter(motif => !this.bundle.motifGeometry.has(motif.id))
        .map(motif => [geometryKey(motif.id), JSON.stringify(motif)] as const);
      since = reply.since;
      // After a missing picture the stored cursor stays behind, so that the next check asks for it again.
      isWhole &&= ready.length === reply.motifs.length;
      await this.list.put(ready.map(addedMotifOf), isWhole ? { since } : {}, Object.fromEntries(geometry));
      if (!reply.hasMore) return reply;
    }
  }

  async loadStored(id: string): Promise<void> {
    const motif = await readJson(geometryKey(id), motifSchema);
    if (motif) this.hold(motif);
  }

  async fetch(id: string): Promise<void> {
    const motif = await api.get(`/motifs/${id}`, motifSchema);
    this.hold(motif);
    await writeJson(geometryKey(id), motif);
  }

  /** The first copy stays, because parsed geometry is cached on the object. */
  private hold(motif: Motif): void {
    if (!this.loaded.has(motif.id)) this.loaded.set(motif.id, motif);
  }
}
