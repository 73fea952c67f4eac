import { Injectable } from '@nestjs/common';
import { type Catalog, type Design, type Fabric, mergeFabrics } from '@pressleaf/core';
import { bundledCatalog } from '@pressleaf/library';
import { In, LessThanOrEqual } from 'typeorm';
import type { Tx } from '../../../shared/database/database';
import { Clock } from '../../../shared/time';
import { FabricRow, MotifRow } from '../domain/catalog.entities';

export interface CurrentCatalog extends Catalog {
  readonly fabrics: readonly Fabric[];
}

/** The bundled catalog with everything that has been published over it. */
@Injectable()
export class Artwork {
  constructor(private readonly clock: Clock) {}

  async fabrics(tx: Tx): Promise<Map<string, Fabric>> {
    const published = (await tx.find(FabricRow)).map(row => row.fabric);
    return mergeFabrics(bundledCatalog().fabrics, published);
  }

  /** Every fabric, and of the published motifs, those that the design names. */
  async catalogFor(tx: Tx, design: Design): Promise<CurrentCatalog> {
    const ids = [...new Set(design.placements.map(placement => placement.motifId))];
    const rows = await tx.findBy(MotifRow, { id: In(ids), changedAt: LessThanOrEqual(this.clock.now()) });
    const motifs = new Map(rows.map(row => [row.id, row.motif]));
    const fabrics = await this.fabrics(tx);
    return {
      motif: id => motifs.get(id) ?? bundledCatalog().motif(id),
      fabric: id => fabrics.get(id),
      fabrics: [...fabrics.values()],
    };
  }
}
