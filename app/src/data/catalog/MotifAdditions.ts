import { motifSchema, summaryOf, type Motif } from '@pressleaf/core';
import { motifChangesSchema, type MotifChanges, type PublishedMotif } from '@pressleaf/core/api';
import { services } from '../../domain/services';
import { api } from '../api/client';
import { readJson, writeJson } from '../storedJson';
import { catchUp } from './catchUp';
import { isBundled, thumbnailDownload } from './pictures';
import { StoredList, type Cursor } from './StoredList';
import { addedMotifSchema, type AddedMotif, type Bundle } from './types';

const geometryKey = (motifId: string): string => `catalog/geometry/${motifId}`;

const thumbnailOf = ({ id, thumbnail = `catalog/motifs/${id}.webp` }: AddedMotif): string | null => thumbnail;

/** Motifs from the server. Their geometry stays in storage until a design or the picker needs it. */
export class MotifAdditions {
  readonly list = new StoredList('catalog/motifs', addedMotifSchema);
  /** Each stands in place of any bundled motif with its id, since quilts may have been made with it. */
  loaded: ReadonlyMap<string, Motif> = new Map();

  constructor(private readonly bundle: Bundle) {}

  /** Reads the device only. */
  async read(): Promise<void> {
    await this.list.read();
    const namesakes = [...this.list.items.values()].filter(({ id, pack }) => pack && this.bundle.motifGeometry.has(id));
    await Promise.all(namesakes.map(({ id }) => this.loadStored(id)));
  }

  /** The name of a motif's stored thumbnail. Null if it has none, or if the bundled one is right. */
  thumbnailName(id: string): string | null {
    const added = this.list.items.get(id);
    const isBundledSince = !added?.thumbnail && this.bundle.motifGeometry.has(id) && !this.loaded.has(id);
    return added && !isBundledSince ? thumbnailOf(added) : null;
  }

  /** Stores all that the server has added or changed, and gives its last reply. */
  update(): Promise<MotifChanges> {
    return catchUp(this.list.cursor.since, {
      ask: since => api.get('/motifs', motifChangesSchema, { since }),
      itemsOf: reply => reply.motifs,
      pictureOf: motif => thumbnailDownload(this.bundle, motif),
      store: (motifs, { since }, isWhole) => this.store(motifs, isWhole ? { since } : {}),
    });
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

  private async store(motifs: readonly PublishedMotif[], cursor: Cursor): Promise<void> {
    const before = this.list.items;
    const listed = motifs.map(motif => {
      const thumbnail = thumbnailDownload(this.bundle, motif)?.name ?? null;
      return addedMotifSchema.parse({ ...summaryOf(motif), pack: motif.pack, thumbnail });
    });
    const geometry = motifs
      .filter(motif => motif.pack ?? !isBundled(this.bundle, motif))
      .map(motif => [geometryKey(motif.id), JSON.stringify(motif)] as const);
    await this.list.put(listed, cursor, Object.fromEntries(geometry));
    for (const motif of motifs) {
      if (this.loaded.has(motif.id) || this.bundle.motifGeometry.has(motif.id)) this.hold(motif);
    }
    for (const motif of listed) {
      const oldThumbnail = thumbnailOf(before.get(motif.id) ?? motif);
      if (oldThumbnail && oldThumbnail !== motif.thumbnail) await services().files.remove(oldThumbnail);
    }
  }

  /** A copy with the same pieces replaces nothing, because parsed geometry is cached on the object. */
  private hold(motif: Motif): void {
    const held = this.loaded.get(motif.id);
    const isKnown = held ? JSON.stringify(held.pieces) === JSON.stringify(motif.pieces) : isBundled(this.bundle, motif);
    if (!isKnown) this.loaded = new Map(this.loaded).set(motif.id, motif);
  }
}
