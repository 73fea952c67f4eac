import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import type { CatalogQuery, MotifChanges, PublishedMotif } from '@pressleaf/core/api';
import { bundledCatalog, motifSvg } from '@pressleaf/library';
import { In, LessThanOrEqual } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { digest } from '../../../shared/text';
import { found } from '../../../shared/errors';
import { DataPaths } from '../../../shared/files';
import { PictureCache, PUBLISHER } from '../../pictures/application/picture-cache';
import { Clock, isoTime } from '../../../shared/time';
import { FabricRow, MotifRow, PackRow } from '../domain/catalog.entities';
import { Artwork } from './artwork';
import { changesSince } from './changes';

type Shown = Pick<MotifRow, 'motif' | 'repaintedAt'>;

/** Changes with the motif's look, so that no cache keeps an old thumbnail. */
const lookOf = ({ motif, repaintedAt }: Shown): string =>
  digest(`${JSON.stringify(motif.pieces)}${repaintedAt ?? ''}`).slice(0, 12);

const present = (shown: Shown, pack?: PackRow): PublishedMotif => ({
  ...shown.motif,
  pack: pack ? { id: pack.id, title: pack.title, releaseDate: pack.releaseDate } : null,
  thumbnailUrl: `/motifs/${shown.motif.id}/thumbnail?v=${lookOf(shown)}`,
  repainted: Boolean(shown.repaintedAt),
});

async function withPacks(tx: Tx, rows: MotifRow[]): Promise<PublishedMotif[]> {
  const packs = await tx.findBy(PackRow, { id: In(rows.map(row => row.packId)) });
  const packOf = (row: MotifRow): PackRow | undefined => packs.find(pack => pack.id === row.packId);
  return rows.map(row => present(row, packOf(row)));
}

@Injectable()
export class MotifsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly paths: DataPaths,
    private readonly pictures: PictureCache,
    private readonly artwork: Artwork,
  ) {}

  changes(query: CatalogQuery): Promise<MotifChanges> {
    return this.database.write(async tx => {
      const { rows, ...next } = await changesSince(tx, MotifRow, query, this.clock.now());
      const latest = await tx.maximum(FabricRow, 'changedAt');
      return { motifs: await withPacks(tx, rows), ...next, fabricsChangedAt: latest ? isoTime(latest) : null };
    });
  }

  async get(id: string): Promise<PublishedMotif> {
    const [published] = await this.database.read(async tx => withPacks(tx, await this.releasedRows(tx, id)));
    return published ?? present({ motif: found(bundledCatalog().motif(id), 'motif') });
  }

  async thumbnailFile(id: string): Promise<string> {
    const [row] = await this.database.read(tx => this.releasedRows(tx, id));
    if (!row?.packId && !row?.repaintedAt) return found(bundledCatalog().thumbnailPath(id), 'motif');
    const path = join(this.paths.cache, 'motifs', `${row.id}-${lookOf(row)}.webp`);
    return this.pictures.file(PUBLISHER, path, async () => ({ motif: row.motif }));
  }

  async svg(id: string): Promise<string> {
    const motif = await this.get(id);
    const fabrics = await this.database.read(tx => this.artwork.fabrics(tx));
    return motifSvg(motif, { motif: () => motif, fabric: fabricId => fabrics.get(fabricId) });
  }

  private releasedRows(tx: Tx, id: string): Promise<MotifRow[]> {
    return tx.findBy(MotifRow, { id, changedAt: LessThanOrEqual(this.clock.now()) });
  }
}
