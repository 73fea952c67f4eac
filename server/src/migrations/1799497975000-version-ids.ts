import type { MigrationInterface, QueryRunner } from 'typeorm';

const TABLES = ['designs', 'design_versions'];

/**
 * A version that is already stored is named after its number and time. Devices know both, so they work out the same
 * id, and so does every backup that is restored later.
 */
export class VersionIds1799497975000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    for (const table of TABLES) {
      await runner.query(`ALTER TABLE ${table} ADD COLUMN versionId TEXT NOT NULL DEFAULT ''`);
      await runner.query(`UPDATE ${table} SET versionId = version || '-' || updatedAt`);
    }
    // The document is moved back to the end of its row, since SQLite reads through it to reach any later column.
    await runner.query('ALTER TABLE designs RENAME COLUMN document TO moved');
    await runner.query('ALTER TABLE designs ADD COLUMN document TEXT');
    await runner.query('UPDATE designs SET document = moved, moved = NULL');
    await runner.query('ALTER TABLE designs DROP COLUMN moved');
  }

  async down(runner: QueryRunner): Promise<void> {
    for (const table of TABLES) await runner.query(`ALTER TABLE ${table} DROP COLUMN versionId`);
  }
}
