import { existsSync } from 'node:fs';
import { Injectable } from '@nestjs/common';
import { isPickable, type Fabric, type Motif } from '@pressleaf/core';
import type { CatalogQuery, FabricChanges } from '@pressleaf/core/api';
import { bundledCatalog } from '@pressleaf/library';
import { Database, type Tx } from '../../../shared/database/database';
import { found } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { FabricRow, MotifRow } from '../domain/catalog.entities';
import { Artwork } from './artwork';
import { CatalogFiles } from './catalog-files';
import { changesSince } from './changes';

export interface FabricUpdate {
  /** Undefined for a new fabric. */
  readonly before?: Fabric;
  readonly fabric: Fabric;
  readonly tile?: Uint8Array;
}

const changesLook = ({ before, fabric, tile }: FabricUpdate): boolean =>
  before !== undefined && (tile !== undefined || before.repeatIn !== fabric.repeatIn);

/** Lists each motif that comes in one of these fabrics as changed, so that devices fetch its new thumbnail. */
async function repaintMotifs(tx: Tx, fabricIds: readonly string[], now: number): Promise<void> {
  if (fabricIds.length === 0) return;
  const rows = new Map((await tx.find(MotifRow)).map(row => [row.id, row]));
  for (const { id } of bundledCatalog().motifs.filter(isPickable)) {
    const motif = bundledCatalog().motif(id);
    if (motif && !rows.has(id)) rows.set(id, { id, packId: null, changedAt: now, motif });
  }
  const showsOne = ({ pieces }: Motif): boolean => pieces.some(piece => fabricIds.includes(piece.defaultFabricId));
  for (const row of [...rows.values()].filter(({ motif }) => showsOne(motif))) {
    await tx.upsert(MotifRow, { ...row, changedAt: Math.max(now, row.changedAt), repaintedAt: now }, ['id']);
  }
}

@Injectable()
export class FabricsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly artwork: Artwork,
    private readonly files: CatalogFiles,
  ) {}

  changes(query: CatalogQuery): Promise<FabricChanges> {
    return this.database.write(async tx => {
      const { rows, ...next } = await changesSince(tx, FabricRow, query, this.clock.now());
      return { fabrics: rows.map(row => row.fabric), ...next };
    });
  }

  async all(): Promise<Fabric[]> {
    return [...(await this.database.read(tx => this.artwork.fabrics(tx))).values()];
  }

  async get(id: string): Promise<Fabric> {
    return found((await this.database.read(tx => this.artwork.fabrics(tx, [id]))).get(id), 'fabric');
  }

  async swatchFile(id: string): Promise<string> {
    const published = this.files.tilePath((await this.get(id)).id);
    return existsSync(published) ? published : found(bundledCatalog().tilePath(id), 'swatch');
  }

  async publish(updates: readonly FabricUpdate[]): Promise<void> {
    for (const { fabric, tile } of updates) if (tile) await this.files.writeTile(fabric.id, tile);
    await this.database.write(async tx => {
      const changedAt = this.clock.now();
      for (const { fabric } of updates) await tx.upsert(FabricRow, { id: fabric.id, changedAt, fabric }, ['id']);
      const restyledIds = updates.filter(changesLook).map(({ fabric }) => fabric.id);
      await repaintMotifs(tx, restyledIds, changedAt);
      // Under the write lock, so that two imports at once cannot leave the older list on disk.
      await this.files.writeFabrics((await tx.find(FabricRow)).map(row => row.fabric));
    });
  }
}
