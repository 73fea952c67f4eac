import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import type { Fabric, Motif } from '@pressleaf/core';
import { writeWhole } from '@pressleaf/library';
import { DataPaths, removePath } from '../../../shared/files';

/**
 * A copy of the published artwork as plain files, laid out like library/catalog, for the pattern workers and
 * `npm run pattern`, which have no database. Write them before the rows commit, so that no row lacks its file.
 */
@Injectable()
export class CatalogFiles {
  constructor(private readonly paths: DataPaths) {}

  tilePath(fabricId: string): string {
    return join(this.paths.catalog, 'fabrics', `${fabricId}.jpg`);
  }

  writeTile(fabricId: string, tile: Uint8Array): Promise<void> {
    return writeWhole(this.tilePath(fabricId), tile);
  }

  writeFabrics(fabrics: Fabric[]): Promise<void> {
    return writeWhole(join(this.paths.catalog, 'fabrics.json'), JSON.stringify(fabrics));
  }

  writeMotif(motif: Motif): Promise<void> {
    return writeWhole(this.motifPath(motif.id), JSON.stringify(motif));
  }

  removeMotif(id: string): Promise<void> {
    return removePath(this.motifPath(id));
  }

  private motifPath(id: string): string {
    return join(this.paths.catalog, 'motifs', `${id}.json`);
  }
}
