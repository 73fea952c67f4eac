import type { MigrationInterface, QueryRunner } from 'typeorm';
import { outlineOf } from '../modules/patterns/domain/design-outline';

/** A pattern gets the hash of its cloth, and a row of its own for its design and materials. */
export class PatternSnapshots1799498064000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    // Failed patterns are listed from now on, so those that were already asked for again are dropped.
    await runner.query(`
      DELETE FROM patterns AS failed WHERE status = 'failed' AND EXISTS (
        SELECT 1 FROM patterns WHERE (ownerId, edition, paper) = (failed.ownerId, failed.edition, failed.paper)
          AND (status != 'failed' OR rowid > failed.rowid))`);
    await runner.query(`
      CREATE TABLE pattern_snapshots (
        patternId TEXT PRIMARY KEY REFERENCES patterns ON DELETE CASCADE,
        materials TEXT,
        document TEXT NOT NULL) STRICT`);
    await runner.query('INSERT INTO pattern_snapshots (patternId, document) SELECT id, design FROM patterns');
    await runner.query('ALTER TABLE patterns DROP COLUMN design');

    await runner.query("ALTER TABLE patterns ADD COLUMN clothHash TEXT NOT NULL DEFAULT ''");
    const patterns: { id: string }[] = await runner.query('SELECT id FROM patterns');
    for (const { id } of patterns) {
      const [{ document }] = await runner.query('SELECT document FROM pattern_snapshots WHERE patternId = ?', [id]);
      await runner.query('UPDATE patterns SET clothHash = ? WHERE id = ?', [outlineOf(document).clothHash, id]);
    }
    await runner.query('CREATE INDEX patterns_by_cloth ON patterns (ownerId, clothHash)');
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('DROP INDEX patterns_by_cloth');
    await runner.query('ALTER TABLE patterns DROP COLUMN clothHash');
    await runner.query("ALTER TABLE patterns ADD COLUMN design TEXT NOT NULL DEFAULT ''");
    await runner.query('UPDATE patterns SET design = (SELECT document FROM pattern_snapshots WHERE patternId = id)');
    await runner.query('DROP TABLE pattern_snapshots');
  }
}
