import { Injectable } from '@nestjs/common';
import type { DesignBase, DesignVersion, StoredDesign } from '@pressleaf/core/api';
import { MoreThanOrEqual } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError, found, notFound } from '../../../shared/errors';
import { Clock, isoTime } from '../../../shared/time';
import { designBytes, StorageQuota } from '../../quota/storage-quota';
import { UsersService } from '../../users/application/users.service';
import type { CheckedSave, StoredReply } from '../domain/checked-save';
import { DesignRow, DesignVersionRow } from '../domain/design.entities';
import { decideSave, newVersionId, sharedVersion } from '../domain/versions';

export const versionConflict = (): ApiError =>
  new ApiError('version_conflict', 'This design was changed on another device.');

// Plain SQL, as this is the commonest write: TypeORM puts numbers in the text, and so compiles it anew every time.
const FIND = 'SELECT id, ownerId, version, versionId, deleted, contentHash, updatedAt FROM designs WHERE id = ?';
const STORE = `
  INSERT INTO designs (id, ownerId, version, versionId, deleted, contentHash, updatedAt, document)
  VALUES (?, ?, ?, ?, 0, ?, ?, CAST(? AS TEXT))
  ON CONFLICT DO UPDATE SET (version, versionId, deleted, contentHash, updatedAt, document)
    = (excluded.version, excluded.versionId, 0, excluded.contentHash, excluded.updatedAt, excluded.document)`;
const NOTE_VERSION =
  'INSERT INTO design_versions (designId, contentHash, version, versionId, updatedAt) VALUES (?, ?, ?, ?, ?)';

const present = ({ id, ownerId, version, versionId, updatedAt, deleted }: DesignRow): DesignVersion => ({
  id,
  ownerId,
  version,
  versionId,
  updatedAt: isoTime(updatedAt),
  deleted,
});

const SIZE = 'SELECT octet_length(document) AS bytes FROM designs WHERE id = ?';

@Injectable()
export class DesignsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly quota: StorageQuota,
    private readonly users: UsersService,
  ) {}

  async list(ownerId: string): Promise<DesignVersion[]> {
    const rows = await this.database.read(tx => tx.findBy(DesignRow, { ownerId }));
    return rows.map(present);
  }

  get(ownerId: string, id: string): Promise<StoredReply> {
    return this.database.read(async tx => {
      const { document, ...stored } = found(await this.documentOf(tx, ownerId, id), 'design');
      const saves = await tx.find(DesignVersionRow, { where: { designId: id }, order: { version: 'DESC' } });
      const fields: Omit<StoredDesign, 'design'> = { ...stored, lineage: saves.map(save => save.versionId) };
      return { document, fields };
    });
  }

  savedVersion(ownerId: string, id: string, version: number): Promise<DesignVersion> {
    return this.database.read(async tx => {
      const stored = found(await tx.findOneBy(DesignRow, { id, ownerId }), 'design');
      const saved = found(await tx.findOneBy(DesignVersionRow, { designId: id, version }), 'version');
      return present({ ...stored, ...saved, deleted: false });
    });
  }

  /** The stored JSON, unparsed, to hand to a worker. */
  async documentOf(tx: Tx, ownerId: string, id: string): Promise<(DesignVersion & { document: string }) | null> {
    const query = tx.createQueryBuilder(DesignRow, 'design').addSelect('design.document');
    const row = await query.where({ id, ownerId, deleted: false }).getOne();
    return row?.document ? { ...present(row), document: row.document } : null;
  }

  save(ownerId: string, { id, matchEarlier, document, contentHash, ...base }: CheckedSave): Promise<DesignVersion> {
    return this.database.write(async tx => {
      const [row] = await tx.query<(Omit<DesignRow, 'deleted'> & { deleted: 0 | 1 })[]>(FIND, [id]);
      const stored = row ? { ...row, deleted: row.deleted === 1 } : null;
      if (!stored) await this.users.requireLive(tx, ownerId);
      else if (stored.ownerId !== ownerId) throw notFound('design');
      const baseVersion = stored ? await sharedVersion(tx, stored, base) : base.baseVersion;
      if (matchEarlier && stored && baseVersion < stored.version) {
        const where = { designId: id, version: MoreThanOrEqual(baseVersion), contentHash };
        const earlier = await tx.findOne(DesignVersionRow, { where, order: { version: 'DESC' } });
        if (earlier) return present({ ...stored, ...earlier, deleted: false });
      }
      const outcome = decideSave(stored, baseVersion, contentHash);
      if (outcome.action === 'conflict') throw versionConflict();
      if (outcome.action === 'store') {
        const [replaced] = await tx.query<{ bytes: number | null }[]>(SIZE, [id]);
        await this.quota.requireRoom(tx, ownerId, designBytes(document.length) - designBytes(replaced?.bytes ?? 0));
      }
      const { version } = outcome;
      if (stored && outcome.action === 'confirm') {
        const saved = await tx.findOneBy(DesignVersionRow, { designId: id, version });
        return present({ ...stored, ...saved, version, deleted: false });
      }
      const versionId = newVersionId();
      const updatedAt = this.clock.now();
      await tx.query(STORE, [id, ownerId, version, versionId, contentHash, updatedAt, document]);
      await tx.query(NOTE_VERSION, [id, contentHash, version, versionId, updatedAt]);
      return present({ id, ownerId, version, versionId, deleted: false, contentHash, updatedAt });
    });
  }

  remove(ownerId: string, id: string, base: DesignBase): Promise<DesignVersion> {
    return this.database.write(async tx => {
      const stored = found(await tx.findOneBy(DesignRow, { id, ownerId }), 'design');
      if (stored.deleted) return present(stored);
      if (stored.version !== (await sharedVersion(tx, stored, base))) throw versionConflict();
      const tombstone = {
        version: stored.version + 1,
        versionId: newVersionId(),
        deleted: true,
        updatedAt: this.clock.now(),
        document: null,
      };
      await tx.update(DesignRow, { id }, tombstone);
      return present({ ...stored, ...tombstone });
    });
  }
}
