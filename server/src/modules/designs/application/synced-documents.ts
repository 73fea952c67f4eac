import { Injectable } from '@nestjs/common';
import type { DesignBase, DesignVersion, StoredDesign } from '@pressleaf/core/api';
import { MoreThanOrEqual } from 'typeorm';
import { Database, type Tx } from '../../../shared/database/database';
import { ApiError, found, notFound } from '../../../shared/errors';
import { Clock, isoTime } from '../../../shared/time';
import { setPictureUses } from '../../fabric-pictures/domain/picture-uses';
import { countedBytes, StorageQuota } from '../../quota/storage-quota';
import { UsersService } from '../../users/application/users.service';
import type { CheckedSave, StoredReply } from '../domain/checked-save';
import { DESIGN_TABLES, type DocumentRow, type DocumentTables } from '../domain/design.entities';
import { decideSave, newVersionId, sharedVersion } from '../domain/versions';

export const versionConflict = (noun = 'design'): ApiError =>
  new ApiError('version_conflict', `This ${noun} was changed on another device.`);

// Plain SQL, as this is the commonest write: TypeORM puts numbers in the text, and so compiles it anew every time.
const savingSql = ({
  table,
  versionsTable,
  idColumn,
}: DocumentTables): Record<'find' | 'size' | 'store' | 'noteVersion', string> => ({
  find: `SELECT id, ownerId, version, versionId, deleted, contentHash, updatedAt FROM ${table} WHERE id = ?`,
  size: `SELECT octet_length(document) AS bytes FROM ${table} WHERE id = ?`,
  store: `
    INSERT INTO ${table} (id, ownerId, version, versionId, deleted, contentHash, updatedAt, document)
    VALUES (?, ?, ?, ?, 0, ?, ?, CAST(? AS TEXT))
    ON CONFLICT DO UPDATE SET (version, versionId, deleted, contentHash, updatedAt, document)
      = (excluded.version, excluded.versionId, 0, excluded.contentHash, excluded.updatedAt, excluded.document)`,
  noteVersion: `
    INSERT INTO ${versionsTable} (${idColumn}, contentHash, version, versionId, updatedAt) VALUES (?, ?, ?, ?, ?)`,
});

const present = ({ id, ownerId, version, versionId, updatedAt, deleted }: DocumentRow): DesignVersion => ({
  id,
  ownerId,
  version,
  versionId,
  updatedAt: isoTime(updatedAt),
  deleted,
});

/** The rules by which designs and shelf items are saved, versioned and deleted. */
@Injectable()
export abstract class SyncedDocuments {
  abstract readonly tables: DocumentTables;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly quota: StorageQuota,
    private readonly users: UsersService,
  ) {}

  async list(ownerId: string): Promise<DesignVersion[]> {
    const rows = await this.database.read(tx => tx.findBy(this.tables.documents, { ownerId }));
    return rows.map(present);
  }

  get(ownerId: string, id: string): Promise<StoredReply> {
    return this.database.read(async tx => {
      const { document, ...stored } = found(await this.documentOf(tx, ownerId, id), this.tables.noun);
      const saves = await tx.find(this.tables.versions, { where: { documentId: id }, order: { version: 'DESC' } });
      const fields: Omit<StoredDesign, 'design'> = { ...stored, lineage: saves.map(save => save.versionId) };
      return { document, fields };
    });
  }

  savedVersion(ownerId: string, id: string, version: number): Promise<DesignVersion> {
    return this.database.read(async tx => {
      const stored = found(await tx.findOneBy(this.tables.documents, { id, ownerId }), this.tables.noun);
      const saved = found(await tx.findOneBy(this.tables.versions, { documentId: id, version }), 'version');
      return present({ ...stored, ...saved, deleted: false });
    });
  }

  /** The stored JSON, unparsed, to hand to a worker. */
  async documentOf(tx: Tx, ownerId: string, id: string): Promise<(DesignVersion & { document: string }) | null> {
    const query = tx.createQueryBuilder(this.tables.documents, 'stored').addSelect('stored.document');
    const row = await query.where({ id, ownerId, deleted: false }).getOne();
    return row?.document ? { ...present(row), document: row.document } : null;
  }

  save(
    ownerId: string,
    { id, matchEarlier, document, contentHash, pictureIds, ...base }: CheckedSave,
  ): Promise<DesignVersion> {
    const sql = savingSql(this.tables);
    return this.database.write(async tx => {
      const [row] = await tx.query<(Omit<DocumentRow, 'deleted'> & { deleted: 0 | 1 })[]>(sql.find, [id]);
      const stored = row ? { ...row, deleted: row.deleted === 1 } : null;
      if (!stored) await this.users.requireLive(tx, ownerId);
      else if (stored.ownerId !== ownerId) throw notFound(this.tables.noun);
      const baseVersion = stored ? await sharedVersion(tx, this.tables, stored, base) : base.baseVersion;
      if (matchEarlier && stored && baseVersion < stored.version) {
        const where = { documentId: id, version: MoreThanOrEqual(baseVersion), contentHash };
        const earlier = await tx.findOne(this.tables.versions, { where, order: { version: 'DESC' } });
        if (earlier) return present({ ...stored, ...earlier, deleted: false });
      }
      const outcome = decideSave(stored, baseVersion, contentHash);
      if (outcome.action === 'conflict') throw versionConflict(this.tables.noun);
      if (outcome.action === 'store') {
        const [replaced] = await tx.query<{ bytes: number | null }[]>(sql.size, [id]);
        await this.quota.requireRoom(tx, ownerId, countedBytes(document.length) - countedBytes(replaced?.bytes ?? 0));
      }
      const { version } = outcome;
      if (stored && outcome.action === 'confirm') {
        const saved = await tx.findOneBy(this.tables.versions, { documentId: id, version });
        return present({ ...stored, ...saved, version, deleted: false });
      }
      const versionId = newVersionId();
      const updatedAt = this.clock.now();
      await tx.query(sql.store, [id, ownerId, version, versionId, contentHash, updatedAt, document]);
      await tx.query(sql.noteVersion, [id, contentHash, version, versionId, updatedAt]);
      await setPictureUses(tx, ownerId, `${this.tables.table}/${id}`, pictureIds);
      return present({ id, ownerId, version, versionId, deleted: false, contentHash, updatedAt });
    });
  }

  remove(ownerId: string, id: string, base: DesignBase): Promise<DesignVersion> {
    return this.database.write(async tx => {
      const stored = found(await tx.findOneBy(this.tables.documents, { id, ownerId }), this.tables.noun);
      if (stored.deleted) return present(stored);
      if (stored.version !== (await sharedVersion(tx, this.tables, stored, base)))
        throw versionConflict(this.tables.noun);
      const tombstone = {
        version: stored.version + 1,
        versionId: newVersionId(),
        deleted: true,
        updatedAt: this.clock.now(),
        document: null,
      };
      await tx.update(this.tables.documents, { id }, tombstone);
      await setPictureUses(tx, ownerId, `${this.tables.table}/${id}`, []);
      return present({ ...stored, ...tombstone });
    });
  }
}

@Injectable()
export class DesignsService extends SyncedDocuments {
  readonly tables = DESIGN_TABLES;
}
