import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Fabric, Motif } from '@pressleaf/core';
import type { PublishedMotif } from '@pressleaf/core/api';
import { aMotif } from './artwork';

type Changes<Item> = Map<string, { item: Item; changedAt: number }>;

const iso = (time: number) => new Date(time).toISOString();
const ITEMS_PER_REPLY = 20;

/** The catalog routes on a local port, with a clock and faults to order. The browser tests use the real server. */
export class Publisher {
  now = Date.parse('2027-01-15T09:00:00Z');
  requests: string[] = [];
  /** Requests for which the connection drops. */
  drops: (path: string) => boolean = () => false;
  private readonly motifs: Changes<PublishedMotif> = new Map();
  private readonly fabrics: Changes<Fabric> = new Map();
  private readonly server = createServer((request, response) => {
    const url = new URL(request.url ?? '', this.url);
    this.requests.push(url.pathname);
    if (this.drops(url.pathname)) return response.destroy();
    const reply = this.replyTo(url);
    response.statusCode = reply ? 200 : 404;
    return response.end(JSON.stringify(reply ?? { code: 'not_found', message: 'No such artwork' }));
  });

  get url() {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this;
  }

  stop() {
    this.server.close();
    this.server.closeAllConnections();
  }

  publishPack(id: string, motifIds: string[], releaseDate = iso(this.now).slice(0, 10)) {
    const addedAt = iso(this.now).slice(0, 10);
    for (const motifId of motifIds) this.publishMotif(aMotif(motifId, { addedAt }), { id, title: id, releaseDate });
  }

  publishMotif(motif: Motif & Partial<PublishedMotif>, pack: PublishedMotif['pack'] = null) {
    const item = { thumbnailUrl: `/motifs/${motif.id}/thumbnail`, ...motif, pack };
    this.motifs.set(motif.id, { item, changedAt: this.now++ });
  }

  publishFabric(item: Fabric) {
    this.fabrics.set(item.id, { item, changedAt: this.now++ });
  }

  private replyTo({ pathname, searchParams }: URL) {
    const [, kind = '', id, picture] = pathname.split('/');
    const changes: Changes<object> = kind === 'motifs' ? this.motifs : this.fabrics;
    if (id) return picture ? {} : changes.get(id)?.item;
    const from = Date.parse(searchParams.get('since') ?? iso(0));
    const due = [...changes.values()].filter(row => row.changedAt >= from).sort((a, b) => a.changedAt - b.changedAt);
    const fabricTimes = [...this.fabrics.values()].map(row => row.changedAt);
    return {
      [kind]: due.slice(0, ITEMS_PER_REPLY).map(row => row.item),
      since: iso(due[ITEMS_PER_REPLY]?.changedAt ?? this.now),
      hasMore: due.length > ITEMS_PER_REPLY,
      fabricsChangedAt: fabricTimes.length > 0 ? iso(Math.max(...fabricTimes)) : null,
    };
  }
}
