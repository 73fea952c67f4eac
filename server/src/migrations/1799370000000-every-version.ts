import type { MigrationInterface, QueryRunner } from 'typeorm';

/** SQLite cannot change a table's key in place. */
async function rekey(runner: QueryRunner, key: string): Promise<void> {
  await runner.query(`
    CREATE TABLE rekeyed (
      designId TEXT NOT NULL REFERENCES designs ON DELETE CASCADE,
      contentHash TEXT NOT NULL,
      version INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      PRIMARY KEY (${key})
    ) STRICT, WITHOUT ROWID`);
  await runner.query('REPLACE INTO rekeyed SELECT * FROM design_versions ORDER BY version');
  await runner.query('DROP TABLE design_versions');
  await runner.query('ALTER TABLE rekeyed RENAME TO design_versions');
}

export class EveryVersion1799370000000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await rekey(runner, 'designId, version');
    await runner.query(
      'REPLACE INTO design_versions SELECT id, contentHash, version, updatedAt FROM designs WHERE NOT deleted',
    );
  }

  down(runner: QueryRunner): Promise<void> {
    return rekey(runner, 'designId, contentHash');
  }
}
