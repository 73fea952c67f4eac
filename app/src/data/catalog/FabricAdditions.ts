import { fabricSchema, type Fabric } from '@pressleaf/core';
import { fabricChangesSchema } from '@pressleaf/core/api';
import { services } from '../../domain/services';
import { api } from '../api/client';
import { catchUp } from './catchUp';
import { fetchPicture, tileDownload } from './pictures';
import { StoredList, type Cursor } from './StoredList';
import type { Bundle } from './types';

/** New fabrics from the server, and its changes to bundled ones. */
export class FabricAdditions {
  readonly list = new StoredList('catalog/fabrics', fabricSchema);

  constructor(private readonly bundle: Bundle) {}

  /** Asks only if the server's latest change, `changedAt`, is not the one already stored. */
  async update(changedAt: string | null): Promise<void> {
    if (changedAt === (this.list.cursor.changedAt ?? null)) return;
    await catchUp(this.list.cursor.since, {
      ask: since => api.get('/fabrics', fabricChangesSchema, { since }),
      itemsOf: reply => reply.fabrics,
      pictureOf: fabric => tileDownload(this.bundle, fabric),
      store: (fabrics, { since, hasMore }, isWhole) => {
        const reached = hasMore ? { since } : { since, changedAt };
        return this.store(fabrics, isWhole ? reached : {});
      },
    });
  }

  async fetch(id: string): Promise<void> {
    const fabric = await api.get(`/fabrics/${id}`, fabricSchema);
    const hasTile = await fetchPicture(tileDownload(this.bundle, fabric));
    // An update may have brought a newer price meanwhile.
    if (hasTile && !this.list.items.has(id)) await this.list.put([fabric]);
  }

  private async store(fabrics: readonly Fabric[], cursor: Cursor): Promise<void> {
    const before = this.list.items;
    await this.list.put(fabrics, cursor);
    for (const fabric of fabrics) {
      const oldTile = tileDownload(this.bundle, before.get(fabric.id) ?? fabric)?.name;
      if (oldTile && oldTile !== tileDownload(this.bundle, fabric)?.name) await services().files.remove(oldTile);
    }
  }
}
