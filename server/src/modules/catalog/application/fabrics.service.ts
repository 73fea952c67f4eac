import { existsSync } from 'node:fs';
import { Injectable } from '@nestjs/common';
import type { Fabric } from '@pressleaf/core';
import type { CatalogQuery, FabricChanges } from '@pressleaf/core/api';
import { bundledCatalog } from '@pressleaf/library';
import { Database } from '../../../shared/database/database';
import { found } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { FabricRow } from '../domain/catalog.entities';
import { Artwork } from './artwork';
import { CatalogFiles } from './catalog-files';
import { changesSince } from './changes';

export interface FabricUpdate {
  readonly fabric: Fabric;
  readonly tile?: Uint8Array;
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
    const row = await this.database.read(tx => tx.findOneBy(FabricRow, { id }));
    return found(row?.fabric ?? bundledCatalog().fabric(id), 'fabric');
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
      // Under the write lock, so that two imports at once cannot leave the older list on disk.
      await this.files.writeFabrics((await tx.find(FabricRow)).map(row => row.fabric));
    });
  }
}
