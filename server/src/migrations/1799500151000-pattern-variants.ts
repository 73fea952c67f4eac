import type { MigrationInterface, QueryRunner } from 'typeorm';

/** Release 1.0.0 trimmed nothing, so what it finished has whole shapes. What it left unfinished is made the new way. */
export class PatternVariants1799500151000 implements MigrationInterface {
  async up(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE patterns ADD COLUMN wholeShapes INTEGER NOT NULL DEFAULT 0');
    await runner.query('ALTER TABLE patterns ADD COLUMN isOutdated INTEGER NOT NULL DEFAULT 0');
    await runner.query("UPDATE patterns SET wholeShapes = 1, isOutdated = 1 WHERE status = 'ready'");
  }

  async down(runner: QueryRunner): Promise<void> {
    await runner.query('ALTER TABLE patterns DROP COLUMN isOutdated');
    await runner.query('ALTER TABLE patterns DROP COLUMN wholeShapes');
  }
}
