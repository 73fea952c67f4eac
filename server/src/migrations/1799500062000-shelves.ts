import type { MigrationInterface, QueryRunner } from 'typeorm';

const OWNER = 'ownerId TEXT NOT NULL REFERENCES users ON DELETE CASCADE';

// A long value comes last in its row, since SQLite reads through it to reach any later column.
const TABLES = {
  shelf_items: `
    id TEXT PRIMARY KEY, ${OWNER}, version INTEGER NOT NULL, versionId TEXT NOT NULL, deleted INTEGER NOT NULL,
    contentHash TEXT NOT NULL, updatedAt INTEGER NOT NULL, document TEXT`,
  shelf_item_versions: `
    itemId TEXT NOT NULL REFERENCES shelf_items ON DELETE CASCADE, version INTEGER NOT NULL, versionId TEXT NOT NULL,
    contentHash TEXT NOT NULL, updatedAt INTEGER NOT NULL, PRIMARY KEY (itemId, version)`,
  fabric_pictures: `
    ${OWNER}, pictureId TEXT NOT NULL, createdAt INTEGER NOT NULL, jpeg BLOB NOT NULL, PRIMARY KEY (ownerId, pictureId)`,
  picture_uses: `
    ${OWNER}, usedBy TEXT NOT NULL, pictureId TEXT NOT NULL, PRIMARY KEY (ownerId, usedBy, pictureId)`,
  pattern_pictures: `
    patternId TEXT NOT NULL REFERENCES patterns ON DELETE CASCADE, pictureId TEXT NOT NULL, ${OWNER},
    PRIMARY KEY (patternId, pictureId)`,
  gallery_pictures: `
    galleryId TEXT NOT NULL REFERENCES gallery_snapshots ON DELETE CASCADE, pictureId TEXT NOT NULL,
    jpeg BLOB NOT NULL, PRIMARY KEY (galleryId, pictureId)`,
};

export class Shelves1799500062000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const [table, columns] of Object.entries(TABLES))
      await runner.query(`CREATE TABLE ${table} (${columns}) STRICT`);
    await runner.query('CREATE INDEX shelf_items_by_owner ON shelf_items (ownerId)');
    await runner.query('CREATE INDEX pattern_pictures_by_owner ON pattern_pictures (ownerId, pictureId)');
    await runner.query('CREATE INDEX gallery_pictures_by_picture ON gallery_pictures (pictureId)');
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const table of Object.keys(TABLES).reverse()) await runner.query(`DROP TABLE ${table}`);
  }
}
