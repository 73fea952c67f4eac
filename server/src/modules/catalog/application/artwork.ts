import { Injectable } from '@nestjs/common';
import { mergeFabrics, type Fabric, type MissingArtwork } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { In, LessThanOrEqual } from 'typeorm';
import type { Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { FabricRow, MotifRow } from '../domain/catalog.entities';

/** The bundled catalog with everything that has been published over it. */
@Injectable()
export class Artwork {
  constructor(private readonly clock: Clock) {}

  /** All of them, or only those with these ids. */
  async fabrics(tx: Tx, ids?: readonly string[]): Promise<Map<string, Fabric>> {
    const published = (await tx.findBy(FabricRow, ids ? { id: In(ids) } : {})).map(row => row.fabric);
    return mergeFabrics(ids?.flatMap(id => bundledCatalog().fabric(id) ?? []) ?? bundledCatalog().fabrics, published);
  }

  /** Those of these motifs and fabrics that are unknown, or not released yet. */
  async unknownAmong(tx: Tx, { motifIds, fabricIds }: MissingArtwork): Promise<string[]> {
    const where = { id: In(motifIds), changedAt: LessThanOrEqual(this.clock.now()) };
    const published = new Set((await tx.find(MotifRow, { select: { id: true }, where })).map(row => row.id));
    const fabrics = await this.fabrics(tx, fabricIds);
    return [
      ...motifIds.filter(id => !published.has(id) && !bundledCatalog().motif(id)),
      ...fabricIds.filter(id => !fabrics.has(id)),
    ];
  }
}
