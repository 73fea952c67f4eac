import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Motif } from '@pressleaf/core';
import { SHIPPED_SUFFIX, shippedEditions, shippedPack, type Pack } from '@pressleaf/library';
import { Database, type Tx } from '../../../shared/database/database';
import { MotifRow, PackRow } from '../domain/catalog.entities';
import { areAllAmong } from '../domain/pack-rules';
import { PacksService } from './packs.service';

/** Keeps the fabrics that the motif has on this server. If a motif of the staff's has its id, it takes another. */
async function motifToStore(tx: Tx, shipped: Motif): Promise<Motif> {
  const stored = (await tx.findOneBy(MotifRow, { id: shipped.id }))?.motif;
  if (!stored) return shipped;
  if (!areAllAmong([stored], [shipped])) return motifToStore(tx, { ...shipped, id: shipped.id + SHIPPED_SUFFIX });
  const pieces = shipped.pieces.map((piece, index) => ({
    ...piece,
    defaultFabricId: (stored.pieces[index] ?? piece).defaultFabricId,
  }));
  return { ...shipped, pieces };
}

/** Publishes the packs that ship with the server, beside any that staff have published under the same names. */
@Injectable()
export class ShippedPacks implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly packs: PacksService,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.database.write(async tx => {
      const published = new Set((await tx.find(PackRow)).map(pack => pack.shippedDigest));
      for (const [id, edition] of shippedEditions()) {
        // Each edition of a pack is published once, so that a restart never undoes what staff changed.
        if (!published.has(edition)) await this.publish(tx, shippedPack(id), edition);
      }
    });
  }

  /** This also brings back motifs that a staff pack of the same name deleted or took in, as release 1.0.0 let it. */
  private async publish(tx: Tx, pack: Pack, shippedDigest: string): Promise<void> {
    const id = (await this.packs.isShipped(tx, pack.id)) ? pack.id : pack.id + SHIPPED_SUFFIX;
    const { title, releaseDate } = (await tx.findOneBy(PackRow, { id })) ?? pack;
    const motifs: Motif[] = [];
    for (const motif of pack.motifs) motifs.push(await motifToStore(tx, motif));
    await this.packs.storePack(tx, { ...pack, id, title, releaseDate, motifs });
    await tx.update(PackRow, { id }, { shippedDigest });
  }
}
