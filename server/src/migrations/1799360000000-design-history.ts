import type { MigrationInterface, QueryRunner } from 'typeorm';

export class DesignHistory1799360000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query(`
      CREATE TABLE design_versions (
        designId TEXT NOT NULL REFERENCES designs ON DELETE CASCADE,
        contentHash TEXT NOT NULL,
        version INTEGER NOT NULL,
        updatedAt INTEGER NOT NULL,
        PRIMARY KEY (designId, contentHash)
      ) STRICT, WITHOUT ROWID`);
    await runner.query(`
      CREATE TABLE history_gaps (
        id INTEGER PRIMARY KEY AUTOINCREMENT NOT NULL,
        lastKnownAt INTEGER NOT NULL,
        resumedAt INTEGER
      ) STRICT`);
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const name of ['history_gaps', 'design_versions']) await runner.query(`DROP TABLE ${name}`);
  }
}
