import { Injectable } from '@nestjs/common';
import { bundledCatalog, type Pack } from '@pressleaf/library';
import { In, MoreThan, Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { OperatorError } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { MotifRow, PackRow } from '../domain/catalog.entities';
import { changedMotifs, packProblems, releaseTime } from '../domain/pack-rules';
import { Artwork } from './artwork';
import { CatalogFiles } from './catalog-files';

export interface PackListing extends PackRow {
  readonly motifCount: number;
  readonly isReleased: boolean;
}

@Injectable()
export class PacksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly artwork: Artwork,
    private readonly files: CatalogFiles,
  ) {}

  list(): Promise<PackListing[]> {
    return this.database.read(async tx => {
      const listings: PackListing[] = [];
      for (const pack of await tx.find(PackRow, { order: { releaseDate: 'ASC', id: 'ASC' } })) {
        const motifCount = await tx.countBy(MotifRow, { packId: pack.id });
        listings.push({ ...pack, motifCount, isReleased: releaseTime(pack) <= this.clock.now() });
      }
      return listings;
    });
  }

  /** All or nothing. Returns how many motifs it added, changed or withdrew: 0 when the pack is published already. */
  publish(pack: Pack): Promise<number> {
    const { id: packId, title, releaseDate, artistCredit, license } = pack;
    const ids = In(pack.motifs.map(motif => motif.id));
    return this.database.write(async tx => {
      const now = this.clock.now();
      const storedPack = await tx.findOneBy(PackRow, { id: packId });
      const storedMotifs = new Map((await tx.findBy(MotifRow, { id: ids })).map(row => [row.id, row]));
      const fabricIds = new Set((await this.artwork.fabrics(tx)).keys());
      const state = { now, storedPack, storedMotifs, fabricIds };
      const problems = packProblems(pack, state);
      if (problems.length > 0) throw new OperatorError(['Nothing was published.', ...problems].join('\n'));

      await tx.upsert(PackRow, { id: packId, title, releaseDate, artistCredit, license }, ['id']);
      const withdrawn = await tx.delete(MotifRow, { packId, id: Not(ids), changedAt: MoreThan(now) });
      const changed = changedMotifs(pack, state);
      for (const row of changed) await this.store(tx, row);
      return changed.length + (withdrawn.affected ?? 0);
    });
  }

  /** Hides a motif from the picker. Designs that use it still draw it. */
  retire(id: string): Promise<void> {
    return this.database.write(async tx => {
      const stored = await tx.findOneBy(MotifRow, { id });
      const motif = stored?.motif ?? bundledCatalog().motif(id);
      if (!motif) throw new OperatorError(`There is no motif with the id "${id}".`);
      if (motif.retired) return;
      const changedAt = Math.max(this.clock.now(), stored?.changedAt ?? 0);
      await this.store(tx, { id, packId: stored?.packId ?? null, changedAt, motif: { ...motif, retired: true } });
    });
  }

  private async store(tx: Tx, row: MotifRow): Promise<void> {
    await tx.upsert(MotifRow, row, ['id']);
    await this.files.writeMotif(row.motif);
  }
}
