import { readDesign } from '@pressleaf/core';
import type { MigrationInterface, QueryRunner } from 'typeorm';
import { clothHashOf } from '../modules/patterns/domain/design-outline';

const COLUMNS = [
  ['users', 'suspendedAt', 'INTEGER'],
  ['comments', 'held', 'INTEGER NOT NULL DEFAULT 0'],
  ['gallery_items', 'status', "TEXT NOT NULL DEFAULT 'published'"],
  ['gallery_items', 'revision', 'INTEGER NOT NULL DEFAULT 0'],
  ['gallery_items', 'designId', "TEXT NOT NULL DEFAULT ''"],
  ['gallery_items', 'clothHash', "TEXT NOT NULL DEFAULT ''"],
  ['gallery_items', 'sourceId', 'TEXT'],
  ['gallery_items', 'reportedAt', 'INTEGER'],
];

const TABLES = {
  quilt_reports: `
    galleryId TEXT NOT NULL REFERENCES gallery_items ON DELETE CASCADE,
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    reason TEXT NOT NULL,
    PRIMARY KEY (galleryId, userId)`,
  blocks: `
    userId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    blockedId TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (userId, blockedId)`,
};

const INDEXES = {
  users_suspended: 'users (suspendedAt, id) WHERE suspendedAt IS NOT NULL',
  comments_held: 'comments (held)',
  gallery_by_cloth: 'gallery_items (clothHash)',
  gallery_reported: 'gallery_items (reportedAt, id) WHERE reportedAt IS NOT NULL',
  quilt_reports_by_user: 'quilt_reports (userId)',
  blocks_by_blocked: 'blocks (blockedId)',
};

// A deleted account's public quilts stay, without its name. Those that nobody can see go with the account.
const DELETE_UNSEEN_QUILTS = `
  CREATE TRIGGER delete_unseen_quilts BEFORE DELETE ON users BEGIN
    DELETE FROM gallery_items WHERE authorId = OLD.id AND (status <> 'published' OR OLD.suspendedAt IS NOT NULL);
  END`;

async function fillFromSnapshots(runner: QueryRunner): Promise<void> {
  const snapshots: { galleryId: string }[] = await runner.query('SELECT galleryId FROM gallery_snapshots');
  for (const { galleryId } of snapshots) {
    const [row] = await runner.query('SELECT design FROM gallery_snapshots WHERE galleryId = ?', [galleryId]);
    const design = readDesign(JSON.parse(row.design));
    const values = [design.id, clothHashOf(design), design.sourceGalleryId, galleryId];
    await runner.query('UPDATE gallery_items SET designId = ?, clothHash = ?, sourceId = ? WHERE id = ?', values);
  }
}

export class GallerySafety1799498066000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const [table, name, type] of COLUMNS) await runner.query(`ALTER TABLE ${table} ADD ${name} ${type}`);
    for (const [name, body] of Object.entries(TABLES)) await runner.query(`CREATE TABLE ${name} (${body}) STRICT`);
    await fillFromSnapshots(runner);
    for (const [name, target] of Object.entries(INDEXES)) await runner.query(`CREATE INDEX ${name} ON ${target}`);
    await runner.query(DELETE_UNSEEN_QUILTS);
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP TRIGGER delete_unseen_quilts');
    for (const name of Object.keys(INDEXES)) await runner.query(`DROP INDEX ${name}`);
    for (const name of Object.keys(TABLES)) await runner.query(`DROP TABLE ${name}`);
    for (const [table, name] of COLUMNS) await runner.query(`ALTER TABLE ${table} DROP ${name}`);
  }
}
