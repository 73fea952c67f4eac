import { Injectable } from '@nestjs/common';
import type { Motif } from '@pressleaf/core';
import { bundledCatalog, shippedEditions, shippedPack, type Pack } from '@pressleaf/library';
import { In, Not } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { OperatorError } from '../../../shared/errors';
import { Clock } from '../../../shared/time';
import { MotifRow, PackRow } from '../domain/catalog.entities';
import { areAllAmong, changedMotifs, packProblems, releaseTime, type CatalogState } from '../domain/pack-rules';
import { Artwork } from './artwork';
import { CatalogFiles } from './catalog-files';

export interface PackListing extends PackRow {
  readonly motifCount: number;
  readonly isReleased: boolean;
}

export interface Publication {
  readonly packId: string;
  readonly changedCount: number;
  /** Motifs of the pack that the folder lacks: those not yet released are withdrawn, and the others stay. */
  readonly withdrawnIds: string[];
  readonly keptIds: string[];
}

/** Sets a staff pack apart from the shipped one of the same name. No folder's name gives an id with an underscore. */
const STAFF_SUFFIX = '_staff';

const motifsIn = async (tx: Tx, packId: string): Promise<Motif[]> =>
  (await tx.findBy(MotifRow, { packId })).map(row => row.motif);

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

  /** Publishes a pack of the staff's, all or nothing. */
  async publish(given: Pack): Promise<Publication> {
    const publication = await this.database.write(async tx => {
      const pack = { ...given, id: await this.storedIdOf(tx, given) };
      const state = await this.stateFor(tx, pack);
      const problems = packProblems(pack, state);
      if (problems.length > 0) throw new OperatorError(['Nothing was published.', ...problems].join('\n'));

      const leftOut = await tx.findBy(MotifRow, { packId: pack.id, id: Not(In(pack.motifs.map(({ id }) => id))) });
      const withdrawnIds = leftOut.filter(row => row.changedAt > state.now).map(row => row.id);
      const keptIds = leftOut.filter(row => row.changedAt <= state.now && !row.motif.retired).map(row => row.id);
      await tx.delete(MotifRow, { id: In(withdrawnIds) });
      return { packId: pack.id, changedCount: await this.storePack(tx, pack), withdrawnIds, keptIds };
    });
    for (const id of publication.withdrawnIds) await this.files.removeMotif(id);
    return publication;
  }

  /** Stores a pack without judging it, and returns how many motifs that added or changed. */
  async storePack(tx: Tx, pack: Pack): Promise<number> {
    const { id, title, releaseDate, artistCredit, license } = pack;
    const changed = changedMotifs(pack, await this.stateFor(tx, pack));
    await tx.upsert(PackRow, { id, title, releaseDate, artistCredit, license }, ['id']);
    if (changed.length > 0) await this.store(tx, changed);
    return changed.length;
  }

  /** Whether a pack id is a shipped pack's. Until the server has marked it so, it is if no staff motif has it. */
  async isShipped(tx: Tx, id: string): Promise<boolean> {
    if ((await tx.findOneBy(PackRow, { id }))?.shippedDigest) return true;
    if (!shippedEditions().has(id)) return false;
    const stored = await motifsIn(tx, id);
    return stored.length === 0 || areAllAmong(stored, shippedPack(id).motifs);
  }

  /** Hides a motif from the picker. Designs that use it still draw it. */
  retire(id: string): Promise<void> {
    return this.database.write(async tx => {
      const stored = await tx.findOneBy(MotifRow, { id });
      const motif = stored?.motif ?? bundledCatalog().motif(id);
      if (!motif) throw new OperatorError(`There is no motif with the id "${id}".`);
      if (motif.retired) return;
      const changedAt = Math.max(this.clock.now(), stored?.changedAt ?? 0);
      await this.store(tx, [{ id, packId: stored?.packId ?? null, changedAt, motif: { ...motif, retired: true } }]);
    });
  }

  /** A folder named like a shipped pack is a pack of its own, unless it holds nothing but that pack's motifs. */
  private async storedIdOf(tx: Tx, { id, motifs }: Pack): Promise<string> {
    const isOwnPack = (await this.isShipped(tx, id)) && !areAllAmong(motifs, await motifsIn(tx, id));
    return isOwnPack ? id + STAFF_SUFFIX : id;
  }

  private async stateFor(tx: Tx, pack: Pack): Promise<CatalogState> {
    const rows = await tx.findBy(MotifRow, { id: In(pack.motifs.map(({ id }) => id)) });
    return {
      now: this.clock.now(),
      storedPack: await tx.findOneBy(PackRow, { id: pack.id }),
      storedMotifs: new Map(rows.map(row => [row.id, row])),
      fabricIds: new Set((await this.artwork.fabrics(tx)).keys()),
    };
  }

  private async store(tx: Tx, rows: MotifRow[]): Promise<void> {
    await tx.upsert(MotifRow, rows, ['id']);
    await Promise.all(rows.map(row => this.files.writeMotif(row.motif)));
  }
}
